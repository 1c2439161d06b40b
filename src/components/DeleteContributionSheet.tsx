import {useTranslation} from 'react-i18next';

import {useSaveAction} from '@/hooks/useSaveAction';
import type {ActionInput} from '@/offline/queue/pendingAction';

import {ConfirmationSheet} from './ConfirmationSheet';

const KINDS = {
  'place.delete': 'place',
  'measurement.delete': 'measurement',
  'photo.delete': 'photo',
  'report.delete': 'report',
} as const;

export type DeletionInput = Extract<ActionInput, {type: keyof typeof KINDS}>;

type Props = {
  /** null hides the sheet. */
  input: DeletionInput | null;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteContributionSheet({input, onClose, onDeleted}: Props) {
  const {t} = useTranslation('contributions');
  const saveAction = useSaveAction();
  if (input === null) {
    return null;
  }
  const kind = KINDS[input.type];
  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t(`deletion.${kind}.title`)}
      message={t(`deletion.${kind}.message`)}
      confirmLabel={t('actions.delete')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        if (saveAction(input, t(`deletion.${kind}.done`))) {
          onDeleted?.();
        }
      }}
    />
  );
}
