import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {FitBadge} from '@/components/place/FitBadge';
import {calculateRouteStatus, summarizeRoute} from '@/domain/route';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatDistance, formatDuration} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';

import type {RouteResult} from '../useRouteState';

export function RouteHeadline({result}: {result: RouteResult}) {
  const {t} = useTranslation('route');
  const {route, hasProfileChanged} = result;
  const status = calculateRouteStatus(summarizeRoute(route));
  // A barrier is the more cautious result, so it outlasts a change of the profile.
  const isOutdated = hasProfileChanged && status !== 'notAccessible';
  const statusLabel = t(`status.${isOutdated ? 'outdated' : status}`);
  const duration = formatDuration(route.durationS, t);
  const distance = formatDistance(route.distanceM, t);
  useAnnouncement(joinLabels(duration, distance, statusLabel));

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
          <AppText role="heading" size="title" weight="bold">
            {duration}
          </AppText>
          <AppText size="heading" color="textSecondary">
            {distance}
          </AppText>
        </View>
        <View className="max-w-full">
          <FitBadge
            status={isOutdated ? 'unknown' : status}
            label={statusLabel}
          />
        </View>
      </View>
      <AppText size="secondary" color="textSecondary">
        {t('slopes')}
      </AppText>
    </View>
  );
}
