import clsx from 'clsx';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {WEEKDAYS} from '@/domain/weeklyHours';

import {AppPressable} from '../AppPressable';
import {AppText} from '../AppText';
import {FieldError} from '../FieldError';
import {toggleItem} from './toggleItem';
import {usePlaceField} from './usePlaceField';

export function WeekdaysField({periodIndex}: {periodIndex: number}) {
  const {t} = useTranslation();
  const {field, errorMessage} = usePlaceField(
    `openingHours.periods.${periodIndex}.weekdays`,
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-0.5">
        {WEEKDAYS.map(weekday => {
          const isChecked = field.value.includes(weekday);
          // Day.js counts from Sunday.
          const date = dayjs()
            .locale(t('dates.locale'))
            .day(weekday + 1);
          return (
            <AppPressable
              key={weekday}
              role="checkbox"
              label={date.format('dddd')}
              aria-checked={isChecked}
              onPress={() => field.onChange(toggleItem(field.value, weekday))}
              className={clsx(
                'items-center justify-center rounded-full border-2 border-outline px-2',
                isChecked ? 'bg-primary' : 'bg-surface',
              )}>
              <AppText
                size="secondary"
                weight="semibold"
                color={isChecked ? 'textInverse' : 'text'}>
                {date.format('dd')}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
