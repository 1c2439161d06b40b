import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Fence from 'lucide-react-native/icons/fence';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Grip from 'lucide-react-native/icons/grip';
import Stairs from 'lucide-react-native/icons/stairs-arrow-up-right';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RouteWarning, WarningKind} from '@/api/generated';
import type {IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {
  groupWarnings,
  hasBlockingWarning,
  type WarningGroup,
} from '@/domain/route';
import {joinParts} from '@/i18n/placeText';
import {
  formatWarning,
  formatWarningGroup,
  formatWarningPositions,
} from '@/i18n/routeText';
import type {MapMarker} from '@/services/mapView';

import {createWarningMarker} from '../routeMarkers';
import {NestedRows} from './NestedRows';
import {RouteRow} from './RouteRow';

const KIND_ICONS: Record<WarningKind, IconComponent> = {
  steps: Stairs,
  kerb: ArrowUpFromLine,
  narrow: FoldHorizontal,
  barrier: Fence,
  impassable: Ban,
  obstacle: TrafficCone,
  unknown_kerb: CircleQuestionMark,
  rough_surface: Grip,
  steep: TriangleRight,
  roadway: CarFront,
  elevator: ArrowUpDown,
};

type Props<Warnings> = {
  warnings: Warnings;
  /** The distance along the route from which positions are counted. */
  startM?: number;
  onSelectMarker: (marker: MapMarker) => void;
};

function WarningGroupRows({
  warnings,
  startM = 0,
  onSelectMarker,
}: Props<WarningGroup>) {
  const {t} = useTranslation('route');
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstWarning] = warnings;
  const isExpandable = warnings.length > 1;

  function formatSubtitle(group: WarningGroup): string {
    return joinParts([
      hasBlockingWarning(group) ? t('blocking') : null,
      formatWarningPositions(group, startM, t),
    ]);
  }

  function selectWarning(warning: RouteWarning) {
    onSelectMarker(createWarningMarker(warning, t));
  }

  return (
    <>
      <RouteRow
        leading={
          <IconTile
            size="small"
            tone={hasBlockingWarning(warnings) ? 'danger' : 'warning'}
            icon={KIND_ICONS[firstWarning.kind]}
          />
        }
        title={formatWarningGroup(warnings, t)}
        subtitle={formatSubtitle(warnings)}
        isExpanded={isExpandable ? isExpanded : undefined}
        onPress={() =>
          isExpandable
            ? setIsExpanded(!isExpanded)
            : selectWarning(firstWarning)
        }
      />
      {isExpandable && isExpanded && (
        <NestedRows>
          {warnings.map((warning, index) => (
            <RouteRow
              key={index}
              title={formatWarning(warning, t)}
              subtitle={formatSubtitle([warning])}
              onPress={() => selectWarning(warning)}
            />
          ))}
        </NestedRows>
      )}
    </>
  );
}

/** One row a kind. A kind with several warnings expands to one row each. */
export function WarningList({warnings, ...props}: Props<RouteWarning[]>) {
  if (warnings.length === 0) {
    return null;
  }
  return (
    <View>
      {groupWarnings(warnings).map(group => (
        <WarningGroupRows key={group[0].kind} warnings={group} {...props} />
      ))}
    </View>
  );
}
