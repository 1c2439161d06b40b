import Resizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizer} from '../media';

// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_PATH = null;
// The metadata includes the GPS position.
const SHOULD_KEEP_METADATA = false;

export const nativeImageResizer: ImageResizer = {
  async resizeImage(sourceUri, {maxEdgePx, quality}) {
    const {uri, size, width, height} = await Resizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      SHOULD_KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, sizeBytes: size, width, height};
  },
};
