import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  isEdit: boolean;
  canSubmit: boolean;
  onSubmit: () => void;
  /** undefined in the review, where submitting saves. */
  onSkip?: () => void;
  onBack?: () => void;
};

export function FormActions({
  isEdit,
  canSubmit,
  onSubmit,
  onSkip,
  onBack,
}: Props) {
  const {t} = useTranslation(['measure', 'common']);
  const isLargeText = useIsLargeText();
  const saveLabel = t(isEdit ? 'action.saveChanges' : 'action.saveMeasurement');
  const submitProps = {isDisabled: !canSubmit, onPress: onSubmit};
  return (
    <View className="flex-row flex-wrap gap-2">
      {onBack && (
        <AppPressable
          role="button"
          label={t('action.previous')}
          onPress={onBack}
          className="w-14 items-center justify-center rounded-button border-2 border-outline bg-surface">
          <Icon icon={ChevronLeft} size={24} />
        </AppPressable>
      )}
      {onSkip ? (
        <>
          <Button
            variant="tint"
            label={t('common:skip')}
            onPress={onSkip}
            className="grow"
          />
          <Button
            {...submitProps}
            label={t('action.next')}
            className="grow-[4]"
          />
        </>
      ) : (
        <Button
          {...submitProps}
          label={isLargeText ? t('action.save') : saveLabel}
          accessibilityLabel={saveLabel}
          className="grow"
        />
      )}
    </View>
  );
}
