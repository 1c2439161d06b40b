import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {PhotoPicker} from '../media';

// The library reports a failure in the response. A cancellation has no assets.
function listUris({errorCode, assets = []}: ImagePickerResponse): string[] {
  if (errorCode) {
    throw new Error(`image picker failed with errorCode ${errorCode}`);
  }
  return assets.flatMap(({uri}) => uri ?? []);
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    // Android without the system photo picker ignores selectionLimit.
    return listUris(response).slice(0, maxCount);
  },

  async takePhoto() {
    return listUris(await launchCamera({mediaType: 'photo'}))[0] ?? null;
  },
};
