import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {actionQueueAtom, uploadProgressAtom} from '@/atoms/actionQueue';
import {i18nAtom} from '@/atoms/i18n';
import {placeContextAtom} from '@/atoms/placeContext';
import {queryClientAtom} from '@/atoms/queryClient';
import {sentActionsAtom} from '@/atoms/sentActions';
import {servicesAtom} from '@/atoms/services';
import {
  ACCOUNT_QUERY_KEY,
  accountIdAtom,
  authenticatedClientAtom,
} from '@/atoms/session';
import {showToastAtom} from '@/atoms/toast';
import {
  createPlaceIdBatcher,
  refreshPlaces,
  storeSentAction,
} from '@/offline/placeRefresh';
import {startQueueSender} from '@/offline/queue/startQueueSender';

/** Sends the signed-in account's queue for as long as the caller is mounted. */
export function useQueueSender(): void {
  const navigation = useNavigation();
  const store = useStore();
  const accountId = useAtomValue(accountIdAtom);
  const queue = useAtomValue(actionQueueAtom);
  const client = useAtomValue(authenticatedClientAtom);

  useEffect(() => {
    if (accountId === null || queue === null) {
      return;
    }
    const {files, network} = store.get(servicesAtom);
    const placeContext = store.get(placeContextAtom);
    const batcher = createPlaceIdBatcher(placeIds => {
      refreshPlaces(placeContext, placeIds);
      store
        .get(queryClientAtom)
        .invalidateQueries({queryKey: [ACCOUNT_QUERY_KEY]});
    });
    const stopSender = startQueueSender({
      queue,
      client,
      files,
      network,
      onUploadProgress: (photoId, fraction) =>
        store.set(uploadProgressAtom, {photoId, fraction}),
      onActionSent: action => {
        storeSentAction(placeContext.placeStore, action);
        store.set(sentActionsAtom, action);
        batcher.addPlaceId(action.place.id);
      },
      onActionFailed: () => {
        const {t} = store.get(i18nAtom);
        store.set(showToastAtom, {
          kind: 'error',
          title: t('queue:notSent.title'),
          message: t('queue:notSent.message'),
          action: {
            label: t('queue:notSent.action'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Contribute'}, {pop: true}),
          },
        });
      },
    });
    return () => {
      stopSender();
      batcher.cancelBatch();
    };
  }, [accountId, client, navigation, queue, store]);
}
