import {useAtomValue} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileAtom} from '@/atoms/profile';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {FitBadge} from '@/components/place/FitBadge';
import {PlaceFacts} from '@/components/place/PlaceFacts';
import {TagList} from '@/components/visit/TagList';
import {calculateToiletFit} from '@/domain/fit';
import type {RankedToilet} from '@/domain/toiletRanking';
import {useOpeningStatus} from '@/hooks/useOpeningStatus';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {usePlaceActions} from '@/hooks/usePlaceActions';
import {useUnnamedPlaceAddress} from '@/hooks/useUnnamedPlaceAddress';
import {formatFitReason} from '@/i18n/fitText';
import {formatDistance} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';
import {formatPlaceSubtitle} from '@/i18n/placeText';
import {
  formatPlaceWarnings,
  formatToiletFeatures,
  formatToiletName,
} from '@/i18n/visitText';

export function ToiletRow({
  toilet: {place, distanceM, kind},
}: {
  toilet: RankedToilet;
}) {
  const {t, i18n} = useTranslation(['visit', 'place']);
  const profile = useAtomValue(profileAtom);
  const openPlaceDetail = useOpenPlaceDetail();
  const {openDirections} = usePlaceActions();
  const openingStatus = useOpeningStatus(place.openingHours);
  const address = useUnnamedPlaceAddress(place);

  const name = formatToiletName(place, i18n);
  const fitTitle = t(`toilets.kind.${kind}`);
  const {reason} = calculateToiletFit(place.currentMeasurement, profile);
  const fitReason = formatFitReason(reason, place, profile, i18n);
  const facts = [
    formatDistance(distanceM, t),
    formatPlaceSubtitle(place, i18n),
    openingStatus ? null : t('toilets.hoursUnknown'),
  ];
  const tags = [
    ...formatPlaceWarnings(place, i18n),
    ...formatToiletFeatures(place, profile, i18n),
  ];

  return (
    <View className="flex-row items-center gap-3 border-b border-divider">
      <AppPressable
        role="button"
        label={joinLabels(
          fitTitle,
          name,
          address,
          fitReason,
          ...facts,
          openingStatus?.text,
          ...tags,
        )}
        onPress={() => openPlaceDetail(place)}
        className="flex-1 gap-0.5 py-3.5">
        <FitBadge
          status={kind === 'fits' ? 'accessible' : 'unknown'}
          label={fitTitle}
        />
        <AppText size="heading" weight="bold" className="mt-1">
          {name}
        </AppText>
        {address ? (
          <AppText size="secondary" weight="semibold">
            {address}
          </AppText>
        ) : null}
        <AppText size="secondary">{fitReason}</AppText>
        <PlaceFacts facts={facts} openingHours={place.openingHours} />
        <TagList labels={tags} />
      </AppPressable>
      <IconButton
        variant="tile"
        color="primary"
        icon={Navigation}
        label={joinLabels(t('place:action.directions'), name, address)}
        onPress={() => openDirections(place)}
      />
    </View>
  );
}
