export function ToiletListScreen() {
  return null;
}
