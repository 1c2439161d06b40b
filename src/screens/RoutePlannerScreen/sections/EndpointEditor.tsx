import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {mapCenterAtom} from '@/atoms/mapCenter';
import {PositionPicker} from '@/components/map/PositionPicker';
import {PositionSearch} from '@/components/map/PositionSearch';
import {SectionHeading} from '@/components/SectionHeading';
import type {LatLng} from '@/domain/geometry';
import type {SearchMatch} from '@/domain/placeSearch';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {formatSearchResultName} from '@/i18n/searchText';

import {EndpointOptions} from '../components/EndpointOptions';
import {SavedPlaceOptions} from '../components/SavedPlaceOptions';
import {
  type EndpointRole,
  type EndpointValue,
  getResolvedEndpoint,
  type RoutePlan,
} from '../useRoutePlan';

export type EndpointEdit = {role: EndpointRole; method: 'search' | 'pick'};

type Props = {
  edit: EndpointEdit;
  plan: RoutePlan;
  /** Called with null to close the editor. */
  onEditChange: (edit: EndpointEdit | null) => void;
  onPlanChange: (changes: Partial<RoutePlan>) => void;
};

/** Fills the screen while the user chooses one endpoint. */
export function EndpointEditor({
  edit: {role, method},
  plan,
  onEditChange,
  onPlanChange,
}: Props) {
  const {t, i18n} = useTranslation('route');
  const mapCenter = useAtomValue(mapCenterAtom);
  const closeEditor = () => onEditChange(null);
  useHardwareBack(closeEditor);

  function selectEndpoint(value: EndpointValue) {
    onPlanChange({[role]: value});
    closeEditor();
  }

  function selectPoint({lat, lng}: LatLng) {
    const label = t('endpoints.pickedPoint');
    selectEndpoint({lat, lng, label, source: 'pickedPoint'});
  }

  function selectSearchResult(result: SearchMatch) {
    const {lat, lng, place} = result;
    const label = formatSearchResultName(result, i18n);
    selectEndpoint({lat, lng, label, placeId: place?.id});
  }

  if (method === 'pick') {
    return (
      <PositionPicker
        title={t(`${role}.question`)}
        hint={t(`${role}.pickHint`)}
        initialPosition={getResolvedEndpoint(plan[role]) ?? mapCenter}
        onConfirm={selectPoint}
        onBack={closeEditor}
      />
    );
  }
  return (
    <PositionSearch
      onSelect={selectSearchResult}
      onClose={closeEditor}
      idleContent={
        <>
          <SectionHeading title={t(`${role}.question`)} />
          <EndpointOptions
            onUseLocation={() => selectEndpoint('locating')}
            onPick={() => onEditChange({role, method: 'pick'})}
          />
          <SavedPlaceOptions onSelect={selectEndpoint} />
        </>
      }
    />
  );
}
