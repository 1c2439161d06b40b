import {useAtomValue} from 'jotai';

import type {ApiClient} from '@/api/apiClient';
import {apiClientAtom} from '@/atoms/apiClient';

export function useApiClient(): ApiClient {
  return useAtomValue(apiClientAtom);
}
