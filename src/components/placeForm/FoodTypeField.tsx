import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatFoodTypes} from '@/i18n/placeText';

import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {SelectField} from '../SelectField';
import {toggleItem} from './toggleItem';
import {FOOD_TYPES} from './typeOptions';
import {usePlaceField} from './usePlaceField';

/** foodType is OSM's `cuisine`: values joined by semicolons. */
export function FoodTypeField() {
  const {t, i18n} = useTranslation(['placeForm', 'common']);
  const {field, errorMessage} = usePlaceField('foodType');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedTypes = field.value.split(/\s*;\s*/).filter(Boolean);
  // An imported value that is not listed keeps its chip after it is unchecked.
  const [offeredTypes] = useState([
    ...new Set([...FOOD_TYPES, ...selectedTypes]),
  ]);
  const formatTypes = (foodType: string) =>
    formatFoodTypes(foodType, i18n).join(', ');
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SelectField
        label={t('foodType')}
        value={formatTypes(field.value)}
        placeholder={t('notSet')}
        errorMessage={errorMessage}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('foodType')}
        onClose={closeSheet}
        actions={<Button label={t('common:done')} onPress={closeSheet} />}>
        <View className="flex-row flex-wrap gap-2">
          {offeredTypes.map(type => (
            <Chip
              key={type}
              role="checkbox"
              label={formatTypes(type)}
              isSelected={selectedTypes.includes(type)}
              onPress={() =>
                field.onChange(toggleItem(selectedTypes, type).join(';'))
              }
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
