import {downloadFile} from '@dr.pogodin/react-native-fs';

import {nativeFiles} from './nativeFiles';

const mockContentByPath = new Map<string, string | undefined>();

// As on iOS, moveFile rejects an existing destination and unlink a missing path.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  downloadFile: jest.fn(),
  exists: async (path: string) => mockContentByPath.has(path),
  copyFile: async (source: string, destination: string) =>
    mockContentByPath.set(destination, source),
  async moveFile(source: string, destination: string) {
    if (mockContentByPath.has(destination)) {
      throw new Error(`${destination} exists`);
    }
    mockContentByPath.set(destination, mockContentByPath.get(source));
    mockContentByPath.delete(source);
  },
  async unlink(path: string) {
    if (!mockContentByPath.delete(path)) {
      throw new Error(`${path} does not exist`);
    }
  },
}));

const THUMBNAIL_URL = 'https://api.test/photos/1/thumb';

function mockDownload(getResult: () => Promise<{statusCode: number}>) {
  (downloadFile as jest.Mock).mockImplementation(({fromUrl, toFile}) => {
    mockContentByPath.set(toFile, fromUrl);
    return {promise: getResult()};
  });
}

beforeEach(() => mockContentByPath.clear());

it('replaces an existing file', async () => {
  await nativeFiles.copyFile('file:///first', 'photo.jpg');
  await nativeFiles.copyFile('file:///second', 'photo.jpg');

  expect([...mockContentByPath]).toEqual([
    ['/documents/files/photo.jpg', 'file:///second'],
  ]);
});

it('stores a downloaded file', async () => {
  mockDownload(async () => ({statusCode: 200}));
  await nativeFiles.downloadFile(THUMBNAIL_URL, 'thumbnail.jpg');

  expect([...mockContentByPath]).toEqual([
    ['/documents/files/thumbnail.jpg', THUMBNAIL_URL],
  ]);
});

it.each([
  ['status 404', async () => ({statusCode: 404})],
  ['connection reset', () => Promise.reject(new Error('connection reset'))],
])('stores nothing after a download with %s', async (message, getResult) => {
  mockDownload(getResult);

  await expect(
    nativeFiles.downloadFile(THUMBNAIL_URL, 'thumbnail.jpg'),
  ).rejects.toThrow(message);
  expect(mockContentByPath.size).toBe(0);
});

it('deletes a file idempotently', async () => {
  await nativeFiles.copyFile('file:///source', 'photo.jpg');
  await nativeFiles.deleteFile('photo.jpg');
  await nativeFiles.deleteFile('photo.jpg');

  expect(mockContentByPath.size).toBe(0);
});

it("returns a part in the shape of React Native's FormData", async () => {
  await nativeFiles.copyFile('file:///source', 'photo.jpg');

  expect(await nativeFiles.getFormDataPart('photo.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///documents/files/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('returns no part for a missing file', async () => {
  expect(
    await nativeFiles.getFormDataPart('missing.jpg', 'image/jpeg'),
  ).toBeNull();
});
