import {useQueries} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {placeContextAtom} from '@/atoms/placeContext';
import {savedPlacesAtom} from '@/atoms/savedPlaces';
import {getDetailOptions} from '@/offline/placeQueries';

/** Pins the details of saved places, and keeps their queries active so that they are refetched. */
export function useSavedPlacesSync(): void {
  const context = useAtomValue(placeContextAtom);
  const savedPlaces = useAtomValue(savedPlacesAtom);

  useEffect(() => {
    context.placeStore.cache.setPinnedPlaceIds(savedPlaces.map(({id}) => id));
  }, [context, savedPlaces]);

  useQueries({
    queries: savedPlaces.map(({id}) => getDetailOptions(context, id)),
  });
}
