import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {LoadErrorNotice} from '@/components/place/LoadErrorNotice';
import {PlaceActionBar} from '@/components/place/PlaceActionBar';
import {PlaceSkeleton} from '@/components/place/PlaceSkeleton';
import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {SavePlaceButton} from '@/components/SavePlaceButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {VisitSummary} from '@/components/visit/VisitSummary';
import {usePlaceActions} from '@/hooks/usePlaceActions';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {CorrectionsSection} from './sections/CorrectionsSection';
import {FitSection} from './sections/FitSection';
import {InformationSection} from './sections/InformationSection';
import {LocationSection} from './sections/LocationSection';
import {MeasurementsSection} from './sections/MeasurementsSection';
import {OpeningHoursSection} from './sections/OpeningHoursSection';
import {PhotosSection} from './sections/PhotosSection';
import {TitleSection} from './sections/TitleSection';

export function PlaceDetailScreen({route}: ScreenProps<'PlaceDetail'>) {
  const {t} = useTranslation('place');
  const {sharePlace} = usePlaceActions();
  const query = usePlaceQuery(route.params.placeId);
  const {detail, summary, error, refetch} = query;
  const place = detail ?? summary;
  if (!place || query.isNotFound) {
    return <PlaceUnavailable query={query} />;
  }

  const openingHours = detail?.status === 'closed' ? null : place.openingHours;
  const headerButtons = (
    <>
      <SavePlaceButton place={place} variant="plain" />
      <IconButton
        icon={Share2}
        label={t('action.share')}
        onPress={() => sharePlace(place)}
      />
    </>
  );
  return (
    <ScreenLayout
      header={<ScreenHeader trailing={headerButtons} />}
      actions={<PlaceActionBar place={place} />}
      contentClassName="gap-4">
      <TitleSection place={place} detail={detail} openingHours={openingHours} />
      {error && (
        <LoadErrorNotice
          error={error}
          fetchedAt={query.fetchedAt}
          onRetry={refetch}
        />
      )}
      <FitSection place={place} detail={detail} />
      {detail?.status !== 'closed' && <VisitSummary place={place} />}
      <PhotosSection place={place} detail={detail} />
      <MeasurementsSection place={place} />
      {openingHours ? (
        <OpeningHoursSection openingHours={openingHours} />
      ) : null}
      {!detail && !error ? (
        <PlaceSkeleton hasSummary />
      ) : (
        <LocationSection place={place} detail={detail} />
      )}
      {detail && <InformationSection place={detail} />}
      <CorrectionsSection place={place} />
    </ScreenLayout>
  );
}
