import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {zContributionKind} from '@/api/generated/zod.gen';
import {RadioChips} from '@/components/RadioChips';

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
      <RadioChips
        label={t('filterLabel')}
        options={FILTERS.map(value => ({value, label: formatLabel(value)}))}
        value={filter}
        onSelect={onFilterChange}
        className="pb-1"
      />
    </ScrollView>
  );
}
