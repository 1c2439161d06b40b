import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';

type Props = {hasChanges: boolean; onDiscard: () => void};

/** While hasChanges is true, asks before any navigation that removes the screen. */
export function LeaveConfirmation({hasChanges, onDiscard}: Props) {
  const {t} = useTranslation('measure');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) {
    return null;
  }
  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('leave.title')}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      confirmLabel={t('leave.discard')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        onDiscard();
        leaveScreen();
      }}>
      <Button variant="tint" label={t('leave.later')} onPress={leaveScreen} />
    </ConfirmationSheet>
  );
}
