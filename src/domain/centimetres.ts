/**
 * The direction that cannot make a FitStatus `accessible`: `up` for the user's width
 * and a measured step, `down` for the user's step limit and a measured width.
 */
export type RoundingDirection = 'up' | 'down';

const CENTIMETRES_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:cm)?$/i;

/** Parses typed text such as "78,5" or " 78 cm". Returns null for any other text. */
export function parseCentimetres(
  text: string,
  rounding: RoundingDirection,
): number | null {
  const numberText = CENTIMETRES_PATTERN.exec(text.trim())?.[1];
  if (numberText === undefined) {
    return null;
  }
  const value = Number(numberText.replace(',', '.'));
  return rounding === 'up' ? Math.ceil(value) : Math.floor(value);
}
