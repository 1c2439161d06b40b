import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {usePlaceActions} from '@/hooks/usePlaceActions';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {LoadErrorNotice} from './components/LoadErrorNotice';
import {PlaceActionBar} from './components/PlaceActionBar';
import {PlaceDetailSkeleton} from './components/PlaceDetailSkeleton';
import {FitSection} from './sections/FitSection';
import {InformationSection} from './sections/InformationSection';
import {LocationSection} from './sections/LocationSection';
import {MeasurementsSection} from './sections/MeasurementsSection';
import {OpeningHoursSection} from './sections/OpeningHoursSection';
import {TitleSection} from './sections/TitleSection';

export function PlaceDetailScreen({
  route,
  navigation,
}: ScreenProps<'PlaceDetail'>) {
  const {t} = useTranslation('place');
  const {sharePlace} = usePlaceActions();
  const {detail, summary, error, isNotFound, refetch} = usePlaceQuery(
    route.params.placeId,
  );
  const place = detail ?? summary;

  if (isNotFound) {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        <EmptyState
          icon={MapPinOff}
          title={t('notFound.title')}
          message={t('notFound.body')}
          action={{
            label: t('action.backToMap'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
          }}
        />
      </ScreenLayout>
    );
  }
  if (!place) {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <PlaceDetailSkeleton hasSummary={false} />
        )}
      </ScreenLayout>
    );
  }

  const openingHours = detail?.status === 'closed' ? null : place.openingHours;
  const shareButton = (
    <IconButton
      icon={Share2}
      label={t('action.share')}
      onPress={() => sharePlace(place)}
    />
  );
  return (
    <ScreenLayout
      header={<ScreenHeader trailing={shareButton} />}
      actions={<PlaceActionBar place={place} />}
      contentClassName="gap-4">
      <TitleSection place={place} detail={detail} openingHours={openingHours} />
      {error && <LoadErrorNotice error={error} onRetry={refetch} />}
      <FitSection place={place} detail={detail} />
      <MeasurementsSection place={place} />
      {openingHours ? (
        <OpeningHoursSection openingHours={openingHours} />
      ) : null}
      {!detail && !error ? (
        <PlaceDetailSkeleton hasSummary />
      ) : (
        <LocationSection place={place} detail={detail} />
      )}
      {detail && <InformationSection place={detail} />}
    </ScreenLayout>
  );
}
