import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import {calculateRouteStatus, type RouteSummary} from '@/domain/route';
import {formatRouteReason} from '@/i18n/routeText';
import {formatRouteLength} from '@/i18n/visitText';

import {VisitRow} from './VisitRow';

type Props = {
  title: string;
  /** null when the route could not be requested. */
  route: RouteSummary | 'loading' | null;
  onPress?: () => void;
};

export function RouteRow({route, ...rowProps}: Props) {
  const {t, i18n} = useTranslation(['visit', 'route']);
  if (route === 'loading') {
    return <VisitRow {...rowProps} icon={RouteIcon} status="loading" />;
  }
  if (route === null) {
    return (
      <VisitRow
        {...rowProps}
        icon={RouteIcon}
        status="unknown"
        lines={[t('route.unchecked')]}
      />
    );
  }
  const status = calculateRouteStatus(route);
  return (
    <VisitRow
      {...rowProps}
      icon={RouteIcon}
      status={status}
      lines={[
        formatRouteLength(route, i18n),
        formatRouteReason(route, t),
        route.isCompliant ? t('route:slopes') : undefined,
      ]}
    />
  );
}
