import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '../types';

// Android's data_extraction_rules.xml names this directory.
const DIRECTORY_PATH = `${DocumentDirectoryPath}/storage`;

export function createNativeStorage(): KeyValueStorage {
  const mmkv = createMMKV({id: 'rolvia', path: DIRECTORY_PATH});
  // MMKV has created the directory. This keeps the profile in it out of iCloud backups.
  mkdir(DIRECTORY_PATH, {NSURLIsExcludedFromBackupKey: true});
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
