import type {i18n as I18n} from 'i18next';

import type {RouteStep} from '@/api/generated';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

const DEGREES_PER_DIRECTION = 360 / DIRECTIONS.length;

/** Returns "Head north on Linden Street" or "Turn left and cross Press Lane". */
export function formatInstruction(
  step: RouteStep,
  previousStep: RouteStep | undefined,
  {t, language}: I18n,
): string {
  if (step.maneuver === 'arrive') {
    return t('route:turns.arrive');
  }
  const street = step.localizedStreetNames[language] ?? step.streetName;
  // A bearing just below 360 rounds to an index past the end.
  const directionKey =
    DIRECTIONS[Math.round(step.bearingDeg / DEGREES_PER_DIRECTION)] ?? 'north';
  const direction = t(`route:turns.directions.${directionKey}`);
  if (!street) {
    return t(`route:turns.unnamed.${step.maneuver}`, {direction});
  }
  if (step.wayType === 'crossing') {
    return t(`route:turns.across.${step.maneuver}`, {direction, street});
  }
  const isSameStreet =
    previousStep?.streetName === step.streetName &&
    previousStep.wayType !== 'crossing';
  return isSameStreet && step.maneuver !== 'depart'
    ? t(`route:turns.along.${step.maneuver}`, {street})
    : t(`route:turns.onto.${step.maneuver}`, {direction, street});
}
