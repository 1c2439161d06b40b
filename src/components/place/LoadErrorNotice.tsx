import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {Notice} from '@/components/Notice';
import {describeRequestError} from '@/i18n/describeRequestError';
import {formatDateTime} from '@/i18n/format';

type Props = {error: Error; fetchedAt: number | null; onRetry: () => void};

/** Shown above a place whose summary or earlier detail is still available. */
export function LoadErrorNotice({error, fetchedAt, onRetry}: Props) {
  const {t} = useTranslation(['place', 'common']);
  const isOffline = useAtomValue(isOfflineAtom);
  const causeMessage = isOffline
    ? t('loadError.offlineBody')
    : describeRequestError(error, t);
  return (
    <Notice
      isAnnounced
      tone="neutral"
      icon={CloudOff}
      title={t(isOffline ? 'loadError.offlineTitle' : 'loadError.title')}
      message={
        fetchedAt === null
          ? causeMessage
          : t('loadError.savedAt', {dateTime: formatDateTime(fetchedAt, t)})
      }
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  );
}
