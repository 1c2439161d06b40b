import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteAccount} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {removeDeletedAccountAtom} from '@/atoms/session';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FieldError} from '@/components/FieldError';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {describeAuthError} from '@/i18n/describeAuthError';

export function DeleteAccountRow() {
  const {t} = useTranslation('account');
  const removeDeletedAccount = useSetAtom(removeDeletedAccountAtom);
  const client = useAuthenticatedClient();
  const unsentCount = useAtomValue(queuedActionsAtom).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount({client});
      await removeDeletedAccount();
    },
  });

  function closeSheet() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        color="notAccessible"
        title={t('deletion.title')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={closeSheet}>
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            message={t('deletion.unsent', {count: unsentCount})}
          />
        )}
        {deletion.isError && (
          <FieldError message={describeAuthError(deletion.error, t)} />
        )}
      </ConfirmationSheet>
    </>
  );
}
