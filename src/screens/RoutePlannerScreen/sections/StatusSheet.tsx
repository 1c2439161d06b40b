import {useAtomValue} from 'jotai';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {lastRouteAtom, type PlannedRoute} from '@/atoms/lastRoute';
import {AppText} from '@/components/AppText';
import {DraggableSheet} from '@/components/DraggableSheet';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {formatDateTime, formatDistance} from '@/i18n/format';
import {joinParts} from '@/i18n/placeText';

import {EndpointOptions} from '../components/EndpointOptions';
import {RouteError} from '../components/RouteError';
import {RouteSkeleton} from '../components/RouteSkeleton';
import type {RoutePlan} from '../useRoutePlan';
import type {RouteState} from '../useRouteState';
import type {EndpointEdit} from './EndpointEditor';

const MAX_HEIGHT_RATIO = 0.55;

type Props = {
  state: Exclude<RouteState, {status: 'success'}>;
  onEdit: (edit: EndpointEdit) => void;
  onPlanChange: (changes: Partial<RoutePlan>) => void;
  onRestoreRoute: (plannedRoute: PlannedRoute) => void;
  onHeightChange: (height: number) => void;
};

/** The sheet of every state without a route. */
export function StatusSheet({
  state,
  onEdit,
  onPlanChange,
  onRestoreRoute,
  onHeightChange,
}: Props) {
  const {t} = useTranslation('route');
  const lastRoute = useAtomValue(lastRouteAtom);

  const content = match(state)
    .with({status: 'incomplete'}, ({missingRole: role}) => (
      <View className="gap-1">
        <AppText role="heading" size="subtitle" weight="bold">
          {t(`${role}.question`)}
        </AppText>
        <EndpointOptions
          onUseLocation={
            role === 'origin'
              ? () => onPlanChange({origin: 'locating'})
              : undefined
          }
          onSearch={() => onEdit({role, method: 'search'})}
          onPick={() => onEdit({role, method: 'pick'})}
        />
      </View>
    ))
    .with({status: 'error'}, ({error, retry}) => (
      <RouteError
        error={error}
        onRetry={retry}
        onEdit={role => onEdit({role, method: 'search'})}
      />
    ))
    .otherwise(({status}) => <RouteSkeleton label={t(status)} />);

  return (
    <DraggableSheet
      // A new status reopens a collapsed sheet.
      key={state.status}
      name={t('sheetName')}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={onHeightChange}>
      {content}
      {lastRoute && (
        <View className="border-t border-divider pt-1">
          <ListRow
            leading={<IconTile size="small" icon={History} />}
            title={t('lastRoute.title', {
              destination: lastRoute.destination.label,
            })}
            subtitle={joinParts([
              formatDistance(lastRoute.route.distanceM, t),
              formatDateTime(lastRoute.fetchedAt, t),
            ])}
            onPress={() => onRestoreRoute(lastRoute)}
          />
        </View>
      )}
    </DraggableSheet>
  );
}
