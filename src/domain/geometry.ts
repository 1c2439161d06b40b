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
