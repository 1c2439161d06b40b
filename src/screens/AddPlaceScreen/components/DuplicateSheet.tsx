import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {getCategory} from '@/domain/categories';
import type {NearbyPlace} from '@/hooks/useNearbyPlaces';
import {formatDistance} from '@/i18n/format';
import {
  formatPlaceName,
  formatPlaceSubtitle,
  joinParts,
} from '@/i18n/placeText';

type Props = {
  duplicates: NearbyPlace[];
  onSelect: (place: PlaceSummary) => void;
  onAddNew: () => void;
  onClose: () => void;
};

export function DuplicateSheet({
  duplicates,
  onSelect,
  onAddNew,
  onClose,
}: Props) {
  const {t, i18n} = useTranslation('placeForm');
  return (
    <BottomSheet
      isVisible
      title={t('duplicate.title')}
      onClose={onClose}
      actions={
        <Button
          variant="neutral"
          label={t('duplicate.different')}
          onPress={onAddNew}
        />
      }>
      <View className="gap-3">
        <AppText color="textSecondary">
          {t('duplicate.message', {count: duplicates.length})}
        </AppText>
        {duplicates.map(({place, distanceM}) => {
          const name = formatPlaceName(place, i18n);
          const distance = formatDistance(distanceM, t);
          return (
            <Card
              key={place.id}
              tone="outlined"
              padding="rows"
              className="pb-3.5 pt-1">
              <ListRow
                leading={
                  <IconTile
                    icon={CATEGORY_ICONS[getCategory(place.categoryId).key]}
                  />
                }
                title={name}
                subtitle={joinParts([
                  formatPlaceSubtitle(place, i18n),
                  t('duplicate.distance', {distance}),
                ])}
              />
              <Button
                size="small"
                label={t('duplicate.same')}
                accessibilityLabel={t('duplicate.sameLabel', {name})}
                onPress={() => onSelect(place)}
              />
            </Card>
          );
        })}
      </View>
    </BottomSheet>
  );
}
