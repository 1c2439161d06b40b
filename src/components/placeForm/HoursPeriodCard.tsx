import clsx from 'clsx';
import Trash from 'lucide-react-native/icons/trash-2';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceFormValues} from '@/domain/placeForm';
import {parseTime} from '@/domain/weeklyHours';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {PlaceTextField} from './PlaceTextField';
import {WeekdaysField} from './WeekdaysField';

type Props = {index: number; onRemove?: () => void};

export function HoursPeriodCard({index, onRemove}: Props) {
  const {t} = useTranslation('placeForm');
  const {getValues, setValue} = useFormContext<PlaceFormValues>();
  const isLargeText = useIsLargeText();
  const number = index + 1;

  return (
    <Card
      role="group"
      aria-label={t('hours.period', {number})}
      tone="outlined"
      padding="none"
      className="gap-3 p-3">
      <WeekdaysField periodIndex={index} />
      <View className={clsx('gap-2', !isLargeText && 'flex-row')}>
        {(['opens', 'closes'] as const).map(key => {
          const name = `openingHours.periods.${index}.${key}` as const;
          return (
            <View key={key} className={clsx(!isLargeText && 'flex-1')}>
              <PlaceTextField
                name={name}
                label={t(`hours.${key}`)}
                placeholder="--:--"
                inputMode="decimal"
                onBlur={() =>
                  setValue(name, parseTime(getValues(name)) ?? getValues(name))
                }
              />
            </View>
          );
        })}
        {onRemove && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('hours.remove', {number})}
            onPress={onRemove}
            className={isLargeText ? 'self-end' : 'mt-8'}
          />
        )}
      </View>
    </Card>
  );
}
