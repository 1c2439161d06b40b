import {atom} from 'jotai';

import type {DraftPhoto} from '@/domain/photos';
import {ThumbnailCache} from '@/offline/photos/ThumbnailCache';
import {
  type ActionInput,
  getPhotoFileName,
} from '@/offline/queue/pendingAction';

import {enqueueActionAtom, queuedActionsAtom} from './actionQueue';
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

/** Rejects when a photo was not stored. It is then safe to call again with the same photos. */
export const enqueuePhotosAtom = atom(
  null,
  async (
    get,
    set,
    place: ActionInput['place'],
    photos: readonly DraftPhoto[],
  ) => {
    const {files} = get(servicesAtom);
    for (const {uri, ...payload} of photos) {
      if (!get(queuedPhotoIdsAtom).includes(payload.id)) {
        await files.copyFile(uri, getPhotoFileName(payload.id));
        set(enqueueActionAtom, {type: 'photo.create', payload, place});
      }
    }
  },
);
