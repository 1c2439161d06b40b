import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {enqueueActionAtom} from '@/atoms/actionQueue';
import type {ActionInput} from '@/offline/queue/pendingAction';

import {useShowSavedToast} from './useShowSavedToast';
import {useShowToast} from './useShowToast';

/** Returns a function that queues input, shows the outcome in a toast and returns whether it was stored. */
export function useSaveAction(): (
  input: ActionInput,
  savedTitle: string,
) => boolean {
  const {t} = useTranslation('errors');
  const enqueueAction = useSetAtom(enqueueActionAtom);
  const showToast = useShowToast();
  const showSavedToast = useShowSavedToast();

  return (input, savedTitle) => {
    try {
      enqueueAction(input);
    } catch {
      showToast({kind: 'error', title: t('saveFailed')});
      return false;
    }
    showSavedToast(savedTitle);
    return true;
  };
}
