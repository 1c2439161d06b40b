import {useAtomValue} from 'jotai';
import type {ViewStyle} from 'react-native';

import {isHighContrastAtom} from '@/atoms/preferences';

import {shadows} from './tokens';

/** Returns no shadow in high contrast: pair it with `border-2 border-outline`. */
export function useShadowStyle(name: keyof typeof shadows): ViewStyle {
  return useAtomValue(isHighContrastAtom) ? {} : {boxShadow: shadows[name]};
}
