import type {
  CurrentMeasurement,
  GroupProvenance,
  PlaceSummary,
} from '@/api/generated';

import {getCategory} from './categories';
import type {Profile} from './profile';

/** A door must be this much wider than chairWidthCm. */
export const DOOR_CLEARANCE_CM = 5;

export type FitStatus = 'accessible' | 'unknown' | 'notAccessible';

export type EntranceReason =
  | {kind: 'entranceFits'; doorWidthCm: number}
  | {kind: 'doorTooNarrow'; doorWidthCm: number}
  | {kind: 'stepTooHigh'; stepHeightCm: number}
  | {kind: 'stepUnmeasured'; doorWidthCm: number}
  | {kind: 'doorUnmeasured'; stepHeightCm: number}
  | {kind: 'entranceUnmeasured'};

export type ToiletReason =
  | {kind: 'toiletFits'; toiletDoorCm: number}
  | {kind: 'toiletNotAdapted'}
  | {kind: 'toiletDoorTooNarrow'; toiletDoorCm: number}
  | {kind: 'toiletDoorUnmeasured'}
  | {kind: 'toiletAdaptationUnknown'; toiletDoorCm: number}
  | {kind: 'toiletUnmeasured'};

export type BayReason =
  | {kind: 'bayFits'; bayWidthCm: number; bayLengthCm: number}
  | {kind: 'bayTooNarrow'; bayWidthCm: number}
  | {kind: 'bayTooShort'; bayLengthCm: number}
  | {kind: 'bayLengthUnmeasured'; bayWidthCm: number}
  | {kind: 'bayWidthUnmeasured'; bayLengthCm: number}
  | {kind: 'bayUnmeasured'}
  | {kind: 'parkingProfileMissing'; bayWidthCm: number; bayLengthCm: number};

export type FitReason =
  | EntranceReason
  | ToiletReason
  | BayReason
  | {kind: 'sourcesDisagree'}
  | {kind: 'obstaclePassable'; doorWidthCm: number};

export type Fit<Reason extends FitReason = FitReason> = {
  status: FitStatus;
  reason: Reason;
};

export type FitInput = Pick<
  PlaceSummary,
  'categoryId' | 'currentMeasurement' | 'osmWheelchairTag'
>;

type StepValues = Pick<CurrentMeasurement, 'stepHeightCm' | 'hasRamp'>;
type EntranceValues = StepValues & Pick<CurrentMeasurement, 'doorWidthCm'>;
type ToiletValues = Pick<
  CurrentMeasurement,
  'toiletAccessible' | 'toiletDoorCm'
>;
type BayValues = Pick<CurrentMeasurement, 'bayWidthCm' | 'bayLengthCm'>;

export function calculateRequiredWidthCm(profile: Profile): number {
  return profile.chairWidthCm + DOOR_CLEARANCE_CM;
}

export function hasParkingProfile(profile: Profile): boolean {
  return profile.parkWidthCm !== null && profile.parkLengthCm !== null;
}

export function calculateSizeStatus(
  availableCm: number | null,
  requiredCm: number | null,
): FitStatus {
  if (availableCm === null || requiredCm === null) {
    return 'unknown';
  }
  return availableCm >= requiredCm ? 'accessible' : 'notAccessible';
}

export function calculateDoorStatus(
  doorWidthCm: number | null,
  profile: Profile,
): FitStatus {
  return calculateSizeStatus(doorWidthCm, calculateRequiredWidthCm(profile));
}

export function calculateStepStatus(
  {stepHeightCm, hasRamp}: StepValues,
  profile: Profile,
): FitStatus {
  if (stepHeightCm === null) {
    return 'unknown';
  }
  return stepHeightCm <= profile.maxStepCm || hasRamp === true
    ? 'accessible'
    : 'notAccessible';
}

export function calculateEntranceFit(
  values: EntranceValues,
  profile: Profile,
): Fit<EntranceReason> {
  const {doorWidthCm, stepHeightCm} = values;
  const doorStatus = calculateDoorStatus(doorWidthCm, profile);
  const stepStatus = calculateStepStatus(values, profile);

  if (doorWidthCm !== null && doorStatus === 'notAccessible') {
    return {status: doorStatus, reason: {kind: 'doorTooNarrow', doorWidthCm}};
  }
  if (stepHeightCm !== null && stepStatus === 'notAccessible') {
    return {status: stepStatus, reason: {kind: 'stepTooHigh', stepHeightCm}};
  }
  if (doorWidthCm === null) {
    return stepHeightCm === null
      ? {status: 'unknown', reason: {kind: 'entranceUnmeasured'}}
      : {status: 'unknown', reason: {kind: 'doorUnmeasured', stepHeightCm}};
  }
  return stepHeightCm === null
    ? {status: 'unknown', reason: {kind: 'stepUnmeasured', doorWidthCm}}
    : {status: 'accessible', reason: {kind: 'entranceFits', doorWidthCm}};
}

