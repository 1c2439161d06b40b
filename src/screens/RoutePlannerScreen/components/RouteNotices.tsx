import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {isFarOffset} from '@/domain/route';
import {formatDateTime, formatDistance} from '@/i18n/format';
import {formatWarningKinds} from '@/i18n/routeText';

import type {RouteResult} from '../useRouteState';

export function RouteNotices({result}: {result: RouteResult}) {
  const {t} = useTranslation(['route', 'common']);
  const {route, fetchedAt, staleReason, hasProfileChanged, retry} = result;
  const offsets = [
    {role: 'origin', offsetM: route.originOffsetM},
    {role: 'destination', offsetM: route.destinationOffsetM},
  ] as const;

  return (
    <>
      {hasProfileChanged && (
        <Notice
          isAnnounced
          tone="warning"
          message={t('lastRoute.profileChanged')}
        />
      )}
      {staleReason && (
        <Notice
          isAnnounced
          tone="neutral"
          icon={staleReason === 'offline' ? CloudOff : undefined}
          message={t(`lastRoute.${staleReason}`, {
            time: formatDateTime(fetchedAt, t),
          })}
          action={
            staleReason === 'updateFailed'
              ? {label: t('common:retry'), onPress: retry}
              : undefined
          }
        />
      )}
      {!route.isCompliant && !hasProfileChanged && (
        <Notice tone="danger" message={t('nonCompliant')} />
      )}
      {route.offsetWarningKinds.length > 0 && (
        <Notice
          tone="warning"
          message={t('reason.offsetBarriers', {
            barriers: formatWarningKinds(route.offsetWarningKinds, t),
          })}
        />
      )}
      {offsets
        .filter(({offsetM}) => isFarOffset(offsetM))
        .map(({role, offsetM}) => (
          <Notice
            key={role}
            tone="warning"
            message={t(`${role}.far`, {distance: formatDistance(offsetM, t)})}
          />
        ))}
    </>
  );
}
