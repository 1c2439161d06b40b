import type {KeyValueStorage} from '@/services/types';

export class FakeStorage implements KeyValueStorage {
  private readonly items = new Map<string, string>();

  getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  removeItem(key: string) {
    this.items.delete(key);
  }

  listKeys() {
    return [...this.items.keys()];
  }
}
