import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PhotoTag} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {MAX_PHOTO_COUNT} from '@/domain/photos';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {PhotoDraft} from '@/hooks/usePhotoDraft';
import {useServices} from '@/hooks/useServices';

import {DraftPhotoRow} from './DraftPhotoRow';

const SOURCES = [
  {source: 'camera', icon: Camera},
  {source: 'library', icon: Images},
] as const;

type Props = {
  draft: PhotoDraft;
  defaultTag?: PhotoTag;
};

/** Picks, compresses and tags up to MAX_PHOTO_COUNT photos. */
export function PhotosField({draft, defaultTag = 'entrance'}: Props) {
  const {t} = useTranslation('photos');
  const {permissions} = useServices();
  const {photos} = draft;
  const {pickPhotos, activeSource, failure} = draft.picker;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const countText = t(
    remainingCount > 0 ? 'field.count' : 'field.limitReached',
    {selectedCount: photos.length, maxCount: MAX_PHOTO_COUNT},
  );
  useAnnouncement(photos.length > 0 ? countText : null);

  return (
    <View className="gap-3">
      {photos.map((photo, index) => (
        <DraftPhotoRow
          key={photo.id}
          photo={photo}
          position={index + 1}
          onTagChange={tag => draft.changeTag(photo.id, tag)}
          onRemove={() => draft.discardPhoto(photo.id)}
        />
      ))}
      {failure && (
        <Notice
          isAnnounced
          tone="warning"
          title={t(`failure.${failure}.title`)}
          message={t(`failure.${failure}.message`)}
          action={
            failure === 'cameraBlocked'
              ? {
                  label: t('field.openSettings'),
                  onPress: () => permissions.openSettings(),
                }
              : undefined
          }
        />
      )}
      {remainingCount > 0 && (
        <ButtonRow>
          {SOURCES.map(({source, icon}) => (
            <Button
              key={source}
              variant="tint"
              icon={icon}
              label={t(`field.${source}`)}
              isLoading={activeSource === source}
              isDisabled={activeSource !== null && activeSource !== source}
              onPress={() => {
                pickPhotos(source, remainingCount, defaultTag);
              }}
            />
          ))}
        </ButtonRow>
      )}
      {photos.length > 0 && (
        <AppText size="caption" color="textSecondary" className="text-center">
          {countText}
        </AppText>
      )}
    </View>
  );
}
