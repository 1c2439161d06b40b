import {useAtomValue} from 'jotai';
import Car from 'lucide-react-native/icons/car';
import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Card} from '@/components/Card';
import {FitBadge} from '@/components/place/FitBadge';
import {FitIcon} from '@/components/place/FitIcon';
import {TagList} from '@/components/visit/TagList';
import {useOpenRoute} from '@/components/visit/useOpenRoute';
import type {RankedBay} from '@/domain/parkingRanking';
import {calculateRouteStatus} from '@/domain/route';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {usePlaceActions} from '@/hooks/usePlaceActions';
import {useUnnamedPlaceAddress} from '@/hooks/useUnnamedPlaceAddress';
import {formatFitTitle} from '@/i18n/fitText';
import {formatDistance} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';
import {formatRouteReason} from '@/i18n/routeText';
import {
  formatBayFeatures,
  formatBayName,
  formatBayReason,
  formatPlaceWarnings,
  formatRouteLength,
} from '@/i18n/visitText';

type Props = {bay: RankedBay; destination: PlaceSummary};

export function BayRow({bay, destination}: Props) {
  const {t, i18n} = useTranslation('visit');
  const profile = useAtomValue(profileAtom);
  const openPlaceDetail = useOpenPlaceDetail();
  const openRoute = useOpenRoute();
  const {openDirections} = usePlaceActions();
  const address = useUnnamedPlaceAddress(bay.place);

  const {place, fit, route} = bay;
  const name = formatBayName(place, i18n);
  const fitTitle = formatFitTitle(fit.reason, i18n);
  const fitReason = formatBayReason(bay, profile, i18n);
  const tags = [
    ...formatPlaceWarnings(place, i18n),
    ...formatBayFeatures(place, i18n),
  ];
  const routeStatus = route ? calculateRouteStatus(route) : 'unknown';
  const routeReason = route
    ? formatRouteReason(route, t)
    : t('route.unchecked');
  const isRouteBlocked = routeStatus === 'notAccessible';
  const routeText = isRouteBlocked
    ? t('parking.routeBlocked', {reason: routeReason})
    : routeReason;
  const lengthText =
    (route && formatRouteLength(route, i18n)) ??
    t('parking.straightDistance', {
      distance: formatDistance(bay.straightDistanceM, t),
    });

  return (
    <Card tone="outlined" className="mt-3 gap-3">
      <AppPressable
        role="button"
        label={joinLabels(
          fitTitle,
          name,
          address,
          fitReason,
          ...tags,
          lengthText,
          routeText,
        )}
        onPress={() => openPlaceDetail(place)}
        className="gap-0.5">
        <FitBadge {...fit} label={fitTitle} />
        <AppText size="heading" weight="bold" className="mt-1">
          {name}
        </AppText>
        {address ? (
          <AppText size="secondary" weight="semibold">
            {address}
          </AppText>
        ) : null}
        <AppText size="secondary">{fitReason}</AppText>
        <TagList labels={tags} />
        <View className="mt-2.5 flex-row gap-2">
          <FitIcon status={routeStatus} />
          <View className="flex-1">
            <AppText size="secondary" weight="semibold">
              {lengthText}
            </AppText>
            <AppText
              size="caption"
              color={isRouteBlocked ? 'notAccessible' : 'textSecondary'}>
              {routeText}
            </AppText>
          </View>
        </View>
      </AppPressable>
      <ButtonRow>
        <Button
          variant="tint"
          size="small"
          icon={Car}
          label={t('parking.drive')}
          accessibilityLabel={joinLabels(t('parking.drive'), name, address)}
          onPress={() => openDirections(place)}
        />
        <Button
          variant="neutral"
          size="small"
          icon={RouteIcon}
          label={t('parking.route')}
          accessibilityLabel={joinLabels(t('parking.route'), name, address)}
          onPress={() => openRoute(place, destination)}
        />
      </ButtonRow>
    </Card>
  );
}
