import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';

import {PhotoImage} from './PhotoImage';

const SIZE_CLASSES = {
  small: 'min-h-[88px] min-w-[111px]',
  large: 'min-h-[124px] min-w-[150px]',
};

type Props = {place: PlaceDetail; size: keyof typeof SIZE_CLASSES};

/** A place's thumbnails, which scroll into the parent's 20 pt side padding. */
export function PhotoStrip({place, size}: Props) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  return (
    <View className="-mx-5">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        data={place.photos}
        initialNumToRender={4}
        windowSize={3}
        renderItem={({item: photo, index}) => (
          <AppPressable
            role="button"
            label={t('gallery.photoLabel', {
              tag: t(`tag.${photo.tag}`),
              position: index + 1,
              total: place.photos.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                placeId: place.id,
                photoId: photo.id,
              })
            }
            className={clsx(
              'items-start justify-end overflow-hidden rounded-tile bg-surface p-1.5',
              SIZE_CLASSES[size],
            )}>
            <PhotoImage photoId={photo.id} />
            <View className="rounded-badge bg-surfaceInverse px-2 py-0.5">
              <AppText size="caption" weight="semibold" color="textInverse">
                {t(`tag.${photo.tag}`)}
              </AppText>
            </View>
          </AppPressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({content: {gap: 8, paddingHorizontal: 20}});
