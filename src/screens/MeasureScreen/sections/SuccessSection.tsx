import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {OsmLinkPrompt} from '@/components/osm/OsmLinkPrompt';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatPlaceName} from '@/i18n/placeText';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {DeliveryStatus} from '../components/DeliveryStatus';
import {SuccessIllustration} from '../components/illustrations/SuccessIllustration';
import type {SavedMeasurement} from '../useSaveMeasurement';
import {NewFitSection} from './NewFitSection';
import {NextPlaceSection} from './NextPlaceSection';

type Props = {
  place: PlaceSummary;
  measurement: SavedMeasurement;
  isEdit: boolean;
  onEdit: () => void;
};

export function SuccessSection({place, measurement, isEdit, onEdit}: Props) {
  const {t, i18n} = useTranslation(['measure', 'common']);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  const title = t(isEdit ? 'success.editTitle' : 'success.title');
  useAnnouncement(title);

  return (
    <ScreenLayout
      contentClassName="justify-center gap-4 pt-2"
      actions={
        <ButtonRow>
          <Button variant="tint" label={t('action.edit')} onPress={onEdit} />
          <Button
            label={t('common:done')}
            onPress={navigation.goBack}
            className="min-w-36"
          />
        </ButtonRow>
      }>
      {!isCompactHeight && <SuccessIllustration />}
      <View className="gap-2">
        <AppText
          role="heading"
          size={isLargeText ? 'heading' : 'title'}
          weight="bold"
          className="text-center">
          {title}
        </AppText>
        <AppText color="textSecondary" className="text-center">
          {place.name
            ? t('success.thanks', {name: formatPlaceName(place, i18n)})
            : t('success.thanksUnnamed')}
        </AppText>
      </View>
      <NewFitSection place={place} measurement={measurement} />
      <DeliveryStatus measurementId={measurement.id} />
      {!isEdit && <OsmLinkPrompt />}
      {!isEdit && <NextPlaceSection measuredPlace={place} />}
    </ScreenLayout>
  );
}
