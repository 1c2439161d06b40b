import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpFromDot from 'lucide-react-native/icons/arrow-up-from-dot';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Maneuver, RouteStep} from '@/api/generated';
import type {PlannedRoute} from '@/atoms/lastRoute';
import type {IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {assignWarningsToSteps} from '@/domain/route';
import {formatDistance} from '@/i18n/format';
import type {MapMarker} from '@/services/mapView';

import {createPointMarker} from '../routeMarkers';
import {formatInstruction} from '../stepText';
import {NestedRows} from './NestedRows';
import {RouteRow} from './RouteRow';
import {WarningList} from './WarningList';

const MANEUVER_ICONS: Record<Maneuver, IconComponent> = {
  depart: ArrowUpFromDot,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: Undo2,
  arrive: Flag,
};

type Props = {
  plannedRoute: PlannedRoute;
  onSelectMarker: (marker: MapMarker) => void;
};

export function TurnList({
  plannedRoute: {route, destination},
  onSelectMarker,
}: Props) {
  const {t, i18n} = useTranslation('route');
  const turns = assignWarningsToSteps(route).map((entry, index) => ({
    ...entry,
    instruction: formatInstruction(entry.step, route.steps[index - 1], i18n),
  }));

  function formatSubtitle({maneuver, wayType, distanceM}: RouteStep): string {
    return maneuver === 'arrive'
      ? destination.label
      : t(`turns.lengths.${wayType}`, {distance: formatDistance(distanceM, t)});
  }

  function selectStep(step: RouteStep, label: string) {
    const point = route.geometry[step.geometryIndex];
    if (point) {
      onSelectMarker(createPointMarker('step', {...point, label}));
    }
  }

  return (
    <View className="gap-1">
      {turns.map(({step, warnings, instruction}, index) => (
        <Fragment key={index}>
          <RouteRow
            leading={
              <IconTile
                size="small"
                tone="primary"
                icon={MANEUVER_ICONS[step.maneuver]}
              />
            }
            title={instruction}
            subtitle={formatSubtitle(step)}
            onPress={() => selectStep(step, instruction)}
          />
          {warnings.length > 0 && (
            <NestedRows>
              <WarningList
                warnings={warnings}
                startM={step.distanceFromStartM}
                onSelectMarker={onSelectMarker}
              />
            </NestedRows>
          )}
        </Fragment>
      ))}
    </View>
  );
}
