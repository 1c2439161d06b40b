import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {PlaceFacts} from '@/components/place/PlaceFacts';
import {
  formatFoodTypes,
  formatPlaceName,
  formatPlaceSubtitle,
  formatStreetAddress,
} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

/** A longer name, such as a bilingual one, would push the fit below the fold at title size. */
const MAX_TITLE_LENGTH = 40;

type Props = {
  place: PlaceSummary;
  detail: PlaceDetail | undefined;
  openingHours: string | null;
};

export function TitleSection({place, detail, openingHours}: Props) {
  const {i18n} = useTranslation();
  const isLargeText = useIsLargeText();
  const name = formatPlaceName(place, i18n);
  const facts = [
    formatPlaceSubtitle(place, i18n),
    detail && formatFoodTypes(detail.foodType, i18n)[0],
  ];
  const address = detail && formatStreetAddress(detail, i18n);
  return (
    <View className="gap-0.5">
      <AppText
        role="heading"
        size={
          isLargeText || name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'
        }
        weight="bold">
        {name}
      </AppText>
      <PlaceFacts facts={facts} openingHours={openingHours} />
      {address ? (
        <AppText size="secondary" color="textSecondary">
          {address}
        </AppText>
      ) : null}
    </View>
  );
}
