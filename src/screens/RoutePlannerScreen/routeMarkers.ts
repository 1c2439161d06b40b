import type {RouteWarning} from '@/api/generated';
import type {LatLng} from '@/domain/geometry';
import {formatWarning} from '@/i18n/routeText';
import type {Translate} from '@/i18n/translate';
import type {MapMarker} from '@/services/mapView';

export const MARKER_Z_INDICES = {endpoint: 1, warning: 2, selected: 3};

export function createWarningMarker(
  warning: RouteWarning,
  t: Translate,
): MapMarker {
  const {kind, placeId, startIndex, lat, lng, isBlocking} = warning;
  return {
    id: `${kind}-${placeId ?? startIndex}`,
    position: {lat, lng},
    imageName: isBlocking ? 'obstacle_not_accessible' : 'obstacle_warning',
    label: formatWarning(warning, t),
    zIndex: MARKER_Z_INDICES.warning,
  };
}

export function createPointMarker(
  id: string,
  {lat, lng, label}: LatLng & {label: string},
  imageName: MapMarker['imageName'] = 'route_point',
): MapMarker {
  return {
    id,
    position: {lat, lng},
    imageName,
    label,
    zIndex: MARKER_Z_INDICES.endpoint,
  };
}
