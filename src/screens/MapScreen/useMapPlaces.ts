import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {fitFilterAtom, visibleCategoryIdsAtom} from '@/atoms/mapFilter';
import {profileAtom} from '@/atoms/profile';
import type {Viewport} from '@/domain/camera';
import {
  type Cluster,
  clusterPlacesInBbox,
  MAX_MARKER_COUNT,
} from '@/domain/clustering';
import {containsPoint, expandBbox} from '@/domain/geometry';
import {
  filterByFit,
  isListedAsAccessible,
  type RatedPlace,
  ratePlace,
} from '@/domain/placeFilter';
import {type PlacesInBbox, usePlacesInBbox} from '@/hooks/usePlacesInBbox';

/** Markers in this margin around the viewport are ready before a pan reveals them. */
const OVERSCAN_RATIO = 0.2;

// The selected place and a searched address can each add a marker.
const MAX_CLUSTER_COUNT = MAX_MARKER_COUNT - 2;

export type MapPlaces = Omit<PlacesInBbox, 'places'> & {
  clusters: Cluster[];
  /** The places inside the viewport that pass every filter. */
  visiblePlaces: RatedPlace[];
  accessibleCount: number;
  /** Counts the places listed as accessible even when the fit filter hides them. */
  listedCount: number;
};

export function useMapPlaces(viewport: Viewport | null): MapPlaces {
  const profile = useAtomValue(profileAtom);
  const categoryIds = useAtomValue(visibleCategoryIdsAtom);
  const fitFilter = useAtomValue(fitFilterAtom);

  const overscanBbox = useMemo(
    () => viewport && expandBbox(viewport.bbox, OVERSCAN_RATIO),
    [viewport],
  );
  const {places, isLoading, ...status} = usePlacesInBbox(
    overscanBbox,
    categoryIds,
    {visibleBbox: viewport?.bbox, persistsOverview: true},
  );

  const content = useMemo(() => {
    if (!viewport || !overscanBbox) {
      return {
        clusters: [],
        visiblePlaces: [],
        accessibleCount: 0,
        listedCount: 0,
      };
    }
    const ratedPlaces = places.map(place => ratePlace(place, profile));
    const placesInView = ratedPlaces.filter(({place}) =>
      containsPoint(viewport.bbox, place),
    );
    return {
      clusters: clusterPlacesInBbox(
        filterByFit(ratedPlaces, fitFilter),
        viewport.zoom,
        overscanBbox,
        MAX_CLUSTER_COUNT,
      ),
      visiblePlaces: filterByFit(placesInView, fitFilter),
      accessibleCount: filterByFit(placesInView, 'accessible').length,
      listedCount: placesInView.filter(isListedAsAccessible).length,
    };
  }, [places, profile, fitFilter, viewport, overscanBbox]);

  return {...content, ...status, isLoading: isLoading || viewport === null};
}
