import {useAtomValue, useSetAtom} from 'jotai';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';

import {isFilteredAtom, resetFiltersAtom} from '@/atoms/mapFilter';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {PlaceListSkeleton} from '@/components/PlaceListSkeleton';

import type {MapPlaces} from '../useMapPlaces';

type Props = {mapPlaces: MapPlaces; onZoomOut: () => void};

export function EmptyPlaceList({mapPlaces, onZoomOut}: Props) {
  const {t} = useTranslation('map');
  const isFiltered = useAtomValue(isFilteredAtom);
  const resetFilters = useSetAtom(resetFiltersAtom);
  const {isLoading, isCovered, error, retry} = mapPlaces;

  if (isLoading) {
    return <PlaceListSkeleton label={t('loading')} />;
  }
  if (error) {
    return <ErrorState title={t('loadFailed')} error={error} onRetry={retry} />;
  }
  if (isFiltered && isCovered) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{label: t('noMatches.action'), onPress: resetFilters}}
      />
    );
  }
  const textKey = isCovered ? 'noPlaces' : 'notCovered';
  return (
    <EmptyState
      icon={MapPinned}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{label: t('controls.zoomOut'), onPress: onZoomOut}}
    />
  );
}
