import {useMutation} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deletePasskey, type PasskeyRead} from '@/api/generated';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {FieldError} from '@/components/FieldError';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useShowToast} from '@/hooks/useShowToast';
import {describeAuthError} from '@/i18n/describeAuthError';
import {formatDateTime} from '@/i18n/format';

type Props = {passkey: PasskeyRead; onRemoved: () => Promise<unknown>};

export function PasskeyRow({passkey, onRemoved}: Props) {
  const {t} = useTranslation('account');
  const client = useAuthenticatedClient();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, createdAt, lastUsedAt} = passkey;
  const name =
    passkey.name ??
    t('passkeys.createdAt', {date: formatDateTime(createdAt, t)});
  const removal = useMutation({
    async mutationFn() {
      await deletePasskey({client, path: {id}});
      await onRemoved();
      showToast({kind: 'success', title: t('passkeys.removed')});
    },
  });

  function closeSheet() {
    setIsConfirming(false);
    removal.reset();
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={name}
        subtitle={
          lastUsedAt
            ? t('passkeys.lastUsedAt', {date: formatDateTime(lastUsedAt, t)})
            : t('passkeys.neverUsed')
        }
        trailing={
          <IconButton
            icon={Trash}
            variant="round"
            label={t('passkeys.removeLabel', {name})}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage')}
        confirmLabel={t('passkeys.remove')}
        isLoading={removal.isPending}
        onConfirm={removal.mutate}
        onClose={closeSheet}>
        {removal.isError && (
          <FieldError message={describeAuthError(removal.error, t)} />
        )}
      </ConfirmationSheet>
    </>
  );
}
