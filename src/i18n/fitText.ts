import type {i18n as I18n} from 'i18next';
import {match} from 'ts-pattern';

import {getCategory} from '@/domain/categories';
import {
  calculatePlaceFit,
  calculateRequiredWidthCm,
  DOOR_CLEARANCE_CM,
  type FitInput,
  type FitReason,
  hasParkingProfile,
} from '@/domain/fit';
import type {Profile} from '@/domain/profile';

import type {fit} from './en/fit';

const TITLE_KEYS: Record<FitReason['kind'], keyof typeof fit.title> = {
  entranceFits: 'accessible',
  doorTooNarrow: 'notAccessible',
  stepTooHigh: 'notAccessible',
  stepUnmeasured: 'partlyMeasured',
  doorUnmeasured: 'partlyMeasured',
  entranceUnmeasured: 'unknown',
  toiletFits: 'accessible',
  toiletNotAdapted: 'notAccessible',
  toiletDoorTooNarrow: 'notAccessible',
  toiletDoorUnmeasured: 'partlyMeasured',
  toiletAdaptationUnknown: 'partlyMeasured',
  toiletUnmeasured: 'unknown',
  bayFits: 'suitable',
  bayTooNarrow: 'notSuitable',
  bayTooShort: 'notSuitable',
  bayLengthUnmeasured: 'partlyMeasured',
  bayWidthUnmeasured: 'partlyMeasured',
  bayUnmeasured: 'unknown',
  parkingProfileMissing: 'parkingProfileMissing',
  sourcesDisagree: 'sourcesDisagree',
  obstaclePassable: 'obstaclePassable',
};

/** Returns the group of `fit` keys that describes doorWidthCm for the place's category. */
export function getWidthTextKey(place: FitInput): 'door' | 'passage' {
  return getCategory(place.categoryId).hasEntrance ? 'door' : 'passage';
}

export function formatFitTitle(reason: FitReason, {t}: I18n): string {
  return t(`fit:title.${TITLE_KEYS[reason.kind]}`);
}

function formatWidthComparison(
  place: FitInput,
  profile: Profile,
  {t}: I18n,
): string {
  const widthKey = getWidthTextKey(place);
  const widthCm = place.currentMeasurement.doorWidthCm;
  if (widthCm === null) {
    return t(`fit:${widthKey}.widthUnmeasured`);
  }
  const {chairWidthCm, mobilityType} = profile;
  // "Door 74 cm, your chair 70 cm" alone would read as a fit.
  const lacksClearance =
    widthCm >= chairWidthCm && widthCm < calculateRequiredWidthCm(profile);
  return lacksClearance
    ? t(`fit:${widthKey}.withoutClearance.${mobilityType}`, {
        widthCm,
        chairWidthCm,
        clearanceCm: DOOR_CLEARANCE_CM,
      })
    : t(`fit:${widthKey}.compared.${mobilityType}`, {widthCm, chairWidthCm});
}

function formatStepComparison(
  place: FitInput,
  {maxStepCm}: Profile,
  {t}: I18n,
): string {
  const {stepHeightCm, hasRamp} = place.currentMeasurement;
  if (stepHeightCm === null) {
    return t('fit:step.unmeasured');
  }
  if (stepHeightCm === 0) {
    return t('fit:step.level');
  }
  return hasRamp
    ? t('fit:step.withRamp', {stepHeightCm})
    : t('fit:step.compared', {stepHeightCm, maxStepCm});
}

function formatStepOnly(
  place: FitInput,
  stepHeightCm: number,
  {t}: I18n,
): string {
  const widthKey = getWidthTextKey(place);
  if (stepHeightCm === 0) {
    return t(`fit:${widthKey}.levelOnly`);
  }
  return place.currentMeasurement.hasRamp
    ? t(`fit:${widthKey}.rampOnly`)
    : t(`fit:${widthKey}.stepOnly`, {stepHeightCm});
}

