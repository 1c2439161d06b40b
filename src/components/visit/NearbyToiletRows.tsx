import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {type RankedToilet, selectVisitToilets} from '@/domain/toiletRanking';
import {useNearbyToilets} from '@/hooks/useNearbyToilets';
import {useOpeningStatus} from '@/hooks/useOpeningStatus';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';
import {formatPlaceSubtitle, joinParts} from '@/i18n/placeText';
import {
  formatDistanceAway,
  formatPlaceWarnings,
  formatToiletFeatures,
  formatToiletName,
} from '@/i18n/visitText';

import {usePushPlaceDetail} from './usePushPlaceDetail';
import {VisitRow} from './VisitRow';

type RowProps = {toilet: RankedToilet; isLast: boolean};

function NearbyToiletRow({toilet: {place, distanceM, kind}, isLast}: RowProps) {
  const {t, i18n} = useTranslation('visit');
  const profile = useAtomValue(profileAtom);
  const pushPlaceDetail = usePushPlaceDetail();
  const openMeasure = useOpenMeasure();
  const openingStatus = useOpeningStatus(place.openingHours);
  return (
    <VisitRow
      icon={MapPin}
      isLast={isLast}
      title={t(kind === 'listed' ? 'toilets.nearby' : 'toilets.nearestFitting')}
      status={kind === 'fits' ? 'accessible' : 'unknown'}
      lines={[
        joinParts([
          formatToiletName(place, i18n),
          formatPlaceSubtitle(place, i18n),
          formatDistanceAway(distanceM, i18n),
        ]),
        joinParts([
          kind === 'fits' ? null : t(`toilets.kind.${kind}`),
          openingStatus?.text ?? t('toilets.hoursUnknown'),
          ...formatToiletFeatures(place, profile, i18n),
        ]),
        ...formatPlaceWarnings(place, i18n),
      ]}
      onPress={() => pushPlaceDetail(place)}
      onMeasure={() => openMeasure(place)}
    />
  );
}

/** The alternatives for a place that has no toilet that fits. */
export function NearbyToiletRows({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('visit');
  const navigation = useNavigation();
  const {
    items: toilets,
    isLoading,
    error,
  } = useNearbyToilets(place, place.id, selectVisitToilets);

  if (isLoading || toilets.length === 0) {
    return (
      <VisitRow
        isLast
        icon={MapPin}
        title={t('toilets.nearby')}
        status={isLoading ? 'loading' : 'unknown'}
        lines={[t(error ? 'unchecked' : 'toilets.noneOpen')]}
        onPress={() => navigation.navigate('ToiletList', {placeId: place.id})}
      />
    );
  }
  return toilets.map(toilet => (
    <NearbyToiletRow
      key={toilet.place.id}
      toilet={toilet}
      isLast={toilet === toilets.at(-1)}
    />
  ));
}
