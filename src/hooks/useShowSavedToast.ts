import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';

import {useShowToast} from './useShowToast';

/** Returns a function that confirms a queued action, and says so when it cannot be sent yet. */
export function useShowSavedToast(): (title: string) => void {
  const {t} = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  const showToast = useShowToast();
  return title =>
    showToast(
      isOffline
        ? {kind: 'pending', title, message: t('sentWhenOnline')}
        : {kind: 'success', title},
    );
}
