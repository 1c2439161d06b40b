import {atom, createStore} from 'jotai';

import type {Services} from '@/services/types';

export type AppStore = ReturnType<typeof createStore>;

const providedContextAtom = atom<{services: Services; store: AppStore} | null>(
  null,
);

const contextAtom = atom(get => {
  const context = get(providedContextAtom);
  if (context === null) {
    throw new Error('servicesAtom needs a store from createAppStore');
  }
  return context;
});

export const servicesAtom = atom(get => get(contextAtom).services);

/** For a derived object whose callbacks read or write atoms later. */
export const storeAtom = atom(get => get(contextAtom).store);

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(providedContextAtom, {services, store});
  return store;
}
