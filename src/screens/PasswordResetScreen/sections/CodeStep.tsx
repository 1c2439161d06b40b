import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {resetPassword} from '@/api/generated';
import {AuthField} from '@/components/auth/AuthField';
import {AuthFormLayout} from '@/components/auth/AuthFormLayout';
import {PasswordField} from '@/components/auth/PasswordField';
import {useAuthSubmit} from '@/components/auth/useAuthSubmit';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {Notice} from '@/components/Notice';
import {ScreenHeader} from '@/components/ScreenHeader';
import {
  RESET_CODE_DIGIT_COUNT,
  resetCodeFormSchema,
} from '@/domain/credentials';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useApiClient} from '@/hooks/useApiClient';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useShowToast} from '@/hooks/useShowToast';
import {describeAuthError} from '@/i18n/describeAuthError';

import {useRequestResetCode} from '../useRequestResetCode';

type Props = {email: string; onBack: () => void};

export function CodeStep({email, onBack}: Props) {
  const {t} = useTranslation('auth');
  const client = useApiClient();
  const completeSignIn = useCompleteSignIn();
  const requestResetCode = useRequestResetCode();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(resetCodeFormSchema),
    defaultValues: {code: '', password: ''},
  });
  const submitForm = useAuthSubmit(form, async values => {
    const {data} = await resetPassword({client, body: {email, ...values}});
    await completeSignIn(data, t('reset.done'));
  });
  const codeRequest = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess() {
      form.resetField('code');
      showToast({
        kind: 'success',
        title: t('reset.codeResent'),
        message: t('reset.codeResentHint'),
      });
    },
  });
  const introduction = t('reset.codeIntroduction', {email});
  const digitCount = RESET_CODE_DIGIT_COUNT;

  useAnnouncement(introduction);
  useHardwareBack(onBack);

  return (
    <FormProvider {...form}>
      <AuthFormLayout
        header={<ScreenHeader onBack={onBack} />}
        title={t('reset.codeTitle')}
        introduction={introduction}
        submitLabel={t('reset.submit')}
        onSubmit={submitForm}>
        <View>
          <AuthField
            name="code"
            label={t('reset.code', {digitCount})}
            describeIssue={() => t('reset.codeInvalid', {digitCount})}
            size="subtitle"
            weight="bold"
            inputMode="numeric"
            autoComplete="one-time-code"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <Button
            variant="text"
            label={t('reset.resendCode')}
            isLoading={codeRequest.isPending}
            onPress={codeRequest.mutate}
            className="self-start"
          />
          {codeRequest.isError && (
            <FieldError message={describeAuthError(codeRequest.error, t)} />
          )}
        </View>
        <PasswordField
          label={t('reset.newPassword')}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
        <Notice tone="neutral" message={t('reset.consequences')} />
      </AuthFormLayout>
    </FormProvider>
  );
}
