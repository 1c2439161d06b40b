import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {currentToastAtom, type Toast} from '@/atoms/toast';

const TIMEOUT_MS = 6_000;
const TIMEOUT_WITH_ACTION_MS = 20_000;

/** Returns null for no timeout: a screen reader reaches the action after the whole screen. */
async function getTimeoutMs({action}: Toast): Promise<number | null> {
  if (action && (await AccessibilityInfo.isScreenReaderEnabled())) {
    return null;
  }
  // Applies Android's "Time to take action" setting.
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
  );
}

/** Dismisses the current toast after its timeout. */
export function useToastTimeout(): void {
  const [toast, setToast] = useAtom(currentToastAtom);

  useEffect(() => {
    if (!toast) {
      return;
    }
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    getTimeoutMs(toast).then(timeoutMs => {
      if (isCurrent && timeoutMs !== null) {
        timer = setTimeout(() => setToast(null), timeoutMs);
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [toast, setToast]);
}
