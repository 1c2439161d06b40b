import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {ToiletList} from './components/ToiletList';

function ToiletListAroundPlace({placeId}: {placeId: string}) {
  const query = usePlaceQuery(placeId);
  const place = query.detail ?? query.summary;
  return place ? (
    <ToiletList place={place} />
  ) : (
    <PlaceUnavailable query={query} />
  );
}

export function ToiletListScreen({route}: ScreenProps<'ToiletList'>) {
  const placeId = route.params?.placeId;
  return placeId ? <ToiletListAroundPlace placeId={placeId} /> : <ToiletList />;
}
