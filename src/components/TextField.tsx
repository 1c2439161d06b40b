import clsx from 'clsx';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {joinLabels} from '@/i18n/joinLabels';

import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FieldError} from './FieldError';

type Props = Omit<AppTextInputProps, 'className' | 'style'> & {
  unit?: string;
  hint?: string;
  errorMessage?: string;
  /** A control inside the frame, after the input. */
  trailing?: ReactNode;
};

function getFrameClasses(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-2 border-notAccessible';
  }
  return isFocused
    ? 'border-2 border-primary'
    : 'border border-controlBorder p-px';
}

export function TextField({
  unit,
  hint,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="secondary" weight="semibold">
        {inputProps.label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center rounded-button bg-background',
          getFrameClasses(Boolean(errorMessage), isFocused),
        )}>
        <AppTextInput
          accessibilityHint={joinLabels(unit, errorMessage ?? hint)}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 px-4 py-3',
            inputProps.multiline ? 'min-h-28' : 'min-h-[52px]',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <AppText
            aria-hidden
            size="heading"
            color="textSecondary"
            className="pr-4">
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText size="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
