import {useAtom, useAtomValue} from 'jotai';
import {useState} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  ScrollView,
  View,
} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {currentToastAtom, toastOffsetAtom} from '@/atoms/toast';
import {useToastTimeout} from '@/hooks/useToastTimeout';
import {radii} from '@/theme/tokens';

import {ToastContent} from './ToastContent';

const MAX_OFFSET_RATIO = 0.6;
const MARGIN = 12;
const CONTENT_MARGIN = 8;

/** Shows the toast of showToastAtom. Mount it once, after the navigator. */
export function ToastHost() {
  const [toast, setToast] = useAtom(currentToastAtom);
  const offset = useAtomValue(toastOffsetAtom);
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const isMotionReduced = useReducedMotion();
  const paddingBottom = Math.min(
    Math.max(offset, insets.bottom),
    height * MAX_OFFSET_RATIO,
  );
  const maxHeight =
    height - insets.top - paddingBottom - 2 * (MARGIN + CONTENT_MARGIN);
  const dismissToast = () => setToast(null);
  useToastTimeout();

  // KeyboardAvoidingView stays mounted, since it misses a keyboard that is already open.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View
          style={styles.overlay}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}>
          <Snackbar
            key={toast.id}
            visible
            testID="toast"
            duration={Infinity}
            onDismiss={dismissToast}
            // ToastContent announces on both platforms; Android would read it twice.
            accessibilityLiveRegion="none"
            theme={{animation: {scale: isMotionReduced ? 0 : 1}}}
            wrapperStyle={{paddingBottom}}
            style={styles.snackbar}
            contentStyle={styles.content}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={{maxHeight}}>
              <ToastContent toast={toast} onDismiss={dismissToast} />
            </ScrollView>
          </Snackbar>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, pointerEvents: 'box-none'},
  snackbar: {borderRadius: radii.button, margin: MARGIN},
  content: {marginVertical: CONTENT_MARGIN},
});
