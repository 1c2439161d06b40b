import List from 'lucide-react-native/icons/list';
import RouteIcon from 'lucide-react-native/icons/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DraggableSheet} from '@/components/DraggableSheet';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import type {MapMarker} from '@/services/mapView';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {RouteFootnotes} from '../components/RouteFootnotes';
import {RouteHeadline} from '../components/RouteHeadline';
import {RouteNotices} from '../components/RouteNotices';
import {TurnList} from '../components/TurnList';
import {WarningList} from '../components/WarningList';
import type {RouteResult} from '../useRouteState';

const MAX_HEIGHT_RATIOS = {summary: 0.5, turns: 0.57};

type Props = {
  result: RouteResult;
  onSelectMarker: (marker: MapMarker) => void;
  onHeightChange: (height: number) => void;
};

export function ResultSheet({result, onSelectMarker, onHeightChange}: Props) {
  const {t} = useTranslation('route');
  const isLargeText = useIsLargeText();
  const [view, setView] = useState<'summary' | 'turns'>('summary');
  const isSummary = view === 'summary';
  const toggleView = () => setView(isSummary ? 'turns' : 'summary');
  useHardwareBack(isSummary ? undefined : toggleView);
  const headline = <RouteHeadline result={result} />;

  return (
    <DraggableSheet
      // Each view starts at its top, for the scroll position and the screen reader's focus.
      key={view}
      name={t('sheetName')}
      maxHeightRatio={MAX_HEIGHT_RATIOS[view]}
      onHeightChange={onHeightChange}
      onDragUp={() => setView('turns')}
      // With large text the headline collapses too, or it would cover the map.
      header={!isLargeText && headline}
      actions={
        <Button
          variant="tint"
          size="small"
          icon={isSummary ? List : RouteIcon}
          label={t(isSummary ? 'turns.show' : 'turns.hide')}
          onPress={toggleView}
        />
      }>
      {isLargeText && headline}
      <RouteNotices result={result} />
      {isSummary ? (
        <WarningList
          warnings={result.route.warnings}
          onSelectMarker={onSelectMarker}
        />
      ) : (
        <TurnList plannedRoute={result} onSelectMarker={onSelectMarker} />
      )}
      <RouteFootnotes plannedRoute={result} />
    </DraggableSheet>
  );
}
