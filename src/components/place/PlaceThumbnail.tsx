import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {IconTile} from '@/components/IconTile';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {getCategory} from '@/domain/categories';

import {CATEGORY_ICONS} from './categoryIcons';

export function PlaceThumbnail({place}: {place: PlaceSummary}) {
  const icon = CATEGORY_ICONS[getCategory(place.categoryId).key];
  if (!place.thumbnailPhotoId) {
    return <IconTile size="large" icon={icon} />;
  }
  return (
    <View className="h-[84px] w-[84px] overflow-hidden rounded-button bg-surface">
      <PhotoImage photoId={place.thumbnailPhotoId} fallbackIcon={icon} />
    </View>
  );
}
