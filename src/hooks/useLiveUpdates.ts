import type {QueryClient} from '@tanstack/react-query';
import {atom, useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {mapViewportAtom} from '@/atoms/mapCenter';
import {placeContextAtom} from '@/atoms/placeContext';
import {queryClientAtom} from '@/atoms/queryClient';
import {servicesAtom} from '@/atoms/services';
import {
  type BoundingBox,
  containsPoint,
  expandBbox,
  getBboxCenter,
  parseBbox,
  serializeBbox,
} from '@/domain/geometry';
import {alignBboxToTiles} from '@/domain/tiles';
import {startLiveUpdates} from '@/offline/liveUpdates';
import {createPlaceIdBatcher, refreshPlaces} from '@/offline/placeRefresh';
import {
  parseListQueryKey,
  PLACES_QUERY_KEY,
  TILES_QUERY_KEY,
} from '@/offline/PlaceStore';

/** The viewport and two more on each side. Aligning it hides the user's exact position. */
const subscriptionBboxAtom = atom(get => {
  const viewport = get(mapViewportAtom);
  return (
    viewport && serializeBbox(alignBboxToTiles(expandBbox(viewport.bbox, 2)))
  );
});

/** A tile outside subscribedBbox received no updates, so it is refetched when next shown. */
function invalidateTilesOutside(
  queryClient: QueryClient,
  subscribedBbox: BoundingBox,
): void {
  queryClient.invalidateQueries({
    queryKey: TILES_QUERY_KEY,
    predicate: ({queryKey}) =>
      !containsPoint(
        subscribedBbox,
        getBboxCenter(parseListQueryKey(queryKey).bbox),
      ),
    refetchType: 'none',
  });
}

function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/** Follows changes to places while online and in the foreground, and refetches after each gap. */
export function useLiveUpdates(): void {
  const store = useStore();
  const isOffline = useAtomValue(isOfflineAtom);
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (isOffline || isInBackground) {
      return;
    }
    const refetchPlaces = () =>
      store
        .get(queryClientAtom)
        .invalidateQueries(
          {queryKey: PLACES_QUERY_KEY},
          {cancelRefetch: false},
        );
    const batcher = createPlaceIdBatcher(placeIds =>
      refreshPlaces(store.get(placeContextAtom), placeIds),
    );
    const liveUpdates = startLiveUpdates(store.get(servicesAtom), {
      onPlaceChange: batcher.addPlaceId,
      onReconnect: refetchPlaces,
    });

    let bbox: string | null = null;
    function updateBbox() {
      if (bbox !== null) {
        invalidateTilesOutside(store.get(queryClientAtom), parseBbox(bbox));
      }
      bbox = store.get(subscriptionBboxAtom);
      if (bbox !== null) {
        liveUpdates.setBbox(bbox);
      }
    }

    refetchPlaces();
    updateBbox();
    const unsubscribe = store.sub(subscriptionBboxAtom, updateBbox);
    return () => {
      unsubscribe();
      liveUpdates.stopUpdates();
      batcher.cancelBatch();
    };
  }, [isOffline, isInBackground, store]);
}
