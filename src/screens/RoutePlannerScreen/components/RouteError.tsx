import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match, P} from 'ts-pattern';

import {parseRequestFailure} from '@/api/requestFailure';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {describeRequestFailure} from '@/i18n/describeRequestError';
import {joinLabels} from '@/i18n/joinLabels';

import type {EndpointRole} from '../useRoutePlan';

/** The same request would fail again, so these offer to change an endpoint. */
const noRouteCodePattern = P.union(
  'origin_off_network',
  'destination_off_network',
  'route_too_long',
  'route_not_found',
);

type Props = {
  /** null while the device is offline. */
  error: Error | null;
  onRetry: () => void;
  onEdit: (role: EndpointRole) => void;
};

export function RouteError({error, onRetry, onEdit}: Props) {
  const {t} = useTranslation(['route', 'common']);
  const retryAction = {
    label: t('common:retry'),
    icon: RotateCw,
    onPress: onRetry,
  };
  const {icon, title, message, action} = match(
    error && parseRequestFailure(error),
  )
    .with(null, () => ({
      icon: CloudOff,
      title: t('errors.offline'),
      message: t('errors.offlineMessage'),
      action: retryAction,
    }))
    .with({code: noRouteCodePattern}, ({code}) => {
      const role = code === 'origin_off_network' ? 'origin' : 'destination';
      return {
        icon: RouteOff,
        title: t('reason.noRoute'),
        message: t(`errors.codes.${code}`),
        action: {label: t(`${role}.change`), onPress: () => onEdit(role)},
      };
    })
    .otherwise(failure => ({
      icon: TriangleAlert,
      title: t('errors.failed'),
      message:
        failure.code === 'routing_unavailable'
          ? t('errors.codes.routing_unavailable')
          : describeRequestFailure(failure, t),
      action: retryAction,
    }));
  useAnnouncement(joinLabels(title, message));

  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        <IconTile tone="warning" icon={icon} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" size="heading" weight="bold">
            {title}
          </AppText>
          <AppText size="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} />
    </View>
  );
}
