import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmationSheet} from './ConfirmationSheet';

type Props = {
  hasChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
};

/** While hasChanges is true, asks before any navigation that removes the screen. */
export function DiscardConfirmation({hasChanges, ...texts}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmationSheet
        isVisible
        isDestructive
        {...texts}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
