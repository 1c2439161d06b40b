import {useState} from 'react';
import {View} from 'react-native';

import type {Route} from '@/api/generated';
import type {ScreenProps} from '@/navigation/routeParams';
import type {MapMarker} from '@/services/mapView';

import {type EndpointEdit, EndpointEditor} from './sections/EndpointEditor';
import {HeaderSection} from './sections/HeaderSection';
import {MapSection} from './sections/MapSection';
import {ResultSheet} from './sections/ResultSheet';
import {StatusSheet} from './sections/StatusSheet';
import {useRoutePlan} from './useRoutePlan';
import {useRouteState} from './useRouteState';

type Selection = {route: Route; marker: MapMarker};

export function RoutePlannerScreen({
  route: {params},
}: ScreenProps<'RoutePlanner'>) {
  const {plan, updatePlan, restoreRoute} = useRoutePlan(params);
  const state = useRouteState(plan);
  const [edit, setEdit] = useState<EndpointEdit | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const route = state.status === 'success' ? state.result.route : null;

  function selectMarker(marker: MapMarker | null) {
    setSelection(route && marker && {route, marker});
  }

  if (edit) {
    return (
      <EndpointEditor
        edit={edit}
        plan={plan}
        onEditChange={setEdit}
        onPlanChange={updatePlan}
      />
    );
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <HeaderSection
        plan={plan}
        onPlanChange={updatePlan}
        onEdit={role => setEdit({role, method: 'search'})}
      />
      <MapSection
        plan={plan}
        route={route}
        selectedMarker={selection?.route === route ? selection.marker : null}
        sheetHeight={sheetHeight}
        onSelectMarker={selectMarker}
      />
      {state.status === 'success' ? (
        <ResultSheet
          result={state.result}
          onSelectMarker={selectMarker}
          onHeightChange={setSheetHeight}
        />
      ) : (
        <StatusSheet
          state={state}
          onEdit={setEdit}
          onPlanChange={updatePlan}
          onRestoreRoute={restoreRoute}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}
