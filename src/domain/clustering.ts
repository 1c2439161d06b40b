import {
  floorZoom,
  MAX_ZOOM,
  projectPoint,
  type WorldPoint,
  ZOOM_LEVELS,
} from './camera';
import {type BoundingBox, containsPoint, expandBbox} from './geometry';
import {isListedAsAccessible, type RatedPlace} from './placeFilter';
import {getCellKey, SpatialGrid} from './SpatialGrid';

export const MAX_MARKER_COUNT = 150;

/** The distance between marker centres at which their images cannot overlap. */
export const MIN_SPACING_PT = 52;
const MAX_SPACING_PT = 120;
const LISTED_SPACING_PT = 90;

/** A place further outside a bbox than this hardly ever affects a cluster inside it. */
const INFLUENCE_MARGIN_RATIO = 1;

const DENSITY_CELL_SIZE_PT = 240;
/** With more places in a density cell, the spacing grows to keep about this many markers. */
const MARKERS_PER_CELL = {zoomedOut: 6, street: 12};

/** The places of one marker, which is drawn at the first of them. */
export type Cluster = [RatedPlace, ...RatedPlace[]];

/** A place with a higher priority is clustered later and drawn on top. */
export const PRIORITIES = {
  unmeasured: 0,
  listedAsAccessible: 1,
  partlyMeasured: 2,
  notAccessible: 3,
  accessible: 4,
};

type PlacePoint = WorldPoint & {
  ratedPlace: RatedPlace;
  priority: number;
  idPrefix: number;
};
type Anchor = WorldPoint & {cluster: Cluster};

export function getPriority(ratedPlace: RatedPlace): number {
  if (ratedPlace.fitStatus !== 'unknown') {
    return PRIORITIES[ratedPlace.fitStatus];
  }
  const {doorWidthCm, stepHeightCm, bay} = ratedPlace.place.currentMeasurement;
  if (doorWidthCm !== null || stepHeightCm !== null || bay !== null) {
    return PRIORITIES.partlyMeasured;
  }
  return isListedAsAccessible(ratedPlace)
    ? PRIORITIES.listedAsAccessible
    : PRIORITIES.unmeasured;
}

/** Ties are sorted by id, so the clusters do not depend on the order of the input. */
function projectInPriorityOrder(
  ratedPlaces: readonly RatedPlace[],
  zoom: number,
): PlacePoint[] {
  return ratedPlaces
    .map(ratedPlace => {
      const {x, y} = projectPoint(ratedPlace.place, zoom);
      // Comparing this number first is faster than comparing ids.
      const idPrefix = parseInt(ratedPlace.place.id.slice(0, 7), 16);
      return {x, y, ratedPlace, priority: getPriority(ratedPlace), idPrefix};
    })
    .sort(
      (a, b) =>
        b.priority - a.priority ||
        a.idPrefix - b.idPrefix ||
        (a.ratedPlace.place.id < b.ratedPlace.place.id ? -1 : 1),
    );
}

/** Returns a function that gives the marker spacing for the local density of points. */
function createSpacingFunction(
  points: readonly PlacePoint[],
  zoom: number,
): (point: WorldPoint) => number {
  const isStreetZoom = floorZoom(zoom) >= ZOOM_LEVELS.street;
  const markerCount = MARKERS_PER_CELL[isStreetZoom ? 'street' : 'zoomedOut'];
  const countByCellKey = new Map<number, number>();
  for (const point of points) {
    const cellKey = getCellKey(point, DENSITY_CELL_SIZE_PT);
    countByCellKey.set(cellKey, (countByCellKey.get(cellKey) ?? 0) + 1);
  }
  return point => {
    const cellKey = getCellKey(point, DENSITY_CELL_SIZE_PT);
    const density = (countByCellKey.get(cellKey) ?? 0) / markerCount;
    return Math.min(
      MIN_SPACING_PT * Math.sqrt(Math.max(density, 1)),
      MAX_SPACING_PT,
    );
  };
}

/**
 * Partitions ratedPlaces greedily, in world coordinates, so panning changes nothing.
 * 1. Measured and listed places get a marker of their own where there is room.
 * 2. The others start a cluster where there is room.
 * 3. The rest join the nearest cluster, and a marker of pass 1 only if there is none.
 */
export function clusterPlaces(
  ratedPlaces: readonly RatedPlace[],
  zoom: number,
): Cluster[] {
  const points = projectInPriorityOrder(ratedPlaces, floorZoom(zoom));
  const getSpacing = createSpacingFunction(points, zoom);
  const getPrioritySpacing = createSpacingFunction(
    points.filter(({priority}) => priority > PRIORITIES.listedAsAccessible),
    zoom,
  );
  const priorityAnchors = new SpatialGrid<Anchor>(MAX_SPACING_PT);
  const clusterAnchors = new SpatialGrid<Anchor>(MAX_SPACING_PT);
  const clusters: Cluster[] = [];

  /** Returns the candidates for which hasRoom is false. */
  function addAnchors(
    candidates: PlacePoint[],
    anchors: SpatialGrid<Anchor>,
    hasRoom: (point: PlacePoint) => boolean,
  ): PlacePoint[] {
    const remainingPoints: PlacePoint[] = [];
    for (const point of candidates) {
      if (hasRoom(point)) {
        const cluster: Cluster = [point.ratedPlace];
        anchors.addItem({x: point.x, y: point.y, cluster});
        clusters.push(cluster);
      } else {
        remainingPoints.push(point);
      }
    }
    return remainingPoints;
  }

  const clusterCandidates = addAnchors(points, priorityAnchors, point => {
    if (point.priority === PRIORITIES.unmeasured) {
      return false;
    }
    const isListed = point.priority === PRIORITIES.listedAsAccessible;
    const spacing = isListed ? LISTED_SPACING_PT : getPrioritySpacing(point);
    return !priorityAnchors.findNearestItem(point, spacing);
  });

  const memberPoints = addAnchors(
    clusterCandidates,
    clusterAnchors,
    point =>
      !clusterAnchors.findNearestItem(point, getSpacing(point)) &&
      !priorityAnchors.findNearestItem(point, MIN_SPACING_PT),
  );

  for (const point of memberPoints) {
    const anchor =
      clusterAnchors.findNearestItem(point, MAX_SPACING_PT) ??
      priorityAnchors.findNearestItem(point, MIN_SPACING_PT);
    // Pass 2 rejected point because one of these anchors exists.
    anchor!.cluster.push(point.ratedPlace);
  }
  return clusters;
}

/** Returns at most maxCount clusters inside bbox. It merges further, and drops none, to get there. */
export function clusterPlacesInBbox(
  ratedPlaces: readonly RatedPlace[],
  zoom: number,
  bbox: BoundingBox,
  maxCount: number,
): Cluster[] {
  const influenceBbox = expandBbox(bbox, INFLUENCE_MARGIN_RATIO);
  const nearbyPlaces = ratedPlaces.filter(({place}) =>
    containsPoint(influenceBbox, place),
  );
  const clusters = clusterPlaces(nearbyPlaces, zoom).filter(([{place}]) =>
    containsPoint(bbox, place),
  );
  return clusters.length <= maxCount
    ? clusters
    : clusterPlacesInBbox(nearbyPlaces, zoom - 1, bbox, maxCount);
}

/** False when zooming in from zoom cannot split cluster, so its places must be listed. */
export function isSplittable(cluster: Cluster, zoom: number): boolean {
  return (
    floorZoom(zoom) < MAX_ZOOM && clusterPlaces(cluster, MAX_ZOOM).length > 1
  );
}
