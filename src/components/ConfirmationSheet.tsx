import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Does not close the sheet, so that it can show progress or an error. */
  onConfirm: () => void;
  onClose: () => void;
}>;

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      actions={
        <ButtonRow>
          <Button
            variant="neutral"
            label={cancelLabel ?? t('cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      <View className="gap-4">
        <AppText color="textSecondary">{message}</AppText>
        {children}
      </View>
    </BottomSheet>
  );
}
