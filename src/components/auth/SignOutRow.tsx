import {useAtomValue, useSetAtom} from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {endSessionAtom} from '@/atoms/session';
import {useShowToast} from '@/hooks/useShowToast';

import {ConfirmationSheet} from '../ConfirmationSheet';
import {ListRow} from '../ListRow';

/** Asks for confirmation when the queue is not empty. */
export function SignOutRow() {
  const {t} = useTranslation('account');
  const unsentCount = useAtomValue(queuedActionsAtom).length;
  const endSession = useSetAtom(endSessionAtom);
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut() {
    await endSession();
    showToast({kind: 'info', title: t('signOut.done')});
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.title')}
        trailing={null}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('signOut.confirmTitle')}
        message={
          unsentCount > 0
            ? t('signOut.confirmMessage', {count: unsentCount})
            : t('signOut.allSent')
        }
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
