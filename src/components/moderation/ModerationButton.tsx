import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {
  type ModerationAction,
  useModerationAction,
} from '@/hooks/useModerationAction';
import {joinLabels} from '@/i18n/joinLabels';

type Props = ModerationAction &
  Pick<ComponentProps<typeof Button>, 'icon' | 'variant'> & {
    /** Tells screen reader users which of several records the button acts on. */
    targetLabel?: string;
  };

export function ModerationButton({
  icon,
  variant = 'neutral',
  targetLabel,
  ...action
}: Props) {
  const {t} = useTranslation('moderation');
  const {mutate, isPending} = useModerationAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const {kind} = action;
  const label = t(`action.${kind}`);
  const needsConfirmation = kind === 'hide_place' || kind === 'suspend_user';

  function sendAction() {
    setIsConfirming(false);
    mutate(action);
  }

  return (
    <>
      <Button
        size="small"
        variant={variant}
        icon={icon}
        label={label}
        accessibilityLabel={joinLabels(label, targetLabel)}
        isLoading={isPending}
        onPress={needsConfirmation ? () => setIsConfirming(true) : sendAction}
      />
      {needsConfirmation && (
        <ConfirmationSheet
          isDestructive
          isVisible={isConfirming}
          title={t(`confirmation.${kind}.title`)}
          message={t(`confirmation.${kind}.message`)}
          confirmLabel={label}
          onConfirm={sendAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
