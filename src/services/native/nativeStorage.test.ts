import {mkdir} from '@dr.pogodin/react-native-fs';

import {createNativeStorage} from './nativeStorage';

// Under Jest, createMMKV returns the library's own in-memory mock.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

it('returns the value that was set', () => {
  const storage = createNativeStorage();
  storage.setItem('key', 'value');

  expect(storage.getItem('key')).toBe('value');
});

it('returns null for a missing key', () => {
  expect(createNativeStorage().getItem('missing')).toBeNull();
});

it('does not list a removed key', () => {
  const storage = createNativeStorage();
  storage.setItem('kept', '1');
  storage.setItem('removed', '2');
  storage.removeItem('removed');

  expect(storage.listKeys()).toEqual(['kept']);
});

it('excludes its directory from backups', () => {
  createNativeStorage();

  expect(mkdir).toHaveBeenLastCalledWith('/documents/storage', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
