import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type ScrollViewInstance, View} from 'react-native';

import type {PhotoSummary} from '@/api/generated';
import {PhotoImage} from '@/components/photos/PhotoImage';

type Props = {
  photos: PhotoSummary[];
  index: number;
  onIndexChange: (index: number) => void;
};

export function PhotoPager({photos, index, onIndexChange}: Props) {
  const {t} = useTranslation('photos');
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrolledIndexRef = useRef(index);
  const [pageWidth, setPageWidth] = useState(0);

  // A change that came from a swipe must not interrupt that swipe.
  useEffect(() => {
    if (index !== scrolledIndexRef.current) {
      scrolledIndexRef.current = index;
      scrollRef.current?.scrollTo({x: index * pageWidth, animated: false});
    }
  }, [index, pageWidth]);

  function handleScroll(offsetX: number) {
    const scrolledIndex = Math.round(offsetX / pageWidth);
    if (scrolledIndex !== scrolledIndexRef.current) {
      scrolledIndexRef.current = scrolledIndex;
      onIndexChange(scrolledIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="photoPager"
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      className="flex-1"
      onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({x: index * pageWidth, animated: false})
      }
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}>
      {photos.map((photo, pageIndex) => (
        <View
          key={photo.id}
          accessible
          role="img"
          aria-hidden={pageIndex !== index}
          aria-label={t('gallery.photoLabel', {
            tag: t(`tag.${photo.tag}`),
            position: pageIndex + 1,
            total: photos.length,
          })}
          className="h-full"
          style={{width: pageWidth}}>
          {Math.abs(pageIndex - index) <= 1 && (
            <PhotoImage photoId={photo.id} variant="full" />
          )}
        </View>
      ))}
    </ScrollView>
  );
}
