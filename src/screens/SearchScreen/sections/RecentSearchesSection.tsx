import {useAtom} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {recentSearchesAtom} from '@/atoms/recentSearches';
import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';

export function RecentSearchesSection({
  onSelect,
}: {
  onSelect: (text: string) => void;
}) {
  const {t} = useTranslation('search');
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <View className="mt-4">
      <SectionHeading
        title={t('recent.title')}
        action={{
          label: t('recent.clear'),
          accessibilityLabel: t('recent.clearLabel'),
          onPress: () => setRecentSearches([]),
        }}
      />
      {recentSearches.map(text => (
        <ListRow
          key={text}
          hasDivider
          icon={Clock}
          title={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  );
}
