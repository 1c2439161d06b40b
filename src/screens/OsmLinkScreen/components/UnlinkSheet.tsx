import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {deleteOsmLink, type OsmLinkRead} from '@/api/generated';
import {osmLinkAtom, refetchOsmLinkAtom} from '@/atoms/osmLink';
import {osmLinkAttemptAtom} from '@/atoms/osmRedirect';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Notice} from '@/components/Notice';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useShowToast} from '@/hooks/useShowToast';
import {describeRequestError} from '@/i18n/describeRequestError';

type Props = {link: OsmLinkRead; onClose: () => void};

export function UnlinkSheet({link, onClose}: Props) {
  const {t} = useTranslation('osm');
  const client = useAuthenticatedClient();
  const showToast = useShowToast();
  const setLink = useSetAtom(osmLinkAtom);
  const setAttempt = useSetAtom(osmLinkAttemptAtom);
  const refetchLink = useSetAtom(refetchOsmLinkAtom);
  const {mutate, isPending, error} = useMutation({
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
  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      isLoading={isPending}
      title={t('unlink.title')}
      message={t('unlink.message')}
      confirmLabel={t('unlink.confirm')}
      onConfirm={() => mutate()}
      onClose={onClose}>
      {error && (
        <Notice tone="danger" message={describeRequestError(error, t)} />
      )}
    </ConfirmationSheet>
  );
}
