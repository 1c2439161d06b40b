import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {View} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {queuedPhotoIdsAtom, thumbnailCacheAtom} from '@/atoms/photos';
import {Icon, type IconComponent} from '@/components/Icon';
import {useServices} from '@/hooks/useServices';
import {getPhotoFileName} from '@/offline/queue/pendingAction';

type Props = {
  photoId: string;
  /** `full` is uncropped, and shows the thumbnail until the full image covers it. */
  variant?: 'thumbnail' | 'full';
  fallbackIcon?: IconComponent;
};

/** Fills its parent, which sets the size, the corners, the background and the label. */
export function PhotoImage({
  photoId,
  variant = 'thumbnail',
  fallbackIcon = ImageOff,
}: Props) {
  const {api, files, CachedImage} = useServices();
  const cache = useAtomValue(thumbnailCacheAtom);
  const isQueued = useAtomValue(queuedPhotoIdsAtom).includes(photoId);
  const isOffline = useAtomValue(isOfflineAtom);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  const thumbnail = useQuery({
    // isOffline in the key repeats a failed download after reconnecting.
    queryKey: ['thumbnail', photoId, isOffline],
    queryFn: () => cache.loadThumbnail(photoId),
    placeholderData: () => cache.findThumbnailUri(photoId),
    enabled: !isQueued,
    // The file can be evicted once nothing shows it.
    gcTime: 0,
  });
  const uri = isQueued
    ? files.getFileUri(getPhotoFileName(photoId))
    : thumbnail.data;
  const hasFailed = uri ? uri === failedUri : thumbnail.isError;
  const resizeMode = variant === 'full' ? 'contain' : 'cover';

  function handleFileError(fileUri: string) {
    setFailedUri(fileUri);
    cache.removeThumbnails([photoId]);
  }

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {hasFailed && (
        <Icon icon={fallbackIcon} size={28} color="controlBorder" />
      )}
      {uri && !hasFailed ? (
        <CachedImage
          uri={uri}
          resizeMode={resizeMode}
          onError={() => handleFileError(uri)}
        />
      ) : null}
      {variant === 'full' && !isQueued && (
        <CachedImage
          key={String(isOffline)}
          uri={`${api.baseUrl}/photos/${photoId}`}
          resizeMode={resizeMode}
        />
      )}
    </View>
  );
}
