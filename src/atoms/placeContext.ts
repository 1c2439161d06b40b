import {atom} from 'jotai';

import {PlaceCache} from '@/offline/PlaceCache';
import type {PlaceContext} from '@/offline/placeQueries';
import {PlaceStore} from '@/offline/PlaceStore';

import {apiClientAtom} from './apiClient';
import {queryClientAtom} from './queryClient';
import {servicesAtom} from './services';

export const placeContextAtom = atom((get): PlaceContext => {
  const cache = new PlaceCache(get(servicesAtom).storage);
  return {
    client: get(apiClientAtom),
    placeStore: new PlaceStore(get(queryClientAtom), cache),
  };
});
