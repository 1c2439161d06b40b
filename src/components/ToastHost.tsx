import {useAtom, useAtomValue} from 'jotai';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {currentToastAtom, toastOffsetAtom} from '@/atoms/toast';
import {radii} from '@/theme/tokens';

import {ToastContent} from './ToastContent';

const DURATION_MS = 6_000;
const DURATION_WITH_ACTION_MS = 20_000;
const MAX_OFFSET_RATIO = 0.6;

/** Shows the toast of showToastAtom. Mount it once, after the navigator. */
export function ToastHost() {
  const [toast, setToast] = useAtom(currentToastAtom);
  const offset = useAtomValue(toastOffsetAtom);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const paddingBottom = Math.min(
    Math.max(offset, insets.bottom),
    height * MAX_OFFSET_RATIO,
  );
  const dismissToast = () => setToast(null);

  // KeyboardAvoidingView stays mounted, since it misses a keyboard that is already open.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View style={styles.overlay}>
          <Snackbar
            key={toast.id}
            visible
            duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={dismissToast}
            // ToastContent announces on both platforms; Android would read it twice.
            accessibilityLiveRegion="none"
            theme={{animation: {scale: isMotionReduced ? 0 : 1}}}
            wrapperStyle={{paddingBottom}}
            style={styles.snackbar}
            contentStyle={styles.content}>
            <ToastContent toast={toast} onDismiss={dismissToast} />
          </Snackbar>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, pointerEvents: 'box-none'},
  snackbar: {borderRadius: radii.button, margin: 12},
  content: {marginVertical: 8},
});
