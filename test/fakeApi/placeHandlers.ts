import type {
  GetPlaceData,
  GetPlaceResponse,
  ListPlacesData,
  ListPlacesResponse,
  PlaceDetail,
} from '@/api/generated';
import {calculateDistanceM} from '@/domain/geometry';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';

const COVERAGE_RADIUS_M = 5000;

export function getVisiblePlace(
  database: FakeDatabase,
  placeId: string,
): PlaceDetail {
  const place = database.places.find(({id}) => id === placeId);
  if (!place || place.status === 'hidden') {
    throw new FakeApiError(404, 'place_not_found');
  }
  return place;
}

export function createPlaceHandlers(database: FakeDatabase): Handler[] {
  return [
    defineHandler<ListPlacesData, ListPlacesResponse>(
      'GET',
      '/places',
      ({query}) => {
        const [minLng = 0, minLat = 0, maxLng = 0, maxLat = 0] = String(
          query.get('bbox'),
        )
          .split(',')
          .map(Number);
        const center = {lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2};
        const categoryIds = query.getAll('categoryId').map(Number);
        const places = database.places.filter(
          ({status}) => status === 'active',
        );
        return {
          items: places
            .filter(
              ({lat, lng}) =>
                lat >= minLat &&
                lat <= maxLat &&
                lng >= minLng &&
                lng <= maxLng,
            )
            .filter(
              ({categoryId}) =>
                categoryIds.length === 0 || categoryIds.includes(categoryId),
            ),
          isTruncated: false,
          isCovered: places.some(
            place => calculateDistanceM(place, center) <= COVERAGE_RADIUS_M,
          ),
        };
      },
    ),
    defineHandler<GetPlaceData, GetPlaceResponse>(
      'GET',
      '/places/{id}',
      ({path}) => getVisiblePlace(database, path.id),
    ),
  ];
}
