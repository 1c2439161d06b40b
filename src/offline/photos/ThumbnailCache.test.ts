import * as fc from 'fast-check';

import {createFakeServices} from '@test/fakeServices';

import {MAX_THUMBNAIL_COUNT, ThumbnailCache} from './ThumbnailCache';

it('returns a thumbnail offline after a restart', async () => {
  const services = createFakeServices();
  await new ThumbnailCache(services).loadThumbnail('a');
  services.network.setConnectivity('offline');

  expect(await new ThumbnailCache(services).loadThumbnail('a')).toBe(
    'file:///files/thumbnail-a.jpg',
  );
});

it('does not index a failed download', async () => {
  const services = createFakeServices();
  const cache = new ThumbnailCache(services);
  services.network.setConnectivity('offline');

  await expect(cache.loadThumbnail('a')).rejects.toThrow('offline');
  expect(cache.findThumbnailUri('a')).toBeUndefined();
});

it('keeps the files of exactly the most recently used thumbnails', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(fc.nat(400)), {minLength: 500, maxLength: 600}),
      async photoIds => {
        const services = createFakeServices();
        const cache = new ThumbnailCache(services);

        for (const photoId of photoIds) {
          await cache.loadThumbnail(String(photoId));
        }

        const expectedIds = [...new Set([...photoIds].reverse())].slice(
          0,
          MAX_THUMBNAIL_COUNT,
        );
        expect(new Set(await services.files.listFileNames())).toEqual(
          new Set(expectedIds.map(id => `thumbnail-${id}.jpg`)),
        );
      },
    ),
    {seed: 1, numRuns: 5},
  );
});
