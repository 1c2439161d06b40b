import {useAtomValue} from 'jotai';
import {useWindowDimensions} from 'react-native';

import {textScaleAtom} from '@/atoms/preferences';

/** Returns the product of the system's font scale and the app's text scale. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useAtomValue(textScaleAtom);
}
