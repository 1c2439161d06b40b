export function CategoryFilterScreen() {
  return null;
}
