// tailwind.config.js loads this file in Node, so it has no imports.

export const defaultColors = {
  background: '#FFFFFF',
  surface: '#F2F3F6',
  divider: '#E3E4E8',
  controlBorder: '#8A8A98',
  // Skeletons and disabled buttons; the same in high contrast.
  placeholder: '#E3E4E8',
  // The edge of tinted and floating shapes, visible in high contrast only.
  outline: '#00000000',
  scrim: '#00000080',
  text: '#16181C',
  textSecondary: '#585A64',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#D5D7DE',
  surfaceInverse: '#16181C',
  surfaceInverseRaised: '#33363E',
  primary: '#0B5FD0',
  primaryTint: '#EAF3FF',
  accent: '#C9F24B',
  accessible: '#087443',
  accessibleTint: '#E2F6EA',
  unknown: '#714600',
  unknownTint: '#FFF3D1',
  unknownFill: '#FFC433',
  notAccessible: '#C22A22',
  notAccessibleTint: '#FDEAE8',
  illustrationDark: '#2B3550',
  illustrationMetal: '#6B7694',
  illustrationLight: '#7FAEF0',
  illustrationGround: '#D5E5FB',
};

export type ThemeColors = typeof defaultColors;
export type ColorName = keyof ThemeColors;

export const highContrastColors: ThemeColors = {
  ...defaultColors,
  surface: '#FFFFFF',
  divider: '#000000',
  controlBorder: '#000000',
  outline: '#000000',
  scrim: '#000000B3',
  text: '#000000',
  textSecondary: '#000000',
  textInverseSecondary: '#FFFFFF',
  surfaceInverse: '#000000',
  primary: '#003E99',
  primaryTint: '#FFFFFF',
  accessible: '#00522C',
  accessibleTint: '#FFFFFF',
  unknown: '#573500',
  unknownTint: '#FFFFFF',
  notAccessible: '#94120C',
  notAccessibleTint: '#FFFFFF',
};

export const fontFamilies = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

/** [fontSize, lineHeight] in pt, before the user's text scale. */
export const textSizes = {
  display: [32, 40],
  title: [26, 33],
  subtitle: [22, 28],
  heading: [18, 25],
  body: [16, 23],
  secondary: [14, 20],
  caption: [13, 18],
  footnote: [11, 15],
} as const;

export const radii = {
  badge: 8,
  tile: 13,
  button: 16,
  card: 20,
  sheet: 26,
  full: 9999,
};

export const shadows = {
  floating: '0 2px 10px #16181C29',
  sheet: '0 -4px 20px #16181C24',
};

export const MOTION_DURATION_MS = 200;
