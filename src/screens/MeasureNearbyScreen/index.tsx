import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {MeasureCandidateRow} from '@/components/visit/MeasureCandidateRow';
import {NearbyListLayout} from '@/components/visit/NearbyListLayout';
import {useMeasureCandidates} from '@/hooks/useMeasureCandidates';
import {useNearbyOrigin} from '@/hooks/useNearbyOrigin';
import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';
import {FALLBACK_RADIUS_M} from '@/hooks/useRankedPlaces';
import {formatDistance} from '@/i18n/format';

export function MeasureNearbyScreen() {
  const {t} = useTranslation('visit');
  const origin = useNearbyOrigin();
  const list = useMeasureCandidates(origin.center);
  const addPlace = useOpenAddPlace(origin.center);
  const openMeasure = useOpenMeasure();
  return (
    <NearbyListLayout
      title={t('measureNearby.title')}
      origin={origin}
      list={list}
      countText={t(`measureNearby.count.${origin.kind}`, {
        count: list.items.length,
      })}
      orderText={t('measureNearby.order')}
      renderRow={candidate => (
        <MeasureCandidateRow
          hasDivider
          candidate={candidate}
          onPress={() => openMeasure(candidate.place)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Ruler}
          title={t('measureNearby.emptyTitle')}
          message={t('measureNearby.emptyMessage', {
            distance: formatDistance(FALLBACK_RADIUS_M, t),
          })}
          action={{label: t('measureNearby.add'), onPress: addPlace}}
        />
      }
    />
  );
}
