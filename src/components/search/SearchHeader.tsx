import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInputInstance, View} from 'react-native';

import {zSearchTextQuery} from '@/api/generated/zod.gen';
import {AppTextInput} from '@/components/AppTextInput';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  ref?: Ref<TextInputInstance>;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  onClear: () => void;
  onBack: () => void;
};

export function SearchHeader({
  ref,
  text,
  onChangeText,
  onSubmit,
  onClear,
  onBack,
}: Props) {
  const {t} = useTranslation(['search', 'common']);
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-1 py-2 pl-2 pr-4">
      <IconButton
        icon={ChevronLeft}
        label={t('common:back')}
        onPress={onBack}
      />
      <View className="flex-1 flex-row items-center gap-2.5 rounded-button border-2 border-primary bg-background pl-3.5">
        <Icon icon={Search} color="textSecondary" />
        <AppTextInput
          ref={ref}
          role="searchbox"
          label={t('label')}
          placeholder={t(isLargeText ? 'shortPlaceholder' : 'placeholder')}
          value={text}
          onChangeText={onChangeText}
          maxLength={zSearchTextQuery.shape.q.maxLength ?? undefined}
          onSubmitEditing={onSubmit}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          className="min-h-12 min-w-0 flex-1 py-2"
        />
        {text !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('clearText')}
            onPress={onClear}
          />
        )}
      </View>
    </View>
  );
}
