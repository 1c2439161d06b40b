import type {
  ParkingOption,
  Route,
  RouteMode,
  RouteStep,
  RouteWarning,
  WarningKind,
} from '@/api/generated';

import type {FitStatus} from './fit';
import type {LatLng} from './geometry';

/** A place's position is inside its building, so a shorter offset from the line is normal. */
const MAX_NEAR_OFFSET_M = 40;
/** A shorter part of a stretch is only its overlap with a street corner. */
const MIN_PART_LENGTH_M = 5;

/** The kinds that are described by their length. */
export const STRETCH_KINDS = ['rough_surface', 'steep', 'roadway'] as const;

export type RouteRequest = {
  origin: LatLng;
  destination: LatLng;
  mode: RouteMode;
};

/** What decides a route's status. A ParkingOption is one; its fields are null without a route. */
export type RouteSummary = Omit<ParkingOption, 'place'>;

/** Warnings of one kind, in order of distance from the start. */
export type WarningGroup = [RouteWarning, ...RouteWarning[]];

function listKinds(warnings: readonly RouteWarning[]): WarningKind[] {
  return [...new Set(warnings.map(({kind}) => kind))];
}

export function summarizeRoute(route: Route): RouteSummary {
  return {
    ...route,
    warningKinds: listKinds(route.warnings),
    blockingWarningKinds: listKinds(
      route.warnings.filter(({isBlocking}) => isBlocking),
    ),
  };
}

export function isFarOffset(offsetM: number): boolean {
  return offsetM > MAX_NEAR_OFFSET_M;
}

/** Returns the total of the far offsets between the requested points and the line. */
export function calculateUncheckedDistanceM(summary: RouteSummary): number {
  return [summary.originOffsetM ?? 0, summary.destinationOffsetM ?? 0]
    .filter(isFarOffset)
    .reduce((totalM, offsetM) => totalM + offsetM, 0);
}

/** Returns `accessible` only for a route that has no warnings and reaches both of its ends. */
export function calculateRouteStatus(summary: RouteSummary): FitStatus {
  if (summary.isCompliant === false) {
    return 'notAccessible';
  }
  return summary.isCompliant &&
    summary.warningKinds.length === 0 &&
    summary.offsetWarningKinds.length === 0 &&
    calculateUncheckedDistanceM(summary) === 0
    ? 'accessible'
    : 'unknown';
}

export function hasBlockingWarning(warnings: readonly RouteWarning[]): boolean {
  return warnings.some(({isBlocking}) => isBlocking);
}

/** Returns one group a kind: the blocking groups first, then by their first warning. */
export function groupWarnings(
  warnings: readonly RouteWarning[],
): WarningGroup[] {
  const groupsByKind = new Map<WarningKind, WarningGroup>();
  for (const warning of warnings) {
    const group = groupsByKind.get(warning.kind);
    groupsByKind.set(warning.kind, group ? [...group, warning] : [warning]);
  }
  const groups = [...groupsByKind.values()];
  return [
    ...groups.filter(hasBlockingWarning),
    ...groups.filter(group => !hasBlockingWarning(group)),
  ];
}

/** Returns one part for each step that a stretch covers. Other warnings stay whole. */
function splitWarningAtSteps(
  warning: RouteWarning,
  {steps, geometry}: Route,
): RouteWarning[] {
  if (!STRETCH_KINDS.some(kind => kind === warning.kind)) {
    return [warning];
  }
  const startM = warning.distanceFromStartM;
  const endM = startM + warning.lengthM;
  const laterParts = steps
    .filter(
      step =>
        step.distanceFromStartM > startM && step.distanceFromStartM < endM,
    )
    .map(({distanceFromStartM, geometryIndex}) => ({
      ...warning,
      ...geometry[geometryIndex],
      distanceFromStartM,
      startIndex: geometryIndex,
    }));
  const parts = [warning, ...laterParts].map((part, index) => ({
    ...part,
    lengthM:
      (laterParts[index]?.distanceFromStartM ?? endM) - part.distanceFromStartM,
  }));
  const longParts = parts.filter(({lengthM}) => lengthM >= MIN_PART_LENGTH_M);
  return longParts.length > 0 ? longParts : [warning];
}

/** Pairs each step with the warnings on it. The arrival step has none. */
export function assignWarningsToSteps(
  route: Route,
): {step: RouteStep; warnings: RouteWarning[]}[] {
  const {steps} = route;
  const warnings = route.warnings.flatMap(warning =>
    splitWarningAtSteps(warning, route),
  );
  return steps.map((step, index) => {
    const nextStep = steps[index + 1];
    if (!nextStep) {
      return {step, warnings: []};
    }
    const startM = step.distanceFromStartM;
    const endM =
      nextStep.maneuver === 'arrive' ? Infinity : nextStep.distanceFromStartM;
    return {
      step,
      warnings: warnings.filter(
        ({distanceFromStartM}) =>
          distanceFromStartM >= startM && distanceFromStartM < endM,
      ),
    };
  });
}
