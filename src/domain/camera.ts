import type {BoundingBox, LatLng} from './geometry';

/** A north-up Web Mercator camera. The world is 256 × 2^zoom pt wide. */
export type Camera = {center: LatLng; zoom: number};

export type Viewport = Camera & {bbox: BoundingBox};

/** In pt, as are Padding and WorldPoint. */
export type Size = {width: number; height: number};

export type Padding = {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
};

/** The offset from the world's north-west corner at a given zoom. */
export type WorldPoint = {x: number; y: number};

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 19;
export const ZOOM_LEVELS = {district: 15, neighborhood: 17, street: 18};

const WORLD_SIZE_AT_ZOOM_0_PT = 256;
// A map provider reports an integer zoom with a rounding error.
const ZOOM_TOLERANCE = 0.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function floorZoom(zoom: number): number {
  return Math.floor(zoom + ZOOM_TOLERANCE);
}

export function projectPoint({lat, lng}: LatLng, zoom: number): WorldPoint {
  const worldSize = WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE));
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

/** Clamps lng at the antimeridian, since a BoundingBox cannot cross it. */
export function unprojectPoint({x, y}: WorldPoint, zoom: number): LatLng {
  const worldSize = WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: clampValue((x / worldSize - 0.5) * 360, -180, 180),
  };
}

/** Returns the zoom at which lngSpan degrees fill widthPt. */
export function calculateZoom(lngSpan: number, widthPt: number): number {
  return Math.log2((360 * widthPt) / (lngSpan * WORLD_SIZE_AT_ZOOM_0_PT));
}

export function createViewport({center, zoom}: Camera, size: Size): Viewport {
  const {x, y} = projectPoint(center, zoom);
  const southWest = {x: x - size.width / 2, y: y + size.height / 2};
  const northEast = {x: x + size.width / 2, y: y - size.height / 2};
  const {lat: minLat, lng: minLng} = unprojectPoint(southWest, zoom);
  const {lat: maxLat, lng: maxLng} = unprojectPoint(northEast, zoom);
  return {center, zoom, bbox: {minLng, minLat, maxLng, maxLat}};
}

/** Returns the camera that shows center in the middle of the area inside the padding. */
export function offsetCamera(
  {center, zoom}: Camera,
  {top = 0, right = 0, bottom = 0, left = 0}: Padding,
): Camera {
  const {x, y} = projectPoint(center, zoom);
  const point = {x: x + (right - left) / 2, y: y + (bottom - top) / 2};
  return {center: unprojectPoint(point, zoom), zoom};
}

/** Returns the closest camera that shows all of bbox inside the padding. */
export function fitCamera(
  bbox: BoundingBox,
  size: Size,
  padding: Padding,
): Camera {
  const {top = 0, right = 0, bottom = 0, left = 0} = padding;
  const northWest = projectPoint({lat: bbox.maxLat, lng: bbox.minLng}, 0);
  const southEast = projectPoint({lat: bbox.minLat, lng: bbox.maxLng}, 0);
  const scale = Math.min(
    Math.max(size.width - left - right, 1) / (southEast.x - northWest.x),
    Math.max(size.height - top - bottom, 1) / (southEast.y - northWest.y),
  );
  const center = unprojectPoint(
    {x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2},
    0,
  );
  return offsetCamera({center, zoom: clampZoom(Math.log2(scale))}, padding);
}

/** Omits each point that is within minSpacingPt of an earlier, kept point at zoom. */
export function omitOverlappingPoints<Point extends LatLng>(
  points: readonly Point[],
  zoom: number,
  minSpacingPt: number,
): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const {x, y} = projectPoint(point, zoom);
    const isOverlapping = keptPoints
      .map(keptPoint => projectPoint(keptPoint, zoom))
      .some(other => Math.hypot(other.x - x, other.y - y) < minSpacingPt);
    if (!isOverlapping) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}
