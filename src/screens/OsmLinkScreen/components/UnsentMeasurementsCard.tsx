import {useMutation} from '@tanstack/react-query';
import clsx from 'clsx';
import {useAtomValue, useSetAtom} from 'jotai';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type OsmLinkRead, pushUnsentMeasurements} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {osmLinkAtom, refetchOsmLinkAtom} from '@/atoms/osmLink';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {OsmPushSheet} from '@/components/osm/OsmPushSheet';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useShowToast} from '@/hooks/useShowToast';
import {useIsLargeText} from '@/theme/useIsLargeText';

export function UnsentMeasurementsCard({link}: {link: OsmLinkRead}) {
  const {t} = useTranslation('osm');
  const client = useAuthenticatedClient();
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const isOffline = useAtomValue(isOfflineAtom);
  const setLink = useSetAtom(osmLinkAtom);
  const refetchLink = useSetAtom(refetchOsmLinkAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const push = useMutation({
    mutationFn: () => pushUnsentMeasurements({client}),
    onSuccess({data}) {
      setLink({...link, unsentMeasurementCount: 0});
      showToast({
        kind: 'success',
        title: t('push.queued', {count: data.queuedCount}),
        message: t('push.queuedHint'),
      });
    },
    onSettled() {
      refetchLink();
    },
  });

  function openSheet() {
    push.reset();
    setIsConfirming(true);
  }

  return (
    <Card tone="outlined" padding="rows" className="pb-3.5 pt-1">
      <ListRow
        icon={Ruler}
        title={t('unsent.title', {count: link.unsentMeasurementCount})}
        subtitle={t('unsent.message')}
      />
      <View className={clsx(isLargeText && '-mx-2')}>
        <Button
          size="small"
          label={t('push.action')}
          isDisabled={isOffline}
          onPress={openSheet}
        />
      </View>
      {isConfirming && (
        <OsmPushSheet
          measurementCount={link.unsentMeasurementCount}
          isLoading={push.isPending}
          error={push.error}
          onConfirm={() => push.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
