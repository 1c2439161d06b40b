import type {PropsWithChildren, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {FieldError} from '../FieldError';
import {ScreenLayout} from '../ScreenLayout';

type Props = PropsWithChildren<{
  header: ReactNode;
  title: string;
  introduction?: string;
  submitLabel: string;
  onSubmit: () => void;
}>;

/** The screen of the form in context. Its root error is shown above the submit button. */
export function AuthFormLayout({
  header,
  title,
  introduction,
  submitLabel,
  onSubmit,
  children,
}: Props) {
  const {errors, isSubmitting} = useFormState();
  return (
    <ScreenLayout
      header={header}
      contentClassName="gap-4"
      actions={
        <>
          {errors.root?.message ? (
            <FieldError message={errors.root.message} />
          ) : null}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }>
      <View className="gap-2">
        <AppText role="heading" size="title" weight="bold">
          {title}
        </AppText>
        {introduction ? (
          <AppText color="textSecondary" className="pb-2">
            {introduction}
          </AppText>
        ) : null}
      </View>
      {children}
    </ScreenLayout>
  );
}
