import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputInstance} from 'react-native';

import {TextField} from '@/components/TextField';
import {
  getLengthRange,
  type LengthQuestion,
  parseLength,
} from '@/domain/measurementAnswers';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

// "7" is out of range on the way to "78", so the error waits for a pause in typing.
const ERROR_DELAY_MS = 700;
const MAX_TEXT_LENGTH = 12;
const FRACTION_PATTERN = /[.,]\d*[1-9]/;

const ERROR_KEYS = {
  doorWidthCm: 'length.widthError',
  stepHeightCm: 'length.heightError',
  toiletDoorCm: 'length.widthError',
  bayWidthCm: 'length.widthError',
  bayLengthCm: 'length.lengthError',
} as const;

type Props = {
  question: LengthQuestion;
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (() => void) | undefined;
};

/** One instance serves consecutive questions, so that the keypad stays open between them. */
export function LengthField({
  question,
  label,
  text,
  onChangeText,
  onSubmit,
}: Props) {
  const {t} = useTranslation(['measure', 'common']);
  const inputRef = useRef<TextInputInstance>(null);
  const debouncedText = useDebouncedValue(text, ERROR_DELAY_MS);

  useEffect(() => {
    inputRef.current?.focus();
  }, [question]);

  const lengthCm = parseLength(question, text);
  const hasError =
    lengthCm === null && text.trim() !== '' && text === debouncedText;
  const isRounded = lengthCm !== null && FRACTION_PATTERN.test(text);
  return (
    <TextField
      ref={inputRef}
      autoFocus
      label={label}
      unit={t('common:units.cm')}
      size="display"
      weight="bold"
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      submitBehavior="submit"
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      hint={isRounded ? t('length.rounded', {value: lengthCm}) : undefined}
      errorMessage={
        hasError ? t(ERROR_KEYS[question], getLengthRange(question)) : undefined
      }
    />
  );
}
