// Not MD3LightTheme, for which Paper's Babel plugin bundles the whole library.
import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';

import {fontFamilies, type ThemeColors} from './tokens';

export function createPaperTheme(
  colors: ThemeColors,
  textScale: number,
): MD3Theme {
  const {default: _default, ...variants} = DefaultTheme.fonts;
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
    ...DefaultTheme,
    fonts: configureFonts({config: Object.fromEntries(scaledVariants)}),
    colors: {
      ...DefaultTheme.colors,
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
