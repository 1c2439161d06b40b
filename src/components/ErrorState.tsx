import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/requestFailure';
import {describeRequestFailure} from '@/i18n/describeRequestError';

import {EmptyState} from './EmptyState';

type Props = {error: unknown; onRetry: () => void; title?: string};

export function ErrorState({error, onRetry, title}: Props) {
  const {t} = useTranslation(['errors', 'common']);
  const failure = parseRequestFailure(error);
  const isOffline = failure.code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      signColor="unknownFill"
      title={title ?? t(isOffline ? 'offline' : 'loadFailed')}
      message={describeRequestFailure(failure, t)}
      action={{label: t('common:retry'), icon: RotateCw, onPress: onRetry}}
    />
  );
}
