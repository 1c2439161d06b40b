import {FakeImageResizer} from '@test/fakeMedia';

import {compressPhoto} from './compressPhoto';

function compressPhotoOfSize(sizeBytesAtFullQuality: number) {
  const imageResizer = new FakeImageResizer();
  imageResizer.sizeBytesAtFullQuality = sizeBytesAtFullQuality;
  return compressPhoto(imageResizer, 'source');
}

it.each([
  [1_000_000, 'source.q82.jpg'],
  [3_000_000, 'source.q40.jpg'],
  [6_000_000, 'source.q25.jpg'],
])('compresses %i bytes to %s at 1600 px', async (sizeBytes, uri) => {
  expect(await compressPhotoOfSize(sizeBytes)).toMatchObject({
    uri,
    width: 1600,
  });
});

it('rejects when the lowest quality exceeds the limit', async () => {
  await expect(compressPhotoOfSize(6_000_100)).rejects.toThrow(
    'exceeds 1500000 bytes',
  );
});
