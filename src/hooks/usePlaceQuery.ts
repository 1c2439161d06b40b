import {queryOptions, skipToken, useQuery} from '@tanstack/react-query';

import {getPlace, type PlaceDetail, type PlaceSummary} from '@/api/generated';
import {parseRequestFailure} from '@/api/requestFailure';

import {useApiClient} from './useApiClient';

export type PlaceQuery = {
  detail: PlaceDetail | undefined;
  /** What the screen that opened the place already had. */
  summary: PlaceSummary | undefined;
  error: Error | null;
  isNotFound: boolean;
  refetch: () => void;
};

export function getPlaceQueryKey(placeId: string) {
  return ['place', placeId] as const;
}

/** This query is never fetched: useOpenPlaceDetail sets its data. */
export function getPlaceSummaryOptions(placeId: string) {
  return queryOptions<PlaceSummary>({
    queryKey: ['placeSummary', placeId],
    queryFn: skipToken,
  });
}

export function usePlaceQuery(placeId: string): PlaceQuery {
  const client = useApiClient();
  const {data: summary} = useQuery(getPlaceSummaryOptions(placeId));
  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    queryKey: getPlaceQueryKey(placeId),
    queryFn: async ({signal}) => {
      const response = await getPlace({client, path: {id: placeId}, signal});
      return response.data;
    },
  });
  return {
    detail,
    summary,
    error,
    isNotFound: parseRequestFailure(error).code === 'place_not_found',
    refetch: () => refetch(),
  };
}
