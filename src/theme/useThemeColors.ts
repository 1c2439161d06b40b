import {useAtomValue} from 'jotai';

import {isHighContrastAtom} from '@/atoms/preferences';

import {defaultColors, highContrastColors, type ThemeColors} from './tokens';

export function useThemeColors(): ThemeColors {
  return useAtomValue(isHighContrastAtom) ? highContrastColors : defaultColors;
}
