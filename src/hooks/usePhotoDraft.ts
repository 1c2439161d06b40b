import {useAtomValue, useStore} from 'jotai';
import {v4 as createUuid} from 'uuid';

import type {PhotoTag} from '@/api/generated';
import {enqueueActionAtom} from '@/atoms/actionQueue';
import {draftPhotosAtom} from '@/atoms/drafts';
import type {DraftPhoto} from '@/domain/photos';
import {
  type ActionInput,
  getPhotoFileName,
} from '@/offline/queue/pendingAction';
import type {ResizedImage} from '@/services/media';

import {useServices} from './useServices';

export type PhotoDraft = {
  photos: DraftPhoto[];
  /** Rejects when storage is full. */
  addPhoto: (image: ResizedImage, tag: PhotoTag) => Promise<void>;
  changeTag: (photoId: string, tag: PhotoTag) => void;
  discardPhoto: (photoId: string) => void;
  discardPhotos: () => void;
  /** Moves the photos to the queue. When it throws, the remaining ones stay in the draft. */
  enqueuePhotos: (place: ActionInput['place']) => void;
};

/** The photos chosen for placeId. They are stored, because Android can kill the app while the camera is open. */
export function usePhotoDraft(placeId: string): PhotoDraft {
  const store = useStore();
  const {files} = useServices();
  const photos = useAtomValue(draftPhotosAtom).filter(
    photo => photo.placeId === placeId,
  );

  function updatePhotos(update: (current: DraftPhoto[]) => DraftPhoto[]) {
    store.set(draftPhotosAtom, update(store.get(draftPhotosAtom)));
  }

  function removeFromDraft(photoId: string) {
    updatePhotos(current => current.filter(({id}) => id !== photoId));
  }

  function discardPhoto(photoId: string) {
    removeFromDraft(photoId);
    files.deleteFile(getPhotoFileName(photoId));
  }

  return {
    photos,
    async addPhoto({uri, width, height}, tag) {
      const id = createUuid();
      await files.copyFile(uri, getPhotoFileName(id));
      updatePhotos(current => [...current, {id, placeId, tag, width, height}]);
    },
    changeTag: (photoId, tag) =>
      updatePhotos(current =>
        current.map(photo => (photo.id === photoId ? {...photo, tag} : photo)),
      ),
    discardPhoto,
    discardPhotos: () => photos.forEach(({id}) => discardPhoto(id)),
    enqueuePhotos(place) {
      for (const payload of photos) {
        store.set(enqueueActionAtom, {type: 'photo.create', payload, place});
        removeFromDraft(payload.id);
      }
    },
  };
}
