export function OsmLinkScreen() {
  return null;
}
