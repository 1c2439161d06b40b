import type {i18n as I18n} from 'i18next';

import type {CurrentMeasurement} from '@/api/generated';
import type {FitInput} from '@/domain/fit';
import type {MeasurementGroup} from '@/domain/measurementGroups';

import {getWidthTextKey} from './fitText';

export type MeasuredValue = {label: string; value: string};

export function formatCentimetres(
  lengthCm: number | null,
  {t}: I18n,
): string | null {
  return lengthCm === null ? null : t('units.centimetres', {value: lengthCm});
}

export function formatStepValue(
  {stepHeightCm, hasRamp}: CurrentMeasurement,
  i18n: I18n,
): string | null {
  if (stepHeightCm === 0) {
    return i18n.t('fit:value.none');
  }
  return stepHeightCm !== null && hasRamp
    ? i18n.t('fit:value.ramp')
    : formatCentimetres(stepHeightCm, i18n);
}

export function formatToiletValue(
  {toiletAccessible, toiletDoorCm}: CurrentMeasurement,
  i18n: I18n,
): string | null {
  if (toiletAccessible === false) {
    return i18n.t('fit:value.notAdapted');
  }
  return (
    formatCentimetres(toiletDoorCm, i18n) ??
    (toiletAccessible ? i18n.t('fit:value.adapted') : null)
  );
}

function formatBoolean(value: boolean | null, {t}: I18n): string | null {
  return value === null ? null : t(value ? 'fit:value.yes' : 'fit:value.no');
}

function omitUnknownValues(
  entries: [string, string | null][],
): MeasuredValue[] {
  return entries.flatMap(([label, value]) =>
    value === null ? [] : [{label, value}],
  );
}

/** Returns the known values of each group. They hold nothing from the user's profile. */
export function formatMeasuredValues(
  place: FitInput,
  i18n: I18n,
): Record<MeasurementGroup, MeasuredValue[]> {
  const {t} = i18n;
  const measurement = place.currentMeasurement;
  const ramp = measurement.hasPortableRamp
    ? t('fit:ramp.portable')
    : formatBoolean(measurement.hasRamp, i18n);
  return {
    entrance: omitUnknownValues([
      [
        t(`fit:${getWidthTextKey(place)}.label`),
        formatCentimetres(measurement.doorWidthCm, i18n),
      ],
      [t('fit:step.label'), formatCentimetres(measurement.stepHeightCm, i18n)],
      [t('fit:ramp.label'), ramp],
    ]),
    toilet: omitUnknownValues([
      [
        t('fit:toilet.accessibleLabel'),
        formatBoolean(measurement.toiletAccessible, i18n),
      ],
      [
        t('fit:toilet.doorLabel'),
        formatCentimetres(measurement.toiletDoorCm, i18n),
      ],
    ]),
    bay: omitUnknownValues([
      [
        t('fit:bay.widthLabel'),
        formatCentimetres(measurement.bayWidthCm, i18n),
      ],
      [
        t('fit:bay.lengthLabel'),
        formatCentimetres(measurement.bayLengthCm, i18n),
      ],
    ]),
  };
}
