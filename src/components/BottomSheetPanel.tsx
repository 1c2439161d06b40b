import X from 'lucide-react-native/icons/x';
import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSheetFocus} from '@/hooks/useSheetFocus';
import {useSlideIn} from '@/hooks/useSlideIn';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

const MIN_SCRIM_HEIGHT = 24;

export type BottomSheetPanelProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Fixed below the content. At a compact height it scrolls with the content. */
  actions?: ReactNode;
}>;

/** The content of BottomSheet, mounted only while the sheet is open. */
export function BottomSheetPanel({
  title,
  onClose,
  actions,
  children,
}: BottomSheetPanelProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const titleRef = useSheetFocus();
  const {slideStyle} = useSlideIn();
  const isCompactHeight = useIsCompactHeight();

  // On iOS the keyboard stays open over a modal, and would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          aria-hidden
          className="grow"
          style={{minHeight: insets.top + MIN_SCRIM_HEIGHT}}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Animated.View style={[styles.sheet, slideStyle]}>
          <View
            className="shrink rounded-t-sheet bg-background"
            style={{
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
            }}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-5 py-4">
              <View className="mb-1 flex-row items-start gap-2">
                <AppText
                  ref={titleRef}
                  role="heading"
                  size={isCompactHeight ? 'heading' : 'subtitle'}
                  weight="bold"
                  className="flex-1 py-2">
                  {title}
                </AppText>
                <IconButton
                  icon={X}
                  label={t('close')}
                  onPress={onClose}
                  className="-mr-2.5"
                />
              </View>
              {children}
              {actions && isCompactHeight ? (
                <View className="gap-2 pt-4">{actions}</View>
              ) : null}
            </ScrollView>
            {actions && !isCompactHeight ? (
              <View className="gap-2 px-5 pb-3 pt-2">{actions}</View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  sheet: {flexShrink: 1},
});
