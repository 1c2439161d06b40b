import {atom} from 'jotai';
import {atomWithObservable} from 'jotai/utils';

import type {Connectivity} from '@/services/types';

import {servicesAtom} from './services';

export const connectivityAtom = atomWithObservable<Connectivity>(
  get => ({
    subscribe(observer: {next: (connectivity: Connectivity) => void}) {
      const {network} = get(servicesAtom);
      observer.next(network.getConnectivity());
      return {unsubscribe: network.addListener(observer.next)};
    },
  }),
  {initialValue: 'unknown'},
);

export const isOfflineAtom = atom(get => get(connectivityAtom) === 'offline');
