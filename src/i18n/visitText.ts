import type {i18n as I18n} from 'i18next';
import {match, P} from 'ts-pattern';

import type {PlaceSummary} from '@/api/generated';
import type {FitReason} from '@/domain/fit';
import {isGarage, type RankedBay} from '@/domain/parkingRanking';
import {listPlaceWarnings} from '@/domain/placeWarning';
import type {Profile} from '@/domain/profile';
import type {RouteSummary} from '@/domain/route';
import {
  getToiletAccess,
  isPublicToilet,
  isStandaloneToilet,
} from '@/domain/toiletRanking';

import {formatFitReason} from './fitText';
import {formatDistance, formatDuration} from './format';
import {formatPlaceFeatures} from './placeFeatureText';
import {formatPlaceName} from './placeText';

/** On another category, tags such as `fee` describe the place and not its toilet. */
const TOILET_TAG_PATTERN = /^(toilets:|centralkey$|changing_table$)/;

export function formatDistanceAway(distanceM: number, {t}: I18n): string {
  return t('visit:away', {distance: formatDistance(distanceM, t)});
}

export function formatPlaceWarnings(place: PlaceSummary, {t}: I18n): string[] {
  return listPlaceWarnings(place).map(warning => t(`place:${warning}.title`));
}

/** Most bays have no name. */
export function formatBayName(place: PlaceSummary, i18n: I18n): string {
  if (place.name) {
    return formatPlaceName(place, i18n);
  }
  return i18n.t(
    isGarage(place) ? 'visit:parking.garageName' : 'visit:parking.bayName',
  );
}

export function formatBayReason(
  {place, fit}: RankedBay,
  profile: Profile,
  i18n: I18n,
): string {
  return match(fit.reason)
    .with({kind: 'bayFits'}, size => i18n.t('visit:parking.baySize', size))
    .with({kind: 'bayUnmeasured'}, () => i18n.t('visit:parking.sizeUnmeasured'))
    .otherwise(reason => formatFitReason(reason, place, profile, i18n));
}

export function formatBayFeatures(place: PlaceSummary, i18n: I18n): string[] {
  const features = formatPlaceFeatures(place.details, i18n);
  return isGarage(place) && !place.details.maxheight
    ? [i18n.t('visit:parking.heightUnknown'), ...features]
    : features;
}

export function formatToiletName(place: PlaceSummary, i18n: I18n): string {
  return !place.name && isPublicToilet(place)
    ? i18n.t('visit:toilets.publicName')
    : formatPlaceName(place, i18n);
}

export function formatToiletFeatures(
  place: PlaceSummary,
  {mobilityType}: Profile,
  i18n: I18n,
): string[] {
  const entries = Object.entries(place.details)
    .filter(
      ([tag]) => isStandaloneToilet(place) || TOILET_TAG_PATTERN.test(tag),
    )
    .filter(([tag]) => tag !== 'changing_table' || mobilityType === 'pram');
  const features = formatPlaceFeatures(Object.fromEntries(entries), i18n);
  return getToiletAccess(place)
    ? features
    : [i18n.t('visit:toilets.accessUnknown'), ...features];
}

/** A shorter form than formatFitReason, whose text the fit card above the row already shows. */
export function formatEntranceSummary(
  reason: FitReason,
  profile: Profile,
  {t}: I18n,
): string {
  return match(reason)
    .with(
      {kind: P.union('entranceFits', 'obstaclePassable')},
      ({doorWidthCm}) =>
        t('visit:entrance.spare', {
          spareCm: doorWidthCm - profile.chairWidthCm,
        }),
    )
    .with({kind: 'doorTooNarrow'}, values =>
      t('visit:entrance.tooNarrow', values),
    )
    .with({kind: 'stepTooHigh'}, values =>
      t('visit:entrance.stepTooHigh', values),
    )
    .with({kind: 'stepUnmeasured'}, () => t('visit:entrance.stepUnmeasured'))
    .with({kind: 'doorUnmeasured'}, () => t('visit:entrance.widthUnmeasured'))
    .with({kind: 'sourcesDisagree'}, () => t('visit:entrance.sourcesDisagree'))
    .otherwise(() => t('visit:entrance.unmeasured'));
}

/** Returns undefined when no route was found. */
export function formatRouteLength(
  {distanceM, durationS}: RouteSummary,
  {t}: I18n,
): string | undefined {
  return distanceM === null || durationS === null
    ? undefined
    : t('visit:parking.routeLength', {
        distance: formatDistance(distanceM, t),
        duration: formatDuration(durationS, t),
      });
}
