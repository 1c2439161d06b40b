import type {CategoryId, PhotoSummary, PhotoTag} from '@/api/generated';

import {getCategory} from './categories';

export const MAX_PHOTO_COUNT = 10;

/** A compressed photo that is not queued yet. uri is a temporary file: do not persist it. */
export type DraftPhoto = Omit<PhotoSummary, 'createdAt'> & {uri: string};

export function getDefaultPhotoTag(categoryId: CategoryId): PhotoTag {
  return getCategory(categoryId).isParking ? 'parking' : 'entrance';
}
