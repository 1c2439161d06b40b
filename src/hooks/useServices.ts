import {useAtomValue} from 'jotai';

import {servicesAtom} from '@/atoms/services';
import type {Services} from '@/services/types';

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
