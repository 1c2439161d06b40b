import {useState} from 'react';

import {ErrorState} from '@/components/ErrorState';
import {PlaceNotFoundState} from '@/components/place/PlaceNotFoundState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {MeasureSkeleton} from './components/MeasureSkeleton';
import {FormSection} from './sections/FormSection';
import {SuccessSection} from './sections/SuccessSection';
import type {SavedMeasurement} from './useSaveMeasurement';

export function MeasureScreen({route, navigation}: ScreenProps<'Measure'>) {
  const {placeId, measurement, initialQuestion} = route.params;
  const {detail, summary, error, isNotFound, refetch} = usePlaceQuery(placeId);
  const [savedMeasurement, setSavedMeasurement] = useState<SavedMeasurement>();
  const place = detail ?? summary;
  const header = <ScreenHeader leading="close" />;

  if (isNotFound) {
    return (
      <ScreenLayout header={header}>
        <PlaceNotFoundState />
      </ScreenLayout>
    );
  }
  if (!place) {
    return (
      <ScreenLayout header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <MeasureSkeleton />
        )}
      </ScreenLayout>
    );
  }
  return savedMeasurement ? (
    <SuccessSection
      place={place}
      measurement={savedMeasurement}
      isEdit={measurement !== undefined}
      onEdit={() =>
        navigation.replace('Measure', {
          placeId,
          measurement: {...savedMeasurement, placeId},
        })
      }
    />
  ) : (
    <FormSection
      place={place}
      initialQuestion={initialQuestion}
      editedMeasurement={measurement}
      onSaved={setSavedMeasurement}
    />
  );
}
