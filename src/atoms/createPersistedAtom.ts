import {atom, type WritableAtom} from 'jotai';

import {
  readStoredValue,
  type StoredValueFormat,
  writeStoredValue,
} from '@/services/storedValue';

import {servicesAtom} from './services';

/** Returns an atom that reads storage synchronously, so the first frame has the saved value. */
export function createPersistedAtom<Value>(
  format: StoredValueFormat<Value>,
  defaultValue: NoInfer<Value>,
): WritableAtom<Value, [Value], void> {
  const writtenAtom = atom<{value: Value} | null>(null);
  return atom(
    get => {
      const written = get(writtenAtom);
      return written
        ? written.value
        : (readStoredValue(get(servicesAtom).storage, format) ?? defaultValue);
    },
    (get, set, value: Value) => {
      writeStoredValue(get(servicesAtom).storage, format, value);
      set(writtenAtom, {value});
    },
  );
}
