export function ModerationPlaceScreen() {
  return null;
}
