import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useLeaveConfirmation} from '@/hooks/useLeaveConfirmation';

type Props = {hasChanges: boolean; onDiscard: () => void};

/** Adds a third choice to the confirmation: leaving with the draft kept. */
export function LeaveConfirmation({hasChanges, onDiscard}: Props) {
  const {t} = useTranslation('measure');
  const {sheetProps} = useLeaveConfirmation(hasChanges);
  const {onConfirm: leaveScreen} = sheetProps;

  return (
    <ConfirmationSheet
      {...sheetProps}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => {
        onDiscard();
        leaveScreen();
      }}>
      <Button variant="tint" label={t('leave.later')} onPress={leaveScreen} />
    </ConfirmationSheet>
  );
}
