import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import {
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
} from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useActionBarLayout} from '@/hooks/useActionBarLayout';

import {ToastAnchor} from './ToastAnchor';

type Props = PropsWithChildren<{
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard, or else scrolling if too little height would remain. */
  actions?: ReactNode;
  /** Pass false for content with its own list; it then gets no padding either. */
  isScrollable?: boolean;
  background?: 'background' | 'surface';
  contentClassName?: string;
  scrollViewRef?: RefObject<ScrollViewInstance | null>;
  onViewportLayout?: (event: LayoutChangeEvent) => void;
}>;

export function ScreenLayout({
  header,
  actions,
  isScrollable = true,
  background = 'background',
  contentClassName,
  scrollViewRef,
  onViewportLayout,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const defaultRef = useRef<ScrollViewInstance>(null);
  const scrollRef = scrollViewRef ?? defaultRef;
  const {canFixBar, onBarLayout, onBodyLayout} = useActionBarLayout(() =>
    scrollRef.current?.scrollToEnd({animated: false}),
  );
  const areActionsFixed = canFixBar || !isScrollable;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  const actionBar = actions ? (
    <View
      className="gap-2 border-t border-divider bg-background px-5 py-3"
      testID="actionBar"
      onLayout={onBarLayout}>
      {actions}
    </View>
  ) : null;

  return (
    <View
      className={clsx(
        'flex-1',
        background === 'surface' ? 'bg-surface' : 'bg-background',
      )}
      style={safeAreaStyle}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {header}
        <View className="flex-1" testID="screenBody" onLayout={onBodyLayout}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              className="flex-1"
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow"
              onLayout={onViewportLayout}>
              <View
                className={clsx(
                  'grow pb-5',
                  background === 'surface' ? 'px-4' : 'px-5',
                  contentClassName,
                )}>
                {children}
              </View>
              {!areActionsFixed && actionBar}
            </ScrollView>
          ) : (
            <View className={clsx('flex-1', contentClassName)}>{children}</View>
          )}
          {areActionsFixed && actionBar && (
            <ToastAnchor>{actionBar}</ToastAnchor>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
