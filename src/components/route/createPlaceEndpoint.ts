import type {i18n as I18n} from 'i18next';

import type {PlaceSummary} from '@/api/generated';
import {formatPlaceName} from '@/i18n/placeText';
import type {RouteEndpoint} from '@/navigation/routeParams';

export function createPlaceEndpoint(
  place: PlaceSummary,
  i18n: I18n,
): RouteEndpoint {
  return {
    lat: place.lat,
    lng: place.lng,
    label: formatPlaceName(place, i18n),
    placeId: place.id,
  };
}
