import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import type {DraftPhoto} from '@/domain/photos';
import {compressPhoto} from '@/offline/photos/compressPhoto';

import {useServices} from './useServices';

export type PhotoSource = 'camera' | 'library';
export type PickerFailure =
  'cameraDenied' | 'cameraBlocked' | 'pickerFailed' | 'unreadable';
type PickedPhoto = Omit<DraftPhoto, 'tag'>;

type PhotoPickerState = {
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PickedPhoto[]>;
  /** The source whose photos are being picked or compressed. */
  activeSource: PhotoSource | null;
  failure: PickerFailure | null;
};

/** pickPhotos never rejects: it resolves with the readable photos, compressed, and sets failure. */
export function usePhotoPicker(): PhotoPickerState {
  const {photoPicker, imageResizer, permissions} = useServices();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function takePhoto(): Promise<string[]> {
    const permission = await permissions.requestPermission('camera');
    if (permission !== 'granted') {
      setFailure(permission === 'blocked' ? 'cameraBlocked' : 'cameraDenied');
      return [];
    }
    const uri = await photoPicker.takePhoto();
    return uri ? [uri] : [];
  }

  async function compressPhotos(sourceUris: string[]): Promise<PickedPhoto[]> {
    const photos: PickedPhoto[] = [];
    // One at a time: a decoded 48-megapixel photo takes 190 MB.
    for (const sourceUri of sourceUris) {
      try {
        const {uri, width, height} = await compressPhoto(
          imageResizer,
          sourceUri,
        );
        photos.push({id: createUuid(), uri, width, height});
      } catch {
        setFailure('unreadable');
      }
    }
    return photos;
  }

  async function pickPhotos(source: PhotoSource, maxCount: number) {
    setFailure(null);
    setActiveSource(source);
    try {
      const uris = await (source === 'camera'
        ? takePhoto()
        : photoPicker.pickPhotos(maxCount));
      return await compressPhotos(uris);
    } catch {
      setFailure('pickerFailed');
      return [];
    } finally {
      setActiveSource(null);
    }
  }

  return {pickPhotos, activeSource, failure};
}
