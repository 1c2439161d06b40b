import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {zContributionKind} from '@/api/generated/zod.gen';
import {Chip} from '@/components/Chip';

import {type ContributionFilter, useContributions} from '../useContributions';

const FILTERS = ['all', ...zContributionKind.options] as const;

export type FilterChipsProps = {
  filter: ContributionFilter;
  onFilterChange: (filter: ContributionFilter) => void;
};

export function FilterChips({filter, onFilterChange}: FilterChipsProps) {
  const {t} = useTranslation('contributions');
  const {items, serverCounts} = useContributions('all');

  function formatLabel(value: ContributionFilter): string {
    const label = t(`filters.${value}`);
    if (value === 'all' || !serverCounts) {
      return label;
    }
    const localItems = items.filter(
      ({kind, isCreatedLocally}) => kind === value && isCreatedLocally,
    );
    return t('filterWithCount', {
      label,
      total: serverCounts[value] + localItems.length,
    });
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View
        role="radiogroup"
        aria-label={t('filterLabel')}
        className="flex-row gap-2 px-5 pb-1">
        {FILTERS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={formatLabel(value)}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
