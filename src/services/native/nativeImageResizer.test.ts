import Resizer from '@bam.tech/react-native-image-resizer';

import {nativeImageResizer} from './nativeImageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn().mockResolvedValue({
    uri: 'file:///resized.jpg',
    size: 900,
    width: 1600,
    height: 1200,
  }),
}));

const OPTIONS = {maxEdgePx: 1600, quality: 80};

it('asks for a JPEG that is scaled down and has no metadata', async () => {
  await nativeImageResizer.resizeImage('file:///photo.heic', OPTIONS);

  expect(Resizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///photo.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('returns the URI, size and dimensions', async () => {
  expect(
    await nativeImageResizer.resizeImage('file:///photo.heic', OPTIONS),
  ).toEqual({
    uri: 'file:///resized.jpg',
    sizeBytes: 900,
    width: 1600,
    height: 1200,
  });
});
