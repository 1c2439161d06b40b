import type {i18n as I18n} from 'i18next';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {type Cluster, getPriority, PRIORITIES} from '@/domain/clustering';
import {calculatePlaceFit} from '@/domain/fit';
import {getClusterImageName, getPlaceImageName} from '@/domain/markerImages';
import {filterByFit} from '@/domain/placeFilter';
import type {Profile} from '@/domain/profile';
import {formatFitTitle} from '@/i18n/fitText';
import {joinLabels} from '@/i18n/joinLabels';
import {formatPlaceName} from '@/i18n/placeText';
import type {MapMarker} from '@/services/mapView';

import type {MapFocus} from './useMapCamera';

const ADDRESS_Z_INDEX = PRIORITIES.accessible + 1;
const SELECTED_Z_INDEX = PRIORITIES.accessible + 2;

function createPlaceMarker(
  place: PlaceSummary,
  profile: Profile,
  i18n: I18n,
  {isSelected = false} = {},
): MapMarker {
  const {status, reason} = calculatePlaceFit(place, profile);
  const ratedPlace = {place, fitStatus: status};
  const osmWheelchairTag = status === 'unknown' ? place.osmWheelchairTag : null;
  return {
    id: place.id,
    position: place,
    imageName: getPlaceImageName(ratedPlace, {isSelected}),
    label: joinLabels(
      formatPlaceName(place, i18n),
      formatFitTitle(reason, i18n),
      osmWheelchairTag && i18n.t(`fit:osmWheelchairTag.${osmWheelchairTag}`),
    ),
    zIndex: isSelected ? SELECTED_Z_INDEX : getPriority(ratedPlace),
  };
}

function createClusterMarker(cluster: Cluster, {t}: I18n): MapMarker {
  const accessibleCount = filterByFit(cluster, 'accessible').length;
  return {
    id: getMarkerId(cluster),
    position: cluster[0].place,
    imageName: getClusterImageName(cluster),
    label: joinLabels(
      t('map:markers.cluster', {count: cluster.length}),
      accessibleCount > 0
        ? t('map:markers.accessibleCount', {count: accessibleCount})
        : null,
    ),
    zIndex: PRIORITIES.unmeasured,
  };
}

export function getMarkerId(cluster: Cluster): string {
  const {id} = cluster[0].place;
  return cluster.length === 1 ? id : `cluster-${id}`;
}

export function useMapMarkers(
  clusters: Cluster[],
  selectedPlace: PlaceSummary | undefined,
  focus: MapFocus,
): MapMarker[] {
  const {t, i18n} = useTranslation('map');
  const profile = useAtomValue(profileAtom);

  return useMemo(() => {
    const markers = clusters
      .filter(cluster => getMarkerId(cluster) !== selectedPlace?.id)
      .map(cluster =>
        cluster.length === 1
          ? createPlaceMarker(cluster[0].place, profile, i18n)
          : createClusterMarker(cluster, i18n),
      );
    if (selectedPlace) {
      markers.push(
        createPlaceMarker(selectedPlace, profile, i18n, {isSelected: true}),
      );
    }
    if (focus?.zoomLevel === 'street' && !focus.placeId) {
      markers.push({
        id: 'address',
        position: focus,
        imageName: 'pin',
        label: t('markers.address'),
        zIndex: ADDRESS_Z_INDEX,
      });
    }
    return markers;
  }, [clusters, selectedPlace, focus, profile, i18n, t]);
}
