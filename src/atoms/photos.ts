import {atom} from 'jotai';

import {ThumbnailCache} from '@/offline/photos/ThumbnailCache';

import {queuedActionsAtom} from './actionQueue';
import {servicesAtom} from './services';

export const thumbnailCacheAtom = atom(
  get => new ThumbnailCache(get(servicesAtom)),
);

/** The ids of the photos whose upload is pending or failed. */
export const queuedPhotoIdsAtom = atom(get =>
  get(queuedActionsAtom)
    .filter(({type}) => type === 'photo.create')
    .map(({payload}) => payload.id),
);
