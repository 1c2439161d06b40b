import {useAtomValue} from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {actionQueueAtom, uploadProgressAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon, type IconComponent} from '@/components/Icon';
import {PhotoImage} from '@/components/photos/PhotoImage';
import type {DraftPhoto} from '@/domain/photos';
import {describeRequestFailure} from '@/i18n/describeRequestError';
import type {PendingAction} from '@/offline/queue/pendingAction';
import type {ColorName} from '@/theme/tokens';
import {useIsLargeText} from '@/theme/useIsLargeText';

const APPEARANCES = {
  uploaded: {icon: Check, color: 'accessible'},
  uploading: {icon: ArrowUp, color: 'primary'},
  waiting: {icon: Clock, color: 'textSecondary'},
  offline: {icon: Clock, color: 'unknown'},
  failed: {icon: CircleAlert, color: 'notAccessible'},
} satisfies Record<string, {icon: IconComponent; color: ColorName}>;

type Props = {
  photo: DraftPhoto;
  /** Starts at 1. */
  position: number;
  /** undefined once the photo is uploaded. */
  action: PendingAction | undefined;
};

export function UploadRow({photo, position, action}: Props) {
  const {t} = useTranslation(['photos', 'common']);
  const queue = useAtomValue(actionQueueAtom);
  const progress = useAtomValue(uploadProgressAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const isLargeText = useIsLargeText();

  function getStatus(): keyof typeof APPEARANCES {
    if (action?.status !== 'pending') {
      return action ? 'failed' : 'uploaded';
    }
    if (isOffline) {
      return 'offline';
    }
    // With lastError, the progress is that of an attempt that failed.
    return progress?.photoId === photo.id &&
      action.mayBeApplied &&
      !action.lastError
      ? 'uploading'
      : 'waiting';
  }

  const status = getStatus();
  const {icon, color} = APPEARANCES[status];
  const percent = Math.round((progress?.fraction ?? 0) * 100);
  const failure = action?.status === 'failed' ? action.lastError : null;
  const retryButton = action?.status === 'failed' && (
    <Button
      variant="tint"
      size="small"
      label={t('common:retry')}
      accessibilityLabel={t('upload.retryLabel', {position})}
      onPress={() => queue?.retryAction(action.id)}
    />
  );

  return (
    <View className="gap-2 border-b border-divider py-3">
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="h-16 w-16 overflow-hidden rounded-tile bg-surface">
          <PhotoImage photoId={photo.id} fallbackIcon={ImageIcon} />
        </View>
        <View accessible className="flex-1 gap-0.5">
          <AppText weight="semibold">{t(`tag.${photo.tag}`)}</AppText>
          <View className="flex-row items-center gap-1">
            <Icon icon={icon} size={16} color={color} />
            <AppText
              size="secondary"
              weight="semibold"
              color={color}
              className="shrink">
              {t(`upload.${status}`, {percent})}
            </AppText>
          </View>
          {status === 'uploading' && (
            <View
              role="progressbar"
              aria-label={t('upload.progressLabel', {position})}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="mt-1 h-1.5 overflow-hidden rounded-full bg-placeholder">
              <View
                className="h-full min-w-2 rounded-full bg-primary"
                style={{width: `${percent}%`}}
              />
            </View>
          )}
        </View>
        {!isLargeText && retryButton}
      </View>
      {failure && (
        <AppText size="caption" color="textSecondary">
          {describeRequestFailure(failure, t)}
        </AppText>
      )}
      {isLargeText && retryButton}
    </View>
  );
}
