import {useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollViewInstance} from 'react-native';

import type {FormStep} from '@/domain/measurementForm';

import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const INPUT_MARGIN_PT = 8;

/**
 * Starts each step at its top, and keeps its input above the keyboard. The
 * system scrolls only on a focus change, and the input keeps focus across steps.
 */
export function useStepScroll(step: FormStep) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [inputBottom, setInputBottom] = useState(0);
  const offset = useIsKeyboardVisible()
    ? Math.max(0, inputBottom + INPUT_MARGIN_PT - viewportHeight)
    : 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: offset, animated: false});
  }, [offset, step]);

  return {
    scrollViewRef,
    onViewportLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setViewportHeight(layout.height),
    /** For a direct child of the ScrollView. */
    onInputLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setInputBottom(layout.y + layout.height),
  };
}
