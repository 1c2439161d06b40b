import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {fontFamilies, type ThemeColors} from './tokens';

export function createPaperTheme(
  colors: ThemeColors,
  textScale: number,
): MD3Theme {
  const {default: _default, ...variants} = MD3LightTheme.fonts;
  const scaledVariants = Object.entries(variants).map(
    ([name, font]) =>
      [
        name,
        {
          fontFamily:
            font.fontWeight === '400'
              ? fontFamilies.regular
              : fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: font.fontSize * textScale,
          lineHeight: font.lineHeight * textScale,
          letterSpacing: 0,
        },
      ] as const,
  );

  return {
    ...MD3LightTheme,
    fonts: configureFonts({config: Object.fromEntries(scaledVariants)}),
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.primary,
      onPrimary: colors.textInverse,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.surfaceInverse,
      inverseOnSurface: colors.textInverse,
      inversePrimary: colors.accent,
      outline: colors.controlBorder,
      outlineVariant: colors.divider,
      error: colors.notAccessible,
      backdrop: colors.scrim,
    },
  };
}