/** Returns one line for the reason of any of the place's fits. */
export function formatFitReason(
  reason: FitReason,
  place: FitInput,
  profile: Profile,
  i18n: I18n,
): string {
  const {t} = i18n;
  const widthKey = getWidthTextKey(place);
  const requiredWidthCm = calculateRequiredWidthCm(profile);
  const {parkWidthCm, parkLengthCm} = profile;
  return match(reason)
    .returnType<string>()
    .with(
      {kind: 'entranceFits'},
      {kind: 'doorTooNarrow'},
      {kind: 'obstaclePassable'},
      () => formatWidthComparison(place, profile, i18n),
    )
    .with({kind: 'stepTooHigh'}, () =>
      formatStepComparison(place, profile, i18n),
    )
    .with({kind: 'stepUnmeasured'}, values =>
      t(`fit:${widthKey}.widthOnly`, values),
    )
    .with({kind: 'doorUnmeasured'}, ({stepHeightCm}) =>
      formatStepOnly(place, stepHeightCm, i18n),
    )
    .with({kind: 'entranceUnmeasured'}, () => t(`fit:${widthKey}.unmeasured`))
    .with({kind: 'toiletFits'}, values => t('fit:toilet.fits', values))
    .with({kind: 'toiletNotAdapted'}, () => t('fit:toilet.notAdapted'))
    .with({kind: 'toiletDoorTooNarrow'}, values =>
      t('fit:toilet.doorTooNarrow', {...values, requiredWidthCm}),
    )
    .with({kind: 'toiletDoorUnmeasured'}, () => t('fit:toilet.doorUnmeasured'))
    .with({kind: 'toiletAdaptationUnknown'}, values =>
      t('fit:toilet.adaptationUnknown', values),
    )
    .with({kind: 'toiletUnmeasured'}, () => t('fit:toilet.unmeasured'))
    .with({kind: 'bayFits'}, values =>
      t('fit:bay.fits', {...values, parkWidthCm, parkLengthCm}),
    )
    .with({kind: 'bayTooNarrow'}, values =>
      t('fit:bay.widthCompared', {...values, parkWidthCm}),
    )
    .with({kind: 'bayTooShort'}, values =>
      t('fit:bay.lengthCompared', {...values, parkLengthCm}),
    )
    .with({kind: 'bayLengthUnmeasured'}, values =>
      t('fit:bay.widthOnly', values),
    )
    .with({kind: 'bayWidthUnmeasured'}, values =>
      t('fit:bay.lengthOnly', values),
    )
    .with({kind: 'bayUnmeasured'}, () => t('fit:bay.unmeasured'))
    .with({kind: 'parkingProfileMissing'}, values => t('fit:bay.size', values))
    .with({kind: 'sourcesDisagree'}, () => t('fit:sourcesDisagree'))
    .exhaustive();
}

/** Returns the place's reason in full: one line for each value that was compared. */
export function formatFitComparisons(
  place: FitInput,
  profile: Profile,
  i18n: I18n,
): string[] {
  const {reason} = calculatePlaceFit(place, profile);
  const {parkWidthCm, parkLengthCm} = profile;
  return match(reason)
    .with(
      {kind: 'entranceFits'},
      {kind: 'doorTooNarrow'},
      {kind: 'stepUnmeasured'},
      {kind: 'obstaclePassable'},
      () => [
        formatWidthComparison(place, profile, i18n),
        formatStepComparison(place, profile, i18n),
      ],
    )
    .with({kind: 'stepTooHigh'}, {kind: 'doorUnmeasured'}, () => [
      formatStepComparison(place, profile, i18n),
      formatWidthComparison(place, profile, i18n),
    ])
    .with({kind: 'bayFits'}, ({bayWidthCm, bayLengthCm}) => [
      i18n.t('fit:bay.widthCompared', {bayWidthCm, parkWidthCm}),
      i18n.t('fit:bay.lengthCompared', {bayLengthCm, parkLengthCm}),
    ])
    .otherwise(() => [formatFitReason(reason, place, profile, i18n)]);
}

/** Returns the values that the user needs at this place, or null without a parking profile. */
export function formatRequirement(
  place: FitInput,
  profile: Profile,
  {t}: I18n,
): string | null {
  const {maxStepCm, parkWidthCm, parkLengthCm} = profile;
  if (getCategory(place.categoryId).isParking) {
    return hasParkingProfile(profile)
      ? t('fit:requirement.bay', {parkWidthCm, parkLengthCm})
      : null;
  }
  const requiredWidthCm = calculateRequiredWidthCm(profile);
  return maxStepCm === 0
    ? t('fit:requirement.level', {requiredWidthCm})
    : t('fit:requirement.step', {requiredWidthCm, maxStepCm});
}
