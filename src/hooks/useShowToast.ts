import {useSetAtom} from 'jotai';

import {showToastAtom, type Toast} from '@/atoms/toast';

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}
