import {useWindowDimensions} from 'react-native';

import {useFontScale} from './useFontScale';

const MIN_SCALED_HEIGHT = 480;

/** True when landscape or the font scale leaves too little height for fixed content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_SCALED_HEIGHT;
}
