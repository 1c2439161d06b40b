import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {Route} from '@/api/generated';
import type {PlannerEndpoint} from '@/atoms/lastRoute';
import {profileAtom} from '@/atoms/profile';
import {getPlaceImageName, type MarkerImageName} from '@/domain/markerImages';
import {ratePlace} from '@/domain/placeFilter';
import {useNearbyPlaces} from '@/hooks/useNearbyPlaces';
import type {MapMarker} from '@/services/mapView';

import {
  createPointMarker,
  createWarningMarker,
  MARKER_Z_INDICES,
} from './routeMarkers';
import {getResolvedEndpoint, type RoutePlan} from './useRoutePlan';

const PLACE_LOOKUP_RADIUS_M = 1;

/** A place keeps its own marker, so the map also shows whether the user fits through its door. */
function useDestinationImageName(
  destination: PlannerEndpoint | null,
): MarkerImageName {
  const profile = useAtomValue(profileAtom);
  const {nearbyPlaces} = useNearbyPlaces(
    destination?.placeId ? destination : null,
    PLACE_LOOKUP_RADIUS_M,
  );
  const match = nearbyPlaces.find(
    ({place}) => place.id === destination?.placeId,
  );
  return match ? getPlaceImageName(ratePlace(match.place, profile)) : 'pin';
}

/** Returns the markers of the endpoints, the blocking warnings and the selection. */
export function useRouteMarkers(
  plan: RoutePlan,
  route: Route | null,
  selectedMarker: MapMarker | null,
): MapMarker[] {
  const {t} = useTranslation('route');
  const origin = getResolvedEndpoint(plan.origin);
  const destination = getResolvedEndpoint(plan.destination);
  const destinationImageName = useDestinationImageName(destination);
  const warningMarkers = (route?.warnings ?? [])
    .filter(({isBlocking}) => isBlocking)
    .map(warning => createWarningMarker(warning, t));
  const markers = [
    origin && createPointMarker('origin', origin),
    destination &&
      createPointMarker('destination', destination, destinationImageName),
    ...warningMarkers,
  ].filter(marker => marker !== null);

  return selectedMarker
    ? [
        ...markers.filter(({id}) => id !== selectedMarker.id),
        {...selectedMarker, zIndex: MARKER_Z_INDICES.selected},
      ]
    : markers;
}
