import {atom, createStore} from 'jotai';

import type {Services} from '@/services/types';

export type AppStore = ReturnType<typeof createStore>;

const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom(get => {
  const services = get(providedServicesAtom);
  if (services === null) {
    throw new Error('servicesAtom needs a store from createAppStore');
  }
  return services;
});

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(providedServicesAtom, services);
  return store;
}
