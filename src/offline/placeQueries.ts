import {type QueryKey, queryOptions} from '@tanstack/react-query';
import {z} from 'zod';

import type {ApiClient} from '@/api/apiClient';
import {
  type CategoryId,
  getPlace,
  listPlaces,
  type PlaceDetail,
} from '@/api/generated';
import {zPlaceList} from '@/api/generated/zod.gen';
import {parseRequestFailure} from '@/api/requestFailure';
import {CATEGORIES} from '@/domain/categories';
import {type BoundingBox, serializeBbox} from '@/domain/geometry';

import type {CachedDetail, CachedList} from './PlaceCache';
import {
  getDetailQueryKey,
  getListQueryKey,
  type PlaceStore,
} from './PlaceStore';

export type PlaceContext = {client: ApiClient; placeStore: PlaceStore};

// Without a JIT, as on Hermes, the generated client's parseAsync takes 10 times as long.
const compiledListSchema = z.compile(zPlaceList);

async function fetchList(
  {client, placeStore}: PlaceContext,
  signal: AbortSignal,
  bbox: BoundingBox,
  categoryId?: CategoryId[],
): Promise<CachedList> {
  const query = {bbox: serializeBbox(bbox), categoryId};
  const {data} = await listPlaces({
    client,
    query,
    signal,
    responseValidator: undefined,
  });
  // Parsing drops unknown fields, so an unchanged place equals its cached copy.
  const list = compiledListSchema.parse(data);
  placeStore.updateDetails(list.items);
  return {...list, fetchedAt: Date.now()};
}

async function fetchPlace(
  client: ApiClient,
  signal: AbortSignal,
  id: string,
): Promise<PlaceDetail | null> {
  try {
    return (await getPlace({client, path: {id}, signal})).data;
  } catch (error) {
    if (parseRequestFailure(error).code === 'place_not_found') {
      return null;
    }
    throw error;
  }
}

/** A tile holds every category, so a filter change needs no request. */
export function getTileOptions(context: PlaceContext, tile: BoundingBox) {
  const {placeStore} = context;
  return queryOptions({
    queryKey: getListQueryKey('tile', tile) as QueryKey,
    queryFn: async ({signal}) => {
      const list = await fetchList(context, signal, tile);
      placeStore.storeTile(tile, list);
      return list;
    },
    // Cached data shows at once and counts as stale, so it is refetched too.
    initialData: () => placeStore.cache.readTile(tile),
    initialDataUpdatedAt: 0,
  });
}

/** The server filters an overview, because it truncates the list. */
export function getOverviewOptions(
  context: PlaceContext,
  bbox: BoundingBox,
  categoryIds: readonly CategoryId[],
  {isPersistent}: {isPersistent: boolean},
) {
  const categoryId =
    categoryIds.length < CATEGORIES.length ? [...categoryIds] : undefined;
  return queryOptions({
    queryKey: [...getListQueryKey('overview', bbox), categoryId] as QueryKey,
    queryFn: async ({signal}) => {
      const list = await fetchList(context, signal, bbox, categoryId);
      context.placeStore.updateTiles(list.items);
      if (isPersistent) {
        context.placeStore.cache.writeOverview(list);
      }
      return list;
    },
    // An overview holds up to 2,000 places and its bbox is rarely requested twice.
    gcTime: 10_000,
  });
}

export function getDetailOptions(
  {client, placeStore}: PlaceContext,
  placeId: string,
) {
  return queryOptions({
    queryKey: getDetailQueryKey(placeId),
    queryFn: async ({signal}): Promise<CachedDetail> => {
      const place = await fetchPlace(client, signal, placeId);
      const detail = {place, fetchedAt: Date.now()};
      placeStore.updateLists(
        placeId,
        place?.status === 'active' ? place : null,
      );
      placeStore.cache.writeDetail(placeId, detail);
      return detail;
    },
    initialData: () => placeStore.cache.readDetail(placeId),
    initialDataUpdatedAt: 0,
  });
}
