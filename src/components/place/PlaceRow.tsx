import {useAtomValue} from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {calculatePlaceFit} from '@/domain/fit';
import {useOpeningStatus} from '@/hooks/useOpeningStatus';
import {formatFitReason, formatFitTitle} from '@/i18n/fitText';
import {formatDistance} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';
import {
  formatPlaceName,
  formatPlaceSubtitle,
  joinParts,
} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {FitBadge} from './FitBadge';
import {PlaceThumbnail} from './PlaceThumbnail';
import {Tag} from './Tag';

type Props = {
  place: PlaceSummary;
  distanceM?: number | null;
  address?: string | null;
  onPress: (place: PlaceSummary) => void;
};

export const PlaceRow = memo(function PlaceRowContent({
  place,
  distanceM = null,
  address,
  onPress,
}: Props) {
  const {t, i18n} = useTranslation(['place', 'fit']);
  const profile = useAtomValue(profileAtom);
  const isLargeText = useIsLargeText();
  const openingStatus = useOpeningStatus(place.openingHours);

  const fit = calculatePlaceFit(place, profile);
  const isUnmeasured =
    fit.reason.kind === 'entranceUnmeasured' ||
    fit.reason.kind === 'bayUnmeasured';
  const name = formatPlaceName(place, i18n);
  const fitTitle = formatFitTitle(fit.reason, i18n);
  const disputedLabel = place.isDisputed ? t('disputed.title') : null;
  const reasonText =
    isUnmeasured && place.osmWheelchairTag
      ? t(`fit:osmWheelchairTagOnly.${place.osmWheelchairTag}`)
      : formatFitReason(fit.reason, place, profile, i18n);
  const facts = [
    formatPlaceSubtitle(place, i18n),
    address,
    distanceM === null ? null : formatDistance(distanceM, t),
    openingStatus?.text,
  ];

  return (
    <AppPressable
      role="button"
      label={joinLabels(name, fitTitle, disputedLabel, reasonText, ...facts)}
      onPress={() => onPress(place)}
      className="flex-row items-center gap-3 border-b border-divider py-3.5">
      <View className="flex-1 gap-0.5">
        {/* The name is first in reading order, as in the label, and drawn below the badges. */}
        <View className="flex-col-reverse gap-0.5">
          <AppText size="heading" weight="bold">
            {name}
          </AppText>
          <View className="mb-1 flex-row flex-wrap gap-1.5">
            <FitBadge {...fit} label={fitTitle} />
            {disputedLabel && (
              <Tag
                label={disputedLabel}
                leading={<Icon icon={Flag} size={14} />}
              />
            )}
          </View>
        </View>
        <AppText size="secondary">{reasonText}</AppText>
        {facts.some(Boolean) && (
          <AppText size="caption" color="textSecondary">
            {joinParts(facts)}
          </AppText>
        )}
      </View>
      {!isLargeText && <PlaceThumbnail place={place} />}
    </AppPressable>
  );
});
