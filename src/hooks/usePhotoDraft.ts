import {useAtomValue, useStore} from 'jotai';
import {useRef} from 'react';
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

import {type PhotoPickerState, usePhotoPicker} from './usePhotoPicker';
import {useServices} from './useServices';

export type PhotoDraft = {
  photos: DraftPhoto[];
  picker: PhotoPickerState;
  /** True while more photos can still arrive, which enqueuePhotos would omit. */
  isImporting: boolean;
  changeTag: (photoId: string, tag: PhotoTag) => void;
  discardPhoto: (photoId: string) => void;
  /** Also discards the photos that arrive later. */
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
  const picker = usePhotoPicker(addPhoto);
  const isDiscardedRef = useRef(false);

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

  async function addPhoto({uri, width, height}: ResizedImage, tag: PhotoTag) {
    const id = createUuid();
    const fileName = getPhotoFileName(id);
    await files.copyFile(uri, fileName);
    if (isDiscardedRef.current) {
      await files.deleteFile(fileName);
      return;
    }
    try {
      updatePhotos(current => [...current, {id, placeId, tag, width, height}]);
    } catch (error) {
      await files.deleteFile(fileName);
      throw error;
    }
  }

  return {
    photos,
    picker,
    isImporting: picker.activeSource !== null,
    changeTag: (photoId, tag) =>
      updatePhotos(current =>
        current.map(photo => (photo.id === photoId ? {...photo, tag} : photo)),
      ),
    discardPhoto,
    discardPhotos() {
      isDiscardedRef.current = true;
      photos.forEach(({id}) => discardPhoto(id));
    },
    enqueuePhotos(place) {
      for (const payload of photos) {
        store.set(enqueueActionAtom, {type: 'photo.create', payload, place});
        removeFromDraft(payload.id);
      }
    },
  };
}
