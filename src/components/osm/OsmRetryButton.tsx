import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useOsmLink} from '@/hooks/useOsmLink';
import {usePushMeasurement} from '@/hooks/usePushMeasurement';
import {useShowToast} from '@/hooks/useShowToast';
import {describeRequestError} from '@/i18n/describeRequestError';

type Props = {measurementId: string; name: string};

/** Retries a failed push, or opens the link screen when no working link exists. */
export function OsmRetryButton({measurementId, name}: Props) {
  const {t} = useTranslation(['osm', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {link} = useOsmLink();
  const {mutate, isPending} = usePushMeasurement();

  function retryPush() {
    mutate(measurementId, {
      onError: error =>
        showToast({
          kind: 'error',
          title: t('sync.state.failed'),
          message: describeRequestError(error, t),
        }),
    });
  }

  if (link?.state === 'unavailable') {
    return null;
  }
  return link?.state === 'not_linked' || link?.state === 'revoked' ? (
    <Button
      variant="tint"
      size="small"
      label={t('sync.linkAgain')}
      accessibilityLabel={t('sync.linkAgainLabel', {name})}
      onPress={() => navigation.navigate('OsmLink')}
    />
  ) : (
    <Button
      variant="tint"
      size="small"
      label={t('common:retry')}
      accessibilityLabel={t('sync.retryLabel', {name})}
      isLoading={isPending}
      onPress={retryPush}
    />
  );
}
