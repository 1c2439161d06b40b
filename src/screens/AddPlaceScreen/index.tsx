export function AddPlaceScreen() {
  return null;
}
