export function RoutePlannerScreen() {
  return null;
}
