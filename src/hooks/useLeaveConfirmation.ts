import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Asks before the screen is removed. Render `<ConfirmationSheet {...sheetProps} />`. */
export function useLeaveConfirmation(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({data}) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    /** Call it after a save, before navigating. */
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    sheetProps: {
      isVisible: blockedAction !== null,
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      isDestructive: true,
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction) {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }
      },
      onClose: () => setBlockedAction(null),
    },
  };
}
