import type {ZodType} from 'zod';

import type {KeyValueStorage} from './types';

/** A JSON value in KeyValueStorage, written as {"version", "value"}. */
export type StoredValueFormat<Value> = {
  key: string;
  version: number;
  schema: ZodType<Value>;
};

/** Returns undefined when the key is missing, corrupt or of another version. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  {key, version, schema}: StoredValueFormat<Value>,
): Value | undefined {
  const text = storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  try {
    const stored = JSON.parse(text);
    return stored.version === version ? schema.parse(stored.value) : undefined;
  } catch {
    return undefined;
  }
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  {key, version}: StoredValueFormat<Value>,
  value: Value,
): void {
  storage.setItem(key, JSON.stringify({version, value}));
}
