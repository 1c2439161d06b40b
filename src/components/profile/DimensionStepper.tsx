import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProfileDimension} from '@/domain/profile';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFontScale} from '@/theme/useFontScale';

import {AppText} from '../AppText';
import {AppTextInput} from '../AppTextInput';
import {FieldError} from '../FieldError';
import {IconButton} from '../IconButton';
import {useDimensionInput} from './useDimensionInput';

// In pt, before the font scale. The controls wrap below a label that would be narrower.
const MIN_LABEL_WIDTH = 104;
const INPUT_WIDTH = 52;

type Props = {
  dimension: ProfileDimension;
  valueCm: number;
  label: string;
  hint: string;
};

export function DimensionStepper({dimension, valueCm, label, hint}: Props) {
  const {t} = useTranslation(['profile', 'common']);
  const fontScale = useFontScale();
  const input = useDimensionInput(dimension, valueCm);
  const [isFocused, setIsFocused] = useState(false);
  const [announcement, setAnnouncement] = useState('');
  useAnnouncement(announcement);

  function handleStep(direction: 1 | -1) {
    const value = input.stepValue(direction);
    setAnnouncement(t('common:units.centimetres', {value}));
  }

  const validBorderClass = isFocused ? 'border-primary' : 'border-divider';

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View
          accessible
          className="shrink grow"
          style={{flexBasis: MIN_LABEL_WIDTH * fontScale}}>
          <AppText weight="semibold">{label}</AppText>
          <AppText size="caption" color="textSecondary">
            {hint}
          </AppText>
        </View>
        <View className="max-w-full flex-row items-center gap-1.5">
          <IconButton
            variant="round"
            icon={Minus}
            label={t('stepper.decrease', {label})}
            isDisabled={valueCm <= input.range.min}
            onPress={() => handleStep(-1)}
          />
          <View
            className={clsx(
              'shrink flex-row items-center border-b-2 pr-0.5',
              input.hasError ? 'border-notAccessible' : validBorderClass,
            )}>
            <AppTextInput
              label={t('stepper.input', {label})}
              size="subtitle"
              weight="bold"
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              value={input.text}
              onChangeText={input.changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                input.endEditing();
              }}
              className="min-h-11 min-w-11 shrink p-0 text-center"
              style={{width: INPUT_WIDTH * fontScale}}
            />
            <AppText aria-hidden size="caption" color="textSecondary">
              {t('common:units.cm')}
            </AppText>
          </View>
          <IconButton
            variant="round"
            icon={Plus}
            label={t('stepper.increase', {label})}
            isDisabled={valueCm >= input.range.max}
            onPress={() => handleStep(1)}
          />
        </View>
      </View>
      {input.hasError && (
        <FieldError message={t('stepper.invalid', {...input.range, valueCm})} />
      )}
    </View>
  );
}
