import ChefHat from 'lucide-react-native/icons/chef-hat';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {SectionHeading} from '@/components/SectionHeading';
import {getCategory} from '@/domain/categories';
import {usePlaceContacts} from '@/hooks/usePlaceContacts';
import {
  formatCategory,
  formatFoodTypes,
  formatFunctionType,
  joinParts,
} from '@/i18n/placeText';

export function InformationSection({place}: {place: PlaceDetail}) {
  const {t, i18n} = useTranslation('place');
  const {phone, website} = usePlaceContacts(place);
  const category = formatCategory(place, i18n);
  const functionType = formatFunctionType(place, i18n);
  const foodTypes = joinParts(formatFoodTypes(place.foodType, i18n));

  // The category alone would only repeat the title.
  if (functionType === category && !foodTypes && !phone && !website) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={t('information.title')} />
      <ListRow
        leading={
          <IconTile
            size="small"
            icon={CATEGORY_ICONS[getCategory(place.categoryId).key]}
          />
        }
        title={functionType}
        subtitle={
          functionType === category ? t('information.category') : category
        }
      />
      {foodTypes ? (
        <ListRow
          leading={<IconTile size="small" icon={ChefHat} />}
          title={foodTypes}
          subtitle={t('information.foodType')}
        />
      ) : null}
      {phone && (
        <ListRow
          role="link"
          leading={<IconTile size="small" icon={Phone} />}
          title={phone.text}
          subtitle={t('information.phone')}
          onPress={phone.open}
        />
      )}
      {website && (
        <ListRow
          role="link"
          leading={<IconTile size="small" icon={Globe} />}
          title={website.text}
          subtitle={t('information.website')}
          onPress={website.open}
        />
      )}
    </View>
  );
}
