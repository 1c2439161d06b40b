import {useWindowDimensions} from 'react-native';

import {useFontScale} from './useFontScale';

const MIN_SCALED_ROW_WIDTH = 290;

/** True when the font scale leaves too little width for side-by-side text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SCALED_ROW_WIDTH;
}
