import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {CategoryId} from '@/api/generated';
import {CATEGORIES, getCategory} from '@/domain/categories';
import type {PlaceFormValues} from '@/domain/placeForm';

import {OptionSheet} from '../OptionSheet';
import {CATEGORY_ICONS} from '../place/categoryIcons';
import {SelectField} from '../SelectField';
import {FOOD_CATEGORY_KEYS} from './typeOptions';
import {usePlaceField} from './usePlaceField';

export function CategoryField() {
  const {t} = useTranslation(['placeForm', 'categories']);
  const {setValue, clearErrors} = useFormContext<PlaceFormValues>();
  const {field, errorMessage} = usePlaceField('categoryId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = CATEGORIES.map(({id, key}) => ({
    value: id,
    label: t(`categories:${key}`),
    icon: CATEGORY_ICONS[key],
  }));
  const selectedOption = options.find(({value}) => value === field.value);

  function selectCategory(categoryId: CategoryId) {
    if (categoryId === field.value) {
      return;
    }
    field.onChange(categoryId);
    clearErrors('name');
    setValue('functionType', '');
    if (!FOOD_CATEGORY_KEYS.includes(getCategory(categoryId).key)) {
      setValue('foodType', '');
    }
  }

  return (
    <>
      <SelectField
        label={t('category')}
        value={selectedOption?.label ?? ''}
        icon={selectedOption?.icon}
        placeholder={t('categoryPlaceholder')}
        errorMessage={errorMessage}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('category')}
        options={options}
        value={field.value}
        onSelect={selectCategory}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
