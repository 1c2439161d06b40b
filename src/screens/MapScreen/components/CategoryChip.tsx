import {useNavigation} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';

import {isParkingOnlyAtom, selectedCategoryIdsAtom} from '@/atoms/mapFilter';
import {Chip} from '@/components/Chip';
import {CATEGORIES, getCategory} from '@/domain/categories';

export function CategoryChip({variant}: {variant: 'floating' | 'filled'}) {
  const {t} = useTranslation(['map', 'categories']);
  const navigation = useNavigation();
  const categoryIds = useAtomValue(selectedCategoryIdsAtom);
  const [isParkingOnly, setIsParkingOnly] = useAtom(isParkingOnlyAtom);
  const isEverySelected = categoryIds.length === CATEGORIES.length;

  function getLabels() {
    if (isEverySelected) {
      return {
        label: t('chips.allCategories'),
        accessibilityLabel: t('chips.allCategoriesLabel'),
      };
    }
    if (categoryIds[0] && categoryIds.length === 1) {
      const category = t(`categories:${getCategory(categoryIds[0]).key}`);
      return {
        label: category,
        accessibilityLabel: t('chips.oneCategoryLabel', {category}),
      };
    }
    const counts = {
      selectedCount: categoryIds.length,
      totalCount: CATEGORIES.length,
    };
    return {
      label: t('chips.someCategories', counts),
      accessibilityLabel: t('chips.someCategoriesLabel', counts),
    };
  }

  function openFilter() {
    // The parking toggle would hide the categories that the user is about to select.
    setIsParkingOnly(false);
    navigation.navigate('CategoryFilter');
  }

  return (
    <Chip
      {...getLabels()}
      variant={variant}
      icon={SlidersHorizontal}
      isSelected={!isEverySelected && !isParkingOnly}
      onPress={openFilter}
    />
  );
}
