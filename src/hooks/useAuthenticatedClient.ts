import {useAtomValue} from 'jotai';

import type {ApiClient} from '@/api/apiClient';
import {authenticatedClientAtom} from '@/atoms/session';

export function useAuthenticatedClient(): ApiClient {
  return useAtomValue(authenticatedClientAtom);
}
