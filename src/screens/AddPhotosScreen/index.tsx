import {useState} from 'react';

import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import type {DraftPhoto} from '@/domain/photos';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {SelectionStep} from './sections/SelectionStep';
import {UploadStep} from './sections/UploadStep';

export function AddPhotosScreen({route}: ScreenProps<'AddPhotos'>) {
  const query = usePlaceQuery(route.params.placeId);
  const [queuedPhotos, setQueuedPhotos] = useState<DraftPhoto[] | null>(null);
  const place = query.detail ?? query.summary;

  if (queuedPhotos) {
    return <UploadStep photos={queuedPhotos} />;
  }
  return place ? (
    <SelectionStep place={place} onQueued={setQueuedPhotos} />
  ) : (
    <PlaceUnavailable query={query} />
  );
}
