import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useSheetFocus} from '@/hooks/useSheetFocus';
import {useSheetPanGesture} from '@/hooks/useSheetPanGesture';
import {useSlideIn} from '@/hooks/useSlideIn';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';
import {useShadowStyle} from '@/theme/useShadowStyle';

import {AppPressable} from './AppPressable';
import {ToastAnchor} from './ToastAnchor';

type Props = PropsWithChildren<{
  /** Names the sheet in the label of its handle. */
  name: string;
  /** The part that stays visible when the sheet is collapsed. */
  header?: ReactNode;
  /** Fixed below the content. At a compact height it scrolls with the content. */
  actions?: ReactNode;
  /** Called by a drag down, the handle and Android's back button. Without it, the sheet collapses. */
  onClose?: () => void;
  /** Called by a drag up. The content must have a button for the same action. */
  onDragUp?: () => void;
  onHeightChange?: (height: number) => void;
  /** The maximum height, as a fraction of the window's. */
  maxHeightRatio?: number;
}>;

/** A non-modal sheet at the bottom edge of the window. Mount it to open it. */
export function DraggableSheet({
  name,
  header,
  actions,
  onClose,
  onDragUp,
  onHeightChange,
  maxHeightRatio = 0.7,
  children,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const isCompactHeight = useIsCompactHeight();
  const shadowStyle = useShadowStyle('sheet');
  const handleRef = useSheetFocus();
  const {translateY, slideStyle} = useSlideIn();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > Math.ceil(viewportHeight);
  useHardwareBack(onClose);

  const gestureOptions = {
    translateY,
    onDragDown: () => (onClose ? onClose() : setIsCollapsed(true)),
    onDragUp: () => (isCollapsed ? setIsCollapsed(false) : onDragUp?.()),
  };
  const handleGesture = useSheetPanGesture({
    ...gestureOptions,
    isEnabled: true,
    testID: 'sheetHandle',
  });
  const contentGesture = useSheetPanGesture({
    ...gestureOptions,
    isEnabled: !isOverflowing,
  });

  const toggleAction = isCollapsed ? 'expand' : 'collapse';
  const actionBar =
    actions && !isCollapsed ? (
      <View className="gap-2 px-5 pb-3">{actions}</View>
    ) : null;

  return (
    <Animated.View
      style={[styles.container, {maxHeight}, slideStyle]}
      onAccessibilityEscape={onClose}
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}>
      {/* The handle's 44 pt target starts 20 pt above the visible edge. */}
      <View
        className="absolute inset-x-0 bottom-0 top-5 rounded-t-sheet border-2 border-b-0 border-outline bg-background"
        style={shadowStyle}
      />
      <GestureDetector gesture={handleGesture}>
        <View collapsable={false} className="items-center">
          <AppPressable
            ref={handleRef}
            role="button"
            label={t(`sheet.${onClose ? 'close' : toggleAction}`, {name})}
            onPress={onClose ?? (() => setIsCollapsed(!isCollapsed))}
            className="w-28 items-center justify-end pb-2.5">
            <View className="h-[5px] w-10 rounded-full bg-controlBorder" />
          </AppPressable>
        </View>
      </GestureDetector>
      <ToastAnchor
        className="shrink"
        style={{
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }}>
        <GestureDetector gesture={contentGesture}>
          <View collapsable={false} className="shrink">
            <ScrollView
              scrollEnabled={isOverflowing}
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              onContentSizeChange={(_width, height) =>
                setContentHeight(height)
              }>
              <View className="gap-3 px-5 pb-3">
                {header}
                {!isCollapsed && children}
              </View>
              {isCompactHeight && actionBar}
            </ScrollView>
          </View>
        </GestureDetector>
        {!isCompactHeight && actionBar}
      </ToastAnchor>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', right: 0, bottom: 0, left: 0},
});
