export function MeasureNearbyScreen() {
  return null;
}
