import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';

type Props = {
  submitLabel: string;
  canSubmit: boolean;
  onSubmit: () => void;
  onSkip?: () => void;
  onBack?: () => void;
};

export function FormActions({
  submitLabel,
  canSubmit,
  onSubmit,
  onSkip,
  onBack,
}: Props) {
  const {t} = useTranslation(['measure', 'common']);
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
      {onSkip && (
        <Button
          variant="tint"
          label={t('common:skip')}
          onPress={onSkip}
          className="grow"
        />
      )}
      <Button
        label={submitLabel}
        isDisabled={!canSubmit}
        onPress={onSubmit}
        className={onSkip ? 'grow-[4]' : 'flex-1'}
      />
    </View>
  );
}
