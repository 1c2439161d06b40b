import {atom} from 'jotai';

import {draftPhotoSchema} from '@/domain/photos';
import {getPhotoFileName} from '@/offline/queue/pendingAction';

import {createPersistedAtom} from './createPersistedAtom';
import {servicesAtom} from './services';

/** The start of the storage key of every form draft. */
export const DRAFT_KEY_PREFIX = 'draft/';

export const draftPhotosAtom = createPersistedAtom(
  {key: 'draftPhotos', version: 1, schema: draftPhotoSchema.array()},
  [],
);

export const deleteAllDraftsAtom = atom(null, (get, set) => {
  const {storage, files} = get(servicesAtom);
  for (const key of storage.listKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX)) {
      storage.removeItem(key);
    }
  }
  for (const {id} of get(draftPhotosAtom)) {
    files.deleteFile(getPhotoFileName(id));
  }
  set(draftPhotosAtom, []);
});
