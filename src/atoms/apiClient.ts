import {atom} from 'jotai';

import {createApiClient} from '@/api/apiClient';

import {servicesAtom} from './services';

/** The client for public requests. It never sends a token. */
export const apiClientAtom = atom(get =>
  createApiClient(get(servicesAtom).api),
);
