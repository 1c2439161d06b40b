import {z} from 'zod';

import {zCurrentMeasurement} from '@/api/generated/zod.gen';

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
