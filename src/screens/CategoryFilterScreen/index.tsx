import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CategoryId} from '@/api/generated';
import {ALL_CATEGORY_IDS, selectedCategoryIdsAtom} from '@/atoms/mapFilter';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {CATEGORIES} from '@/domain/categories';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {ScreenProps} from '@/navigation/routeParams';

import {CategoryRow} from './components/CategoryRow';

export function CategoryFilterScreen({
  navigation,
}: ScreenProps<'CategoryFilter'>) {
  const {t} = useTranslation('map', {keyPrefix: 'categoryFilter'});
  const [selectedIds, setSelectedIds] = useAtom(selectedCategoryIdsAtom);
  const countText = t('selectedCount', {
    selectedCount: selectedIds.length,
    totalCount: CATEGORIES.length,
  });
  useAnnouncement(countText);

  function toggleCategory(categoryId: CategoryId) {
    setSelectedIds(
      selectedIds.includes(categoryId)
        ? selectedIds.filter(id => id !== categoryId)
        : [...selectedIds, categoryId],
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('title')} />}
      actions={
        selectedIds.length > 0 ? (
          <Button label={t('done')} onPress={navigation.goBack} />
        ) : (
          <Notice tone="primary" message={t('noneSelected')} isAnnounced />
        )
      }>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <AppText weight="bold" className="shrink grow">
          {countText}
        </AppText>
        <Button
          variant="text"
          label={t('selectAll')}
          onPress={() => setSelectedIds(ALL_CATEGORY_IDS)}
        />
        <Button
          variant="text"
          label={t('clear')}
          onPress={() => setSelectedIds([])}
        />
      </View>
      {CATEGORIES.map(({id, key}) => (
        <CategoryRow
          key={id}
          categoryKey={key}
          isChecked={selectedIds.includes(id)}
          onToggle={() => toggleCategory(id)}
        />
      ))}
    </ScreenLayout>
  );
}
