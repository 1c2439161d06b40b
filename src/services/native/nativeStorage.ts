import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '../types';

export function createNativeStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
