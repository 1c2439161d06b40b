import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {PhotoActionButton} from './components/PhotoActionButton';
import {PhotoCaption} from './components/PhotoCaption';
import {PhotoPager} from './components/PhotoPager';
import {ViewerLayout} from './components/ViewerLayout';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation(['photos', 'common']);
  const query = usePlaceQuery(route.params.placeId);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const place = query.detail;
  if (!place || query.isNotFound) {
    return <PlaceUnavailable query={query} />;
  }

  const {photos} = place;
  const index = photos.findIndex(({id}) => id === photoId);
  const photo = photos[index];
  if (!photo) {
    return (
      <ScreenLayout header={<ScreenHeader leading="close" />}>
        <EmptyState
          icon={ImageOff}
          message={t('viewer.unavailable')}
          action={{label: t('common:back'), onPress: navigation.goBack}}
        />
      </ScreenLayout>
    );
  }

  const selectIndex = (newIndex: number) =>
    setPhotoId(photos[newIndex]?.id ?? photoId);
  return (
    <ViewerLayout
      title={t('viewer.position', {position: index + 1, total: photos.length})}
      trailing={<PhotoActionButton place={place} photoId={photoId} />}>
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
      <PhotoCaption
        photo={photo}
        index={index}
        photoCount={photos.length}
        onIndexChange={selectIndex}
      />
    </ViewerLayout>
  );
}
