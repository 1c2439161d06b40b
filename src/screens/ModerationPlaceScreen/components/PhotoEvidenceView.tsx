import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import type {PhotoEvidence} from '@/api/generated';
import {Button} from '@/components/Button';
import {ModerationButton} from '@/components/moderation/ModerationButton';
import {useModerationPhotoQuery} from '@/hooks/useModerationQueries';
import {formatAuthor} from '@/i18n/formatAuthor';

export function PhotoEvidenceView({photo}: {photo: PhotoEvidence}) {
  const {t, i18n} = useTranslation('moderation');
  const {data: uri, isError, refetch} = useModerationPhotoQuery(photo.id);
  const label = t('photo', {author: formatAuthor(photo.author, i18n)});
  const isHidden = photo.status === 'hidden';

  return (
    <View className="gap-2">
      <View className="h-52 justify-center overflow-hidden rounded-tile bg-surface">
        {uri && (
          <Image
            accessible
            alt={label}
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            className="h-full w-full"
          />
        )}
        {isError && (
          <Button
            variant="text"
            label={t('photoFailed')}
            onPress={() => refetch()}
          />
        )}
      </View>
      <ModerationButton
        kind={isHidden ? 'unhide_photo' : 'hide_photo'}
        icon={isHidden ? Eye : EyeOff}
        targetId={photo.id}
        targetLabel={label}
        placeId={photo.placeId}
      />
    </View>
  );
}
