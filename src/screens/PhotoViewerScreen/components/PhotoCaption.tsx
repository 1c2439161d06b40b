import {useAtomValue} from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PhotoSummary} from '@/api/generated';
import {queuedPhotoIdsAtom} from '@/atoms/photos';
import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatRelativeDate} from '@/i18n/format';

type Props = {
  photo: PhotoSummary;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
};

export function PhotoCaption({photo, index, photoCount, onIndexChange}: Props) {
  const {t} = useTranslation('photos');
  const isQueued = useAtomValue(queuedPhotoIdsAtom).includes(photo.id);
  const tag = t(`tag.${photo.tag}`);
  useAnnouncement(
    t('gallery.photoLabel', {tag, position: index + 1, total: photoCount}),
  );

  return (
    <View className="flex-row items-center gap-3 px-5 py-4">
      <IconButton
        icon={ChevronLeft}
        color="textInverse"
        className="rounded-full bg-surfaceInverseRaised"
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View accessible className="flex-1">
        <AppText
          size="heading"
          weight="bold"
          color="textInverse"
          className="text-center">
          {tag}
        </AppText>
        <AppText
          size="caption"
          color="textInverseSecondary"
          className="text-center">
          {isQueued
            ? t('viewer.pending')
            : t('viewer.added', {date: formatRelativeDate(photo.createdAt, t)})}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        color="textInverse"
        className="rounded-full bg-surfaceInverseRaised"
        label={t('viewer.next')}
        isDisabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}
