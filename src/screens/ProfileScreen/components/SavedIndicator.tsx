import {atom, useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isHighContrastAtom, textScaleAtom} from '@/atoms/preferences';
import {profileAtom} from '@/atoms/profile';
import {invalidProfileInputCountAtom} from '@/atoms/profileInput';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useAnnouncement} from '@/hooks/useAnnouncement';

const savedValuesAtom = atom(get => [
  get(profileAtom),
  get(textScaleAtom),
  get(isHighContrastAtom),
]);

/** Appears after the first change, and is hidden while an input has invalid text. */
export function SavedIndicator() {
  const {t} = useTranslation('profile');
  const savedValues = useAtomValue(savedValuesAtom);
  const invalidInputCount = useAtomValue(invalidProfileInputCountAtom);
  const [initialValues] = useState(savedValues);
  const isVisible = savedValues !== initialValues && invalidInputCount === 0;
  useAnnouncement(isVisible ? t('saved') : null);

  if (!isVisible) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Check} size={18} color="accessible" />
      <AppText size="secondary" weight="semibold" color="accessible">
        {t('saved')}
      </AppText>
    </View>
  );
}
