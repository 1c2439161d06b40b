import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ToastAnchor} from './ToastAnchor';

type Props = PropsWithChildren<{
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  actions?: ReactNode;
  /** Pass false for content with its own list; it then gets no padding either. */
  isScrollable?: boolean;
  background?: 'background' | 'surface';
  contentClassName?: string;
}>;

export function ScreenLayout({
  header,
  actions,
  isScrollable = true,
  background = 'background',
  contentClassName,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View
      className={clsx(
        'flex-1',
        background === 'surface' ? 'bg-surface' : 'bg-background',
      )}
      style={safeAreaStyle}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {header}
        {isScrollable ? (
          <ScrollView
            className="flex-1"
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={clsx(
              'grow pb-5',
              background === 'surface' ? 'px-4' : 'px-5',
              contentClassName,
            )}>
            {children}
          </ScrollView>
        ) : (
          <View className={clsx('flex-1', contentClassName)}>{children}</View>
        )}
        {actions ? (
          <ToastAnchor className="gap-2 border-t border-divider bg-background px-5 py-3">
            {actions}
          </ToastAnchor>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
