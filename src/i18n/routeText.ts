import {match, P} from 'ts-pattern';

import type {RouteWarning, WarningKind} from '@/api/generated';
import {
  calculateUncheckedDistanceM,
  type RouteSummary,
  STRETCH_KINDS,
  type WarningGroup,
} from '@/domain/route';

import {formatDistance} from './format';
import {joinParts} from './placeText';
import type {Translate} from './translate';

const ns = 'route';

const MAX_IMMEDIATE_DISTANCE_M = 4;

const stretchKindPattern = P.union(...STRETCH_KINDS);
const stretchCausePattern = P.union(
  'uneven',
  'cobbles',
  'gravel',
  'unpaved',
  'soft_ground',
  'no_sidewalk',
  'separate_sidewalk',
);

export function formatWarningKinds(
  kinds: readonly WarningKind[],
  t: Translate,
): string {
  return joinParts(kinds.map(kind => t(`kinds.${kind}`, {ns})));
}

/** Returns the cause of the route's status, such as "Rough surface · 2 unknown kerbs". */
export function formatRouteReason(summary: RouteSummary, t: Translate): string {
  if (summary.isCompliant === null) {
    return t('reason.noRoute', {ns});
  }
  if (!summary.isCompliant) {
    return formatWarningKinds(summary.blockingWarningKinds, t);
  }
  const reasons: string[] = summary.warningKinds.map(kind =>
    kind === 'unknown_kerb'
      ? t('reason.unknownKerbs', {ns, count: summary.unknownKerbCount ?? 0})
      : t(`kinds.${kind}`, {ns}),
  );
  const uncheckedDistanceM = calculateUncheckedDistanceM(summary);
  if (uncheckedDistanceM > 0) {
    const distance = formatDistance(uncheckedDistanceM, t);
    reasons.push(t('reason.unchecked', {ns, distance}));
  }
  if (summary.offsetWarningKinds.length > 0) {
    const barriers = formatWarningKinds(summary.offsetWarningKinds, t);
    reasons.push(t('reason.offsetBarriers', {ns, barriers}));
  }
  return joinParts(reasons) || t('reason.clear', {ns});
}

/** The server rounds a very short stretch to 0 m. */
function formatLength(lengthM: number, t: Translate): string {
  return formatDistance(Math.max(lengthM, 1), t);
}

function formatObstacle(
  {widthCm, heightCm}: RouteWarning,
  t: Translate,
): string {
  const key = match([widthCm, heightCm])
    .with([null, null], () => 'unmeasured' as const)
    .with([P._, null], () => 'widthOnly' as const)
    .with([null, P._], () => 'heightOnly' as const)
    .otherwise(() => 'measured' as const);
  return t(`warnings.obstacle.${key}`, {ns, widthCm, heightCm});
}

/** Returns null when warning has no measured or counted value. */
function formatWarningValue(
  warning: RouteWarning,
  t: Translate,
): string | null {
  const {kind, widthCm, heightCm, stepCount, inclinePercent} = warning;
  if (kind === 'obstacle') {
    return formatObstacle(warning, t);
  }
  if (heightCm !== null) {
    const kerbKey = warning.isEstimated ? 'estimatedKerb' : 'kerb';
    return t(`warnings.${kind === 'steps' ? 'step' : kerbKey}`, {ns, heightCm});
  }
  if (widthCm !== null) {
    return t('warnings.narrow', {ns, widthCm});
  }
  if (stepCount !== null) {
    return t('warnings.steps', {ns, count: stepCount});
  }
  if (inclinePercent !== null) {
    const length = formatLength(warning.lengthM, t);
    return t('warnings.steep', {ns, length, inclinePercent});
  }
  return null;
}

/** Returns "Kerb 12 cm", "120 m of cobbles" or "Turnstile". */
export function formatWarning(warning: RouteWarning, t: Translate): string {
  const length = formatLength(warning.lengthM, t);
  const kindText = match(warning.kind)
    .with(stretchKindPattern, kind => t(`stretches.${kind}`, {ns, length}))
    .otherwise(kind => t(`kinds.${kind}`, {ns}));
  const causeText = match(warning.cause)
    .with(null, () => null)
    .with(stretchCausePattern, cause => t(`stretches.${cause}`, {ns, length}))
    .otherwise(cause => t(`causes.${cause}`, {ns}));
  return formatWarningValue(warning, t) ?? causeText ?? kindText;
}

/** Returns the total length of stretches, and the count of other warnings. */
export function formatWarningGroup(group: WarningGroup, t: Translate): string {
  const [first] = group;
  if (group.length === 1 && first.kind !== 'unknown_kerb') {
    return formatWarning(first, t);
  }
  const total: RouteWarning = {
    ...first,
    cause: group.every(({cause}) => cause === first.cause) ? first.cause : null,
    lengthM: group.reduce((totalM, {lengthM}) => totalM + lengthM, 0),
    inclinePercent: null,
  };
  return match(first.kind)
    .with(stretchKindPattern, () => formatWarning(total, t))
    .otherwise(kind => t(`groups.${kind}`, {ns, count: group.length}));
}

/** Returns "After 140 m and 520 m", measured from startM along the route. */
export function formatWarningPositions(
  [first, second, third]: WarningGroup,
  startM: number,
  t: Translate,
): string {
  const distanceM = first.distanceFromStartM - startM;
  if (distanceM <= MAX_IMMEDIATE_DISTANCE_M) {
    return t(second ? 'positions.firstImmediate' : 'positions.immediate', {ns});
  }
  const distance = formatDistance(distanceM, t);
  if (!second) {
    return t('positions.one', {ns, distance});
  }
  const secondDistance = formatDistance(second.distanceFromStartM - startM, t);
  return third || secondDistance === distance
    ? t('positions.first', {ns, distance})
    : t('positions.two', {ns, distance, secondDistance});
}
