import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import {type SearchResult, searchText} from '@/api/generated';
import {mapCenterAtom} from '@/atoms/mapCenter';

import {useApiClient} from './useApiClient';

const DEBOUNCE_DELAY_MS = 250;
const MIN_TEXT_LENGTH = 2;
// About 100 m: enough to rank by distance, without sending the user's exact position.
const PROXIMITY_DECIMAL_COUNT = 3;

export type SearchState =
  | {status: 'idle'}
  | {status: 'loading'}
  | {status: 'error'; error: Error; retry: () => void}
  | {status: 'success'; results: SearchResult[]};

function normalizeSearchText(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Searches near the map's centre once text stops changing. Earlier results stay meanwhile. */
export function useSearchQuery(text: string): SearchState {
  const client = useApiClient();
  const {lat, lng} = useAtomValue(mapCenterAtom);
  const normalizedText = normalizeSearchText(text);
  const [debouncedText, setDebouncedText] = useState(normalizedText);

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedText(normalizedText),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [normalizedText]);

  const query = {
    q: debouncedText,
    proximity: [lat, lng]
      .map(degrees => degrees.toFixed(PROXIMITY_DECIMAL_COUNT))
      .join(','),
  };
  const {data, error, isPlaceholderData, refetch} = useQuery({
    queryKey: ['search', query],
    queryFn: async ({signal}) => {
      const response = await searchText({client, query, signal});
      return {text: query.q, results: response.data.items};
    },
    enabled: debouncedText.length >= MIN_TEXT_LENGTH,
    placeholderData: keepPreviousData,
  });

  if (normalizedText.length < MIN_TEXT_LENGTH) {
    return {status: 'idle'};
  }
  const isCurrent = debouncedText === normalizedText && !isPlaceholderData;
  if (isCurrent && error) {
    return {status: 'error', error, retry: () => refetch()};
  }
  if (!data) {
    return {status: 'loading'};
  }
  const isRefinement =
    normalizedText.startsWith(data.text) ||
    data.text.startsWith(normalizedText);
  return isCurrent || (isRefinement && data.results.length > 0)
    ? {status: 'success', results: data.results}
    : {status: 'loading'};
}
