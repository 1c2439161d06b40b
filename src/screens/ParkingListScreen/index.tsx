import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {BayList} from './components/BayList';

export function ParkingListScreen({route}: ScreenProps<'ParkingList'>) {
  const query = usePlaceQuery(route.params.placeId);
  const place = query.detail ?? query.summary;
  return place && !query.isNotFound ? (
    <BayList destination={place} />
  ) : (
    <PlaceUnavailable query={query} />
  );
}
