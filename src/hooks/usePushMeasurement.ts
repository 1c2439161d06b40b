import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {pushMeasurement} from '@/api/generated';
import {ACCOUNT_QUERY_KEY} from '@/atoms/session';

import {useAuthenticatedClient} from './useAuthenticatedClient';
import {useShowToast} from './useShowToast';

/** Sends or retries one measurement by id. It stays pending until the lists show the result. */
export function usePushMeasurement() {
  const {t} = useTranslation('osm');
  const showToast = useShowToast();
  const client = useAuthenticatedClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => pushMeasurement({client, path: {id}}),
    onSuccess({data}) {
      if (data.osmSyncState === 'pending') {
        showToast({kind: 'success', title: t('push.queued', {count: 1})});
      }
    },
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: [ACCOUNT_QUERY_KEY]}),
  });
}
