import type {z} from 'zod';

import type {CategoryId, PhotoTag} from '@/api/generated';
import {zPhotoRead} from '@/api/generated/zod.gen';

import {getCategory} from './categories';

export const MAX_PHOTO_COUNT = 10;

export const draftPhotoSchema = zPhotoRead.pick({
  id: true,
  placeId: true,
  tag: true,
  width: true,
  height: true,
});

/** A compressed photo in FileStore that is not queued yet. */
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function getDefaultPhotoTag(categoryId: CategoryId): PhotoTag {
  return getCategory(categoryId).isParking ? 'parking' : 'entrance';
}
