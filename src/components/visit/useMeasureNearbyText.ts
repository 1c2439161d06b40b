import {useTranslation} from 'react-i18next';

import {useMeasureCandidates} from '@/hooks/useMeasureCandidates';
import {useNearbyOrigin} from '@/hooks/useNearbyOrigin';
import {formatDistance} from '@/i18n/format';

/** Summarises the Measure nearby list. Returns null while it is loading or empty. */
export function useMeasureNearbyText(): {
  title: string;
  message: string;
} | null {
  const {t} = useTranslation('visit');
  const {kind, center} = useNearbyOrigin();
  const {items, isLoading} = useMeasureCandidates(center);
  if (isLoading || items.length === 0) {
    return null;
  }
  const minDistanceM = Math.min(...items.map(({distanceM}) => distanceM));
  return {
    title: t(`measureNearby.count.${kind}`, {count: items.length}),
    message: t('measureNearby.nearest', {
      distance: formatDistance(minDistanceM, t),
    }),
  };
}
