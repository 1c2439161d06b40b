/** Replaces each Lucide icon. Their SVG elements are decorative, and slow to render. */
export default function FakeGlyph() {
  return null;
}
