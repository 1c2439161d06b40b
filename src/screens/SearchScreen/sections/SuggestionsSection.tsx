import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {SectionHeading} from '@/components/SectionHeading';
import type {CategoryKey} from '@/domain/categories';

const SUGGESTED_CATEGORY_KEYS: CategoryKey[] = [
  'parking',
  'restaurant',
  'pharmacy',
  'museum',
  'hotel',
];

export function SuggestionsSection({
  onSelect,
}: {
  onSelect: (text: string) => void;
}) {
  const {t} = useTranslation(['search', 'categories', 'visit']);
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeading title={t('suggestionsTitle')} />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={CATEGORY_ICONS.toilet}
          label={t('visit:toilets.shortcut')}
          onPress={() => navigation.navigate('ToiletList')}
        />
        {SUGGESTED_CATEGORY_KEYS.map(key => {
          const label = t(`categories:${key}`);
          return (
            <Chip
              key={key}
              icon={CATEGORY_ICONS[key]}
              label={label}
              onPress={() => onSelect(label)}
            />
          );
        })}
      </View>
    </View>
  );
}
