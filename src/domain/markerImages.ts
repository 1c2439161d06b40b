import {type CategoryKey, getCategory} from './categories';
import {isListedAsAccessible, type RatedPlace} from './placeFilter';

// Android resource names allow only lower case, digits and underscores.
export const MARKER_VARIANTS = [
  'accessible',
  'not_accessible',
  'unknown',
  'listed',
  'warning',
] as const;

/** A cluster shows the largest of these that does not exceed its place count. */
export const CLUSTER_COUNTS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500,
] as const;

export type MarkerVariant = (typeof MARKER_VARIANTS)[number];
type ClusterCount = (typeof CLUSTER_COUNTS)[number];

/** The images that `npm run generate:markers` writes to src/assets/markers. */
export type MarkerImageName =
  | `${CategoryKey}_${MarkerVariant}${'' | '_selected'}`
  | `cluster_${ClusterCount}${'' | '_accessible'}`
  | 'pin'
  | 'route_point';

function getMarkerVariant(ratedPlace: RatedPlace): MarkerVariant {
  const {place, fitStatus} = ratedPlace;
  if (fitStatus !== 'unknown') {
    return fitStatus === 'accessible' ? 'accessible' : 'not_accessible';
  }
  if (isListedAsAccessible(ratedPlace)) {
    return 'listed';
  }
  const isObstacle = getCategory(place.categoryId).key === 'obstacle';
  return isObstacle || place.osmWheelchairTag !== null ? 'warning' : 'unknown';
}

export function getPlaceImageName(
  ratedPlace: RatedPlace,
  {isSelected = false} = {},
): MarkerImageName {
  const {key} = getCategory(ratedPlace.place.categoryId);
  return `${key}_${getMarkerVariant(ratedPlace)}${isSelected ? '_selected' : ''}`;
}

export function getClusterImageName(
  ratedPlaces: readonly RatedPlace[],
): MarkerImageName {
  const roundedCount = CLUSTER_COUNTS.reduce((largestCount, count) =>
    count <= ratedPlaces.length ? count : largestCount,
  );
  const hasAccessiblePlace = ratedPlaces.some(
    ({fitStatus}) => fitStatus === 'accessible',
  );
  return `cluster_${roundedCount}${hasAccessiblePlace ? '_accessible' : ''}`;
}
