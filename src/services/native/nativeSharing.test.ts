import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {nativeSharing} from './nativeSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn().mockResolvedValue(true),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

it('shares text without failing on a cancellation', async () => {
  await nativeSharing.shareText({title: 'Title', message: 'Message'});

  expect(Share.open).toHaveBeenLastCalledWith({
    title: 'Title',
    message: 'Message',
    failOnCancel: false,
  });
});

it('shares JSON as a file in the cache directory', async () => {
  await nativeSharing.shareJsonFile('export.json', {name: 'Café'});

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/export.json',
    '{\n  "name": "Café"\n}',
    'utf8',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/export.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('deletes a shared file from the cache directory', async () => {
  await nativeSharing.deleteSharedFile('export.json');

  expect(unlink).toHaveBeenLastCalledWith('/cache/export.json');
});
