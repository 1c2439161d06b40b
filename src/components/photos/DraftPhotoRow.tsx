import {clsx} from 'clsx';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PhotoTag} from '@/api/generated';
import {zPhotoTag} from '@/api/generated/zod.gen';
import {AppPressable} from '@/components/AppPressable';
import {Chip} from '@/components/Chip';
import {Icon} from '@/components/Icon';
import type {DraftPhoto} from '@/domain/photos';
import {useServices} from '@/hooks/useServices';
import {getPhotoFileName} from '@/offline/queue/pendingAction';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  photo: DraftPhoto;
  /** Starts at 1. */
  position: number;
  onTagChange: (tag: PhotoTag) => void;
  onRemove: () => void;
};

export function DraftPhotoRow({photo, position, onTagChange, onRemove}: Props) {
  const {t} = useTranslation('photos');
  const {files, CachedImage} = useServices();
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'gap-3 border-b border-divider pb-3',
        !isLargeText && 'flex-row',
      )}>
      <View
        className={clsx(
          'items-end overflow-hidden rounded-tile bg-surface',
          isLargeText ? 'h-44' : 'min-h-24 w-[30%]',
        )}>
        <CachedImage
          uri={files.getFileUri(getPhotoFileName(photo.id))}
          resizeMode="cover"
        />
        <AppPressable
          role="button"
          label={t('field.remove', {position})}
          onPress={onRemove}
          className="items-end p-1.5">
          <View className="rounded-full bg-surfaceInverse p-1">
            <Icon icon={X} size={16} color="textInverse" strokeWidth={2.5} />
          </View>
        </AppPressable>
      </View>
      <View
        role="radiogroup"
        aria-label={t('field.tagLabel', {position})}
        className={clsx('flex-row flex-wrap gap-2', !isLargeText && 'flex-1')}>
        {zPhotoTag.options.map(tag => (
          <View key={tag} className="min-w-[47%] max-w-full grow">
            <Chip
              role="radio"
              label={t(`tag.${tag}`)}
              isSelected={tag === photo.tag}
              onPress={() => onTagChange(tag)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
