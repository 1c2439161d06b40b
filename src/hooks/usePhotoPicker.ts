import {useState} from 'react';

import type {PhotoTag} from '@/api/generated';
import {compressPhoto} from '@/offline/photos/compressPhoto';
import type {ResizedImage} from '@/services/media';

import {useServices} from './useServices';

type PhotoSource = 'camera' | 'library';
type PickerFailure =
  | 'cameraDenied'
  | 'cameraBlocked'
  | 'pickerFailed'
  | 'unreadable'
  | 'notStored';

export type PhotoPickerState = {
  pickPhotos: (
    source: PhotoSource,
    maxCount: number,
    tag: PhotoTag,
  ) => Promise<void>;
  /** The source whose photos are being picked or compressed. */
  activeSource: PhotoSource | null;
  failure: PickerFailure | null;
};

/** pickPhotos never rejects: it passes each readable photo, compressed, to storePhoto and sets failure. */
export function usePhotoPicker(
  storePhoto: (image: ResizedImage, tag: PhotoTag) => Promise<void>,
): PhotoPickerState {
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

  async function importPhoto(uri: string, tag: PhotoTag) {
    const image = await compressPhoto(imageResizer, uri).catch(() => null);
    if (image) {
      await storePhoto(image, tag).catch(() => setFailure('notStored'));
    } else {
      setFailure('unreadable');
    }
  }

  async function pickPhotos(
    source: PhotoSource,
    maxCount: number,
    tag: PhotoTag,
  ) {
    setFailure(null);
    setActiveSource(source);
    try {
      const uris = await (source === 'camera'
        ? takePhoto()
        : photoPicker.pickPhotos(maxCount));
      // One at a time: a decoded 48-megapixel photo takes 190 MB.
      for (const uri of uris) {
        await importPhoto(uri, tag);
      }
    } catch {
      setFailure('pickerFailed');
    } finally {
      setActiveSource(null);
    }
  }

  return {pickPhotos, activeSource, failure};
}
