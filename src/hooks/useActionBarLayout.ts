import {useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {useFontScale} from '@/theme/useFontScale';

/** The height of one labelled field in pt, before the font scale. */
const MIN_VIEWPORT_HEIGHT = 80;

/**
 * Measures whether an action bar fits below a usable viewport. Calls onReveal
 * when a bar that does not fit has grown, since it then shows a new error.
 */
export function useActionBarLayout(onReveal: () => void) {
  const minViewportHeight = MIN_VIEWPORT_HEIGHT * useFontScale();
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [barSize, setBarSize] = useState({width: 0, height: 0});
  const shouldRevealRef = useRef(false);
  const maxBarHeight = bodyHeight - minViewportHeight;
  const canFixBar = barSize.height <= maxBarHeight;

  function onBarLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width === barSize.width && layout.height > barSize.height) {
      shouldRevealRef.current = layout.height > maxBarHeight;
    }
    // A fixed bar gets a second layout event after it moves into the ScrollView.
    if (shouldRevealRef.current && !canFixBar) {
      shouldRevealRef.current = false;
      onReveal();
    }
    setBarSize(layout);
  }

  return {
    canFixBar,
    onBarLayout,
    /** For the view that contains the viewport and the bar. */
    onBodyLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setBodyHeight(layout.height),
  };
}
