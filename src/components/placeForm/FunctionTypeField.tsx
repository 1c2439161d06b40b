import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {CategoryId} from '@/api/generated';
import {getCategory} from '@/domain/categories';
import {formatFunctionType} from '@/i18n/placeText';

import {OptionSheet} from '../OptionSheet';
import {SelectField} from '../SelectField';
import {FUNCTION_TYPES} from './typeOptions';
import {usePlaceField} from './usePlaceField';

export function FunctionTypeField({categoryId}: {categoryId: CategoryId}) {
  const {t, i18n} = useTranslation('placeForm');
  const {field} = usePlaceField('functionType');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const listedTypes = FUNCTION_TYPES[getCategory(categoryId).key];
  if (!listedTypes) {
    return null;
  }
  const formatType = (functionType: string) =>
    functionType && formatFunctionType({categoryId, functionType}, i18n);
  // An imported place can have a value that is not listed.
  const options = [...new Set([...listedTypes, field.value, ''])].map(
    value => ({value, label: formatType(value) || t('notSet')}),
  );

  return (
    <>
      <SelectField
        label={t('functionType')}
        value={formatType(field.value)}
        placeholder={t('notSet')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('functionType')}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
