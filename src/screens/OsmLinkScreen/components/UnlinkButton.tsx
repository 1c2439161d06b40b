import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteOsmLink, type OsmLinkRead} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {osmLinkAtom, refetchOsmLinkAtom} from '@/atoms/osmLink';
import {osmLinkAttemptAtom} from '@/atoms/osmRedirect';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Notice} from '@/components/Notice';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useShowToast} from '@/hooks/useShowToast';
import {describeRequestError} from '@/i18n/describeRequestError';

export function UnlinkButton({link}: {link: OsmLinkRead}) {
  const {t} = useTranslation('osm');
  const client = useAuthenticatedClient();
  const showToast = useShowToast();
  const setLink = useSetAtom(osmLinkAtom);
  const setAttempt = useSetAtom(osmLinkAttemptAtom);
  const refetchLink = useSetAtom(refetchOsmLinkAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: () => deleteOsmLink({client}),
    onSuccess() {
      setAttempt({status: 'idle'});
      setLink({...link, state: 'not_linked', displayName: null});
      showToast({kind: 'success', title: t('unlink.done')});
    },
    onSettled() {
      refetchLink();
    },
  });

  function openSheet() {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="neutral"
        label={t('unlink.action')}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        title={t('unlink.title')}
        message={t('unlink.message')}
        confirmLabel={t('unlink.confirm')}
        onConfirm={() => mutate()}
        onClose={() => setIsConfirming(false)}>
        {error && (
          <Notice tone="danger" message={describeRequestError(error, t)} />
        )}
      </ConfirmationSheet>
    </>
  );
}
