import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {PhotoStrip} from '@/components/photos/PhotoStrip';
import {SectionHeading} from '@/components/SectionHeading';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

type Props = {place: PlaceSummary; detail: PlaceDetail | undefined};

export function PhotosSection({place, detail}: Props) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function openAddPhotos() {
    requireSignIn('addPhotos', () =>
      navigation.navigate('AddPhotos', {placeId: place.id}),
    );
  }

  function renderPhotos() {
    if (detail?.photos.length) {
      return <PhotoStrip place={detail} size="large" />;
    }
    if (!detail && place.thumbnailPhotoId) {
      return (
        <View className="h-[124px] w-[150px] overflow-hidden rounded-tile bg-surface">
          <PhotoImage photoId={place.thumbnailPhotoId} />
        </View>
      );
    }
    return (
      <Card tone="neutral" padding="rows">
        <ListRow
          icon={Camera}
          title={t('gallery.emptyTitle')}
          subtitle={t('gallery.emptyMessage')}
        />
      </Card>
    );
  }

  return (
    <View>
      <SectionHeading
        title={t('gallery.title')}
        action={
          detail?.status === 'closed'
            ? undefined
            : {label: t('gallery.add'), onPress: openAddPhotos}
        }
      />
      {renderPhotos()}
    </View>
  );
}
