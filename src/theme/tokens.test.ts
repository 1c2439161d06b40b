import {type ColorName, defaultColors, highContrastColors} from './tokens';

type ColorPair = [foreground: ColorName, background: ColorName];

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(
    [
      'text',
      'textSecondary',
      'primary',
      'accessible',
      'unknown',
      'notAccessible',
    ],
    [
      'background',
      'surface',
      'primaryTint',
      'accessibleTint',
      'unknownTint',
      'notAccessibleTint',
    ],
  ),
  ...combineColors(
    ['textInverse', 'textInverseSecondary', 'accent'],
    ['surfaceInverse', 'surfaceInverseRaised'],
  ),
  ...combineColors(['textInverse'], ['primary', 'accessible', 'notAccessible']),
  ...combineColors(['text'], ['accent', 'unknownFill']),
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ['controlBorder', 'background'],
  ['controlBorder', 'surface'],
  ['unknown', 'unknownFill'],
  ['unknownFill', 'surfaceInverse'],
];

describe.each([
  ['defaultColors', defaultColors, 4.5],
  ['highContrastColors', highContrastColors, 7],
])('%s', (_name, colors, minTextContrast) => {
  it.each(TEXT_PAIRS)(
    `has ${minTextContrast}:1 for %s text on %s`,
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(minTextContrast);
    },
  );

  it.each(GRAPHIC_PAIRS)(
    'has 3:1 for a %s shape on %s',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
