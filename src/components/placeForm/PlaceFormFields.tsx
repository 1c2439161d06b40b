import clsx from 'clsx';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getCategory} from '@/domain/categories';
import {isNameRequired, type PlaceFormValues} from '@/domain/placeForm';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {SectionHeading} from '../SectionHeading';
import {CategoryField} from './CategoryField';
import {FoodTypeField} from './FoodTypeField';
import {FunctionTypeField} from './FunctionTypeField';
import {OpeningHoursField} from './OpeningHoursField';
import {PlaceTextField} from './PlaceTextField';
import {FOOD_CATEGORY_KEYS} from './typeOptions';

export function PlaceFormFields({storedHours}: {storedHours?: string | null}) {
  const {t} = useTranslation('placeForm');
  const categoryId = useWatch<PlaceFormValues, 'categoryId'>({
    name: 'categoryId',
  });
  const isLargeText = useIsLargeText();

  return (
    <>
      <CategoryField />
      <PlaceTextField
        name="name"
        label={t(isNameRequired(categoryId) ? 'name' : 'optionalName')}
      />
      <SectionHeading title={t('optionalTitle')} className="-mb-3" />
      <PlaceTextField name="address" label={t('address')} />
      <View className={isLargeText ? 'gap-4' : 'flex-row gap-2'}>
        <View className={clsx(!isLargeText && 'w-1/3')}>
          <PlaceTextField
            name="postalCode"
            label={t('postalCode')}
            inputMode="numeric"
          />
        </View>
        <View className={clsx(!isLargeText && 'flex-1')}>
          <PlaceTextField name="city" label={t('city')} />
        </View>
      </View>
      {categoryId !== null && <FunctionTypeField categoryId={categoryId} />}
      {categoryId !== null &&
        FOOD_CATEGORY_KEYS.includes(getCategory(categoryId).key) && (
          <FoodTypeField />
        )}
      <View>
        <SectionHeading title={t('hours.title')} />
        <OpeningHoursField storedText={storedHours} />
      </View>
    </>
  );
}
