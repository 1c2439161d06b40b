export type LatLng = {lat: number; lng: number};

export type BoundingBox = {
  minLng: number;
  minLat: number;
  maxLng: number;
  maxLat: number;
};

export const METRES_PER_DEGREE = 111_195;

export const BRUSSELS_CENTER: LatLng = {lat: 50.8467, lng: 4.3525};

/** Returns the equirectangular distance, which is within 0.5% across Belgium. */
export function calculateDistanceM(start: LatLng, end: LatLng): number {
  const meanLat = (start.lat + end.lat) / 2;
  const lngScale = Math.cos((meanLat * Math.PI) / 180);
  return (
    Math.hypot(end.lat - start.lat, (end.lng - start.lng) * lngScale) *
    METRES_PER_DEGREE
  );
}

export function containsPoint(bbox: BoundingBox, {lat, lng}: LatLng): boolean {
  return (
    lat >= bbox.minLat &&
    lat <= bbox.maxLat &&
    lng >= bbox.minLng &&
    lng <= bbox.maxLng
  );
}

export function containsBbox(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    containsPoint(outer, {lat: inner.minLat, lng: inner.minLng}) &&
    containsPoint(outer, {lat: inner.maxLat, lng: inner.maxLng})
  );
}

export function intersectsBbox(
  first: BoundingBox,
  second: BoundingBox,
): boolean {
  return (
    first.minLng <= second.maxLng &&
    second.minLng <= first.maxLng &&
    first.minLat <= second.maxLat &&
    second.minLat <= first.maxLat
  );
}

export function getBboxCenter(bbox: BoundingBox): LatLng {
  return {
    lat: (bbox.minLat + bbox.maxLat) / 2,
    lng: (bbox.minLng + bbox.maxLng) / 2,
  };
}

/** Returns the smallest bbox that contains points, which must not be empty. */
export function calculateBbox(points: readonly LatLng[]): BoundingBox {
  const bbox = {minLng: 180, minLat: 90, maxLng: -180, maxLat: -90};
  for (const {lat, lng} of points) {
    bbox.minLng = Math.min(bbox.minLng, lng);
    bbox.minLat = Math.min(bbox.minLat, lat);
    bbox.maxLng = Math.max(bbox.maxLng, lng);
    bbox.maxLat = Math.max(bbox.maxLat, lat);
  }
  return bbox;
}

/** Returns the API's "minLng,minLat,maxLng,maxLat" parameter. */
export function serializeBbox(bbox: BoundingBox): string {
  return [bbox.minLng, bbox.minLat, bbox.maxLng, bbox.maxLat].join(',');
}

/** The inverse of serializeBbox. */
export function parseBbox(text: string): BoundingBox {
  const [minLng = 0, minLat = 0, maxLng = 0, maxLat = 0] = text
    .split(',')
    .map(Number);
  return {minLng, minLat, maxLng, maxLat};
}

export function createBboxAround(
  {lat, lng}: LatLng,
  radiusM: number,
): BoundingBox {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    minLng: lng - lngRadius,
    minLat: lat - latRadius,
    maxLng: lng + lngRadius,
    maxLat: lat + latRadius,
  };
}

/** Adds marginRatio times the width and height of bbox to each of its sides. */
export function expandBbox(
  bbox: BoundingBox,
  marginRatio: number,
): BoundingBox {
  const lngMargin = (bbox.maxLng - bbox.minLng) * marginRatio;
  const latMargin = (bbox.maxLat - bbox.minLat) * marginRatio;
  return {
    minLng: Math.max(bbox.minLng - lngMargin, -180),
    minLat: Math.max(bbox.minLat - latMargin, -90),
    maxLng: Math.min(bbox.maxLng + lngMargin, 180),
    maxLat: Math.min(bbox.maxLat + latMargin, 90),
  };
}
