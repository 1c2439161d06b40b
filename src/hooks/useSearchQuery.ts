import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {searchText} from '@/api/generated';
import {zPlaceSummary} from '@/api/generated/zod.gen';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {mapCenterAtom} from '@/atoms/mapCenter';
import {placeContextAtom} from '@/atoms/placeContext';
import {CATEGORIES} from '@/domain/categories';
import {
  createSearchIndex,
  type SearchablePlace,
  type SearchMatch,
  searchPlaces,
} from '@/domain/placeSearch';
import {SEARCH_QUERY_KEY} from '@/offline/PlaceStore';
import {
  applyActionsToPlace,
  applyActionsToPlaces,
} from '@/offline/queue/applyActions';

import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;
const SLOW_RESPONSE_DELAY_MS = 2000;
const MIN_TEXT_LENGTH = 2;
// About 100 m: enough to rank by distance, without sending the user's exact position.
const PROXIMITY_DECIMAL_COUNT = 3;

export type SearchState =
  | {status: 'idle'}
  | {status: 'loading'}
  | {status: 'error'; error: Error; retry: () => void}
  | {status: 'success'; results: SearchMatch[]; isFromCache: boolean};

function useServerSearch(text: string) {
  const {client, placeStore} = useAtomValue(placeContextAtom);
  const {lat, lng} = useAtomValue(mapCenterAtom);
  const query = {
    q: text,
    proximity: [lat, lng]
      .map(degrees => degrees.toFixed(PROXIMITY_DECIMAL_COUNT))
      .join(','),
  };
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: async ({signal}) => {
      const results = (await searchText({client, query, signal})).data.items;
      const summaries = results.flatMap(({place}) =>
        place ? zPlaceSummary.parse(place) : [],
      );
      placeStore.updateDetails(summaries);
      placeStore.updateTiles(summaries);
      return {text, results};
    },
    enabled: text.length >= MIN_TEXT_LENGTH,
    placeholderData: keepPreviousData,
  });
}

/** Searches the places that exist only in the queue and, with includesCache, the cached ones. */
function useLocalSearch(text: string, includesCache: boolean): SearchMatch[] {
  const {t} = useTranslation(['categories', 'placeTypes']);
  const {placeStore} = useAtomValue(placeContextAtom);
  const actions = useAtomValue(queuedActionsAtom);
  const proximity = useAtomValue(mapCenterAtom);
  const [cachedPlaces, setCachedPlaces] = useState<SearchablePlace[]>([]);

  // Reading the cache fills queries, which must not happen during a render.
  useEffect(() => {
    setCachedPlaces(includesCache ? placeStore.listCachedPlaces() : []);
  }, [includesCache, placeStore]);

  const searchIndex = useMemo(
    () =>
      createSearchIndex(
        applyActionsToPlaces(cachedPlaces, actions),
        new Map(CATEGORIES.map(({id, key}) => [id, t(key)])),
        new Map(
          Object.entries(t('placeTypes:functionTypes', {returnObjects: true})),
        ),
      ),
    [cachedPlaces, actions, t],
  );
  return useMemo(
    () => searchPlaces(searchIndex, text, proximity),
    [searchIndex, text, proximity],
  );
}

/** Searches near the map's centre, in the cache when the server fails or is slow. */
export function useSearchQuery(inputText: string): SearchState {
  const actions = useAtomValue(queuedActionsAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const text = inputText.trim().replace(/\s+/g, ' ');
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const isOverdue = useDebouncedValue(text, SLOW_RESPONSE_DELAY_MS) === text;

  const {data, error, refetch} = useServerSearch(debouncedText);
  const hasResponse = data?.text === text;
  const needsCache =
    text.length >= MIN_TEXT_LENGTH &&
    !hasResponse &&
    (isOffline || isOverdue || error !== null);
  const localResults = useLocalSearch(text, needsCache);

  if (text.length < MIN_TEXT_LENGTH) {
    return {status: 'idle'};
  }
  if (needsCache && localResults.length > 0) {
    return {status: 'success', results: localResults, isFromCache: true};
  }
  if (error && !hasResponse && debouncedText === text) {
    return {status: 'error', error, retry: () => refetch()};
  }
  // The previous results stay while the user extends or shortens the text.
  const isRefinement =
    data &&
    data.results.length > 0 &&
    (text.startsWith(data.text) || data.text.startsWith(text));
  if (!data || !(hasResponse || isRefinement)) {
    return {status: 'loading'};
  }

  const serverResults = data.results.flatMap(result => {
    if (!result.place) {
      return result;
    }
    const place = applyActionsToPlace(result.place, actions);
    return place ? {...result, place} : [];
  });
  const pendingResults = localResults.filter(
    ({place}) => !serverResults.some(result => result.place?.id === place?.id),
  );
  return {
    status: 'success',
    results: [...pendingResults, ...serverResults],
    isFromCache: false,
  };
}
