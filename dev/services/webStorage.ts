import type {KeyValueStorage} from '@/services/types';

export const webStorage: KeyValueStorage = {
  getItem: key => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: key => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};
