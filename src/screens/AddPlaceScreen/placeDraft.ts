import {z} from 'zod';

import {zCategoryId} from '@/api/generated/zod.gen';
import {DRAFT_KEY_PREFIX} from '@/atoms/drafts';
import {weeklyHoursSchema} from '@/domain/weeklyHours';

const placeDraftSchema = z.object({
  placeId: z.uuid(),
  position: z.object({
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number().optional(),
  }),
  values: z.object({
    categoryId: zCategoryId.nullable(),
    name: z.string(),
    address: z.string(),
    postalCode: z.string(),
    city: z.string(),
    functionType: z.string(),
    foodType: z.string(),
    openingHours: weeklyHoursSchema,
  }),
  createdAt: z.iso.datetime(),
});

export type PlaceDraft = z.infer<typeof placeDraftSchema>;

export const PLACE_DRAFT_FORMAT = {
  key: `${DRAFT_KEY_PREFIX}place`,
  version: 1,
  schema: placeDraftSchema,
};
