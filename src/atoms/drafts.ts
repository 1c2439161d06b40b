import {atom} from 'jotai';
import {z} from 'zod';

import {draftPhotoSchema} from '@/domain/photos';
import {getPhotoFileName} from '@/offline/queue/pendingAction';
import {readStoredValue} from '@/services/storedValue';
import type {KeyValueStorage} from '@/services/types';

import {createPersistedAtom} from './createPersistedAtom';
import {servicesAtom} from './services';

/** The start of the storage key of every form draft. */
export const DRAFT_KEY_PREFIX = 'draft/';

const PHOTOS_FORMAT = {
  key: 'draftPhotos',
  version: 1,
  schema: draftPhotoSchema.array(),
};

export const draftPhotosAtom = createPersistedAtom(PHOTOS_FORMAT, []);

/** The account whose drafts the forms read and write. The drafts of other accounts are archived. */
const draftOwnerIdAtom = createPersistedAtom(
  {key: 'draftOwnerId', version: 1, schema: z.string().nullable()},
  null,
);

function getArchivePrefix(accountId: string): string {
  return `archivedDrafts/${accountId}/`;
}

function renameKey(storage: KeyValueStorage, key: string, newKey: string) {
  const text = storage.getItem(key);
  if (text !== null) {
    storage.setItem(newKey, text);
    storage.removeItem(key);
  }
}

function archiveDrafts(storage: KeyValueStorage, accountId: string) {
  for (const key of storage.listKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX) || key === PHOTOS_FORMAT.key) {
      renameKey(storage, key, getArchivePrefix(accountId) + key);
    }
  }
}

function restoreDrafts(storage: KeyValueStorage, accountId: string) {
  const prefix = getArchivePrefix(accountId);
  for (const key of storage.listKeys()) {
    if (key.startsWith(prefix)) {
      renameKey(storage, key, key.slice(prefix.length));
    }
  }
}

/**
 * Gives the forms the drafts of accountId. Drafts without a stored owner belong
 * to lastAccountId. The next call completes an interrupted one.
 */
export const selectDraftOwnerAtom = atom(
  null,
  (get, set, accountId: string, lastAccountId: string | null) => {
    const {storage} = get(servicesAtom);
    const ownerId = get(draftOwnerIdAtom) ?? lastAccountId;
    if (ownerId !== null && ownerId !== accountId) {
      archiveDrafts(storage, ownerId);
    }
    set(draftOwnerIdAtom, accountId);
    restoreDrafts(storage, accountId);
    set(draftPhotosAtom, readStoredValue(storage, PHOTOS_FORMAT) ?? []);
  },
);

/** Keeps the archived drafts of other accounts. */
export const deleteOwnDraftsAtom = atom(null, (get, set) => {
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
