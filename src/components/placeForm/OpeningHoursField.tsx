import Plus from 'lucide-react-native/icons/plus';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceFormValues} from '@/domain/placeForm';
import type {WeeklyHours} from '@/domain/weeklyHours';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {FieldError} from '../FieldError';
import {Notice} from '../Notice';
import {OptionTiles} from '../OptionTiles';
import {HoursPeriodCard} from './HoursPeriodCard';
import {usePlaceField} from './usePlaceField';

const MODES: WeeklyHours['mode'][] = ['unknown', 'always', 'weekly'];
const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

export function OpeningHoursField({storedText}: {storedText?: string | null}) {
  const {t} = useTranslation('placeForm');
  const {field, errorMessage} = usePlaceField('openingHours.mode');
  const {defaultValues} = useFormState<PlaceFormValues>();
  const {
    fields: periods,
    append,
    remove,
  } = useFieldArray<PlaceFormValues, 'openingHours.periods'>({
    name: 'openingHours.periods',
  });
  const modes =
    defaultValues?.openingHours?.mode === 'unsupported'
      ? (['unsupported', ...MODES] as const)
      : MODES;

  function addPeriod(weekdays: number[]) {
    append({weekdays, opens: '', closes: ''}, {shouldFocus: false});
  }

  function selectMode(mode: WeeklyHours['mode']) {
    field.onChange(mode);
    if (mode === 'weekly' && periods.length === 0) {
      addPeriod(MONDAY_TO_FRIDAY);
    }
  }

  return (
    <View className="gap-3">
      <OptionTiles
        label={t('hours.title')}
        options={modes.map(value => ({
          value,
          label: t(`hours.modes.${value}`),
        }))}
        value={field.value}
        onChange={selectMode}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {field.value === 'unsupported' && (
        <Notice
          tone="neutral"
          title={storedText ?? undefined}
          message={t('hours.unsupported')}
        />
      )}
      {field.value === 'weekly' && (
        <>
          {periods.map(({id}, index) => (
            <HoursPeriodCard
              key={id}
              index={index}
              onRemove={periods.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          <Button
            variant="neutral"
            size="small"
            icon={Plus}
            label={t('hours.add')}
            onPress={() => addPeriod([])}
          />
          <AppText size="caption" color="textSecondary">
            {t('hours.hint')}
          </AppText>
        </>
      )}
    </View>
  );
}
