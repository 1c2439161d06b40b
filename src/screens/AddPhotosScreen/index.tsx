export function AddPhotosScreen() {
  return null;
}