export function calculateToiletFit(
  {toiletAccessible, toiletDoorCm}: ToiletValues,
  profile: Profile,
): Fit<ToiletReason> {
  if (toiletAccessible === false) {
    return {status: 'notAccessible', reason: {kind: 'toiletNotAdapted'}};
  }
  if (toiletDoorCm === null) {
    const kind = toiletAccessible ? 'toiletDoorUnmeasured' : 'toiletUnmeasured';
    return {status: 'unknown', reason: {kind}};
  }
  const status = calculateDoorStatus(toiletDoorCm, profile);
  if (status === 'notAccessible') {
    return {status, reason: {kind: 'toiletDoorTooNarrow', toiletDoorCm}};
  }
  return toiletAccessible
    ? {status, reason: {kind: 'toiletFits', toiletDoorCm}}
    : {
        status: 'unknown',
        reason: {kind: 'toiletAdaptationUnknown', toiletDoorCm},
      };
}

export function calculateBayFit(
  {bayWidthCm, bayLengthCm}: BayValues,
  profile: Profile,
): Fit<BayReason> {
  const widthStatus = calculateSizeStatus(bayWidthCm, profile.parkWidthCm);
  const lengthStatus = calculateSizeStatus(bayLengthCm, profile.parkLengthCm);

  if (bayWidthCm !== null && widthStatus === 'notAccessible') {
    return {status: widthStatus, reason: {kind: 'bayTooNarrow', bayWidthCm}};
  }
  if (bayLengthCm !== null && lengthStatus === 'notAccessible') {
    return {status: lengthStatus, reason: {kind: 'bayTooShort', bayLengthCm}};
  }
  if (bayWidthCm === null) {
    return bayLengthCm === null
      ? {status: 'unknown', reason: {kind: 'bayUnmeasured'}}
      : {status: 'unknown', reason: {kind: 'bayWidthUnmeasured', bayLengthCm}};
  }
  if (bayLengthCm === null) {
    return {
      status: 'unknown',
      reason: {kind: 'bayLengthUnmeasured', bayWidthCm},
    };
  }
  const size = {bayWidthCm, bayLengthCm};
  return hasParkingProfile(profile)
    ? {status: 'accessible', reason: {kind: 'bayFits', ...size}}
    : {status: 'unknown', reason: {kind: 'parkingProfileMissing', ...size}};
}

/** Returns the provenance of the measurement group behind a reason of calculatePlaceFit. */
export function getFitProvenance(
  {categoryId, currentMeasurement}: FitInput,
  reason: FitReason,
): GroupProvenance | null {
  if (
    reason.kind === 'toiletNotAdapted' ||
    reason.kind === 'toiletDoorTooNarrow'
  ) {
    return currentMeasurement.toilet;
  }
  return getCategory(categoryId).isParking
    ? currentMeasurement.bay
    : currentMeasurement.entrance;
}

/** Returns the fit of the entrance, or of the bay for a parking place. */
export function calculateAccessFit(place: FitInput, profile: Profile): Fit {
  const measurement = place.currentMeasurement;
  const category = getCategory(place.categoryId);
  const fit = category.isParking
    ? calculateBayFit(measurement, profile)
    : calculateEntranceFit(measurement, profile);
  if (fit.status !== 'accessible') {
    return fit;
  }

  const provenance = getFitProvenance(place, fit.reason);
  if (place.osmWheelchairTag === 'no' && provenance?.source === 'osm') {
    return {status: 'unknown', reason: {kind: 'sourcesDisagree'}};
  }
  // An obstacle is a warning even when passable, so it is never `accessible`.
  if (category.key === 'obstacle' && fit.reason.kind === 'entranceFits') {
    const {doorWidthCm} = fit.reason;
    return {status: 'unknown', reason: {kind: 'obstaclePassable', doorWidthCm}};
  }
  return fit;
}

/** Returns the fit that colours a place's marker and badge. */
export function calculatePlaceFit(place: FitInput, profile: Profile): Fit {
  const accessFit = calculateAccessFit(place, profile);
  if (
    getCategory(place.categoryId).key !== 'toilet' ||
    accessFit.status === 'notAccessible'
  ) {
    return accessFit;
  }
  const toiletFit = calculateToiletFit(place.currentMeasurement, profile);
  return toiletFit.status === 'notAccessible' ? toiletFit : accessFit;
}
