import {z} from 'zod';

import {zCurrentMeasurement} from '@/api/generated/zod.gen';

import type {RoundingDirection} from './centimetres';

export const profileSchema = z.object({
  mobilityType: z.enum(['wheelchair', 'reduced', 'pram']),
  chairWidthCm: z.int().min(30).max(120),
  maxStepCm: z.int().min(0).max(20),
  parkWidthCm: zCurrentMeasurement.shape.bayWidthCm,
  parkLengthCm: zCurrentMeasurement.shape.bayLengthCm,
});

export type Profile = z.infer<typeof profileSchema>;
export type MobilityType = Profile['mobilityType'];

export const DEFAULT_PROFILE: Profile = {
  mobilityType: 'wheelchair',
  chairWidthCm: 70,
  maxStepCm: 3,
  parkWidthCm: null,
  parkLengthCm: null,
};

/** The values that a parking profile starts from. */
export const INITIAL_PARKING_PROFILE = {parkWidthCm: 350, parkLengthCm: 600};

export type ProfileDimension = Exclude<keyof Profile, 'mobilityType'>;

export const PROFILE_INPUT_RULES: Record<
  ProfileDimension,
  {incrementCm: number; rounding: RoundingDirection}
> = {
  chairWidthCm: {incrementCm: 1, rounding: 'up'},
  maxStepCm: {incrementCm: 1, rounding: 'down'},
  parkWidthCm: {incrementCm: 10, rounding: 'up'},
  parkLengthCm: {incrementCm: 10, rounding: 'up'},
};
