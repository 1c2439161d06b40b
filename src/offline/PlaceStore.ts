import {
  type QueryClient,
  type QueryKey,
  replaceEqualDeep,
} from '@tanstack/react-query';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {zPlaceSummary} from '@/api/generated/zod.gen';
import {type BoundingBox, containsPoint} from '@/domain/geometry';
import {isSubtileOf} from '@/domain/tiles';

import type {CachedDetail, CachedList, PlaceCache} from './PlaceCache';

/** The prefix of every query key that holds public place data. */
export const PLACES_QUERY_KEY = ['places'] as const;
export const LISTS_QUERY_KEY = [...PLACES_QUERY_KEY, 'list'] as const;
export const TILES_QUERY_KEY = [...LISTS_QUERY_KEY, 'tile'] as const;
export const SEARCH_QUERY_KEY = [...PLACES_QUERY_KEY, 'search'] as const;

export function getListQueryKey(kind: 'tile' | 'overview', bbox: BoundingBox) {
  return [...LISTS_QUERY_KEY, kind, bbox] as const;
}

/** The inverse of getListQueryKey. */
export function parseListQueryKey(queryKey: QueryKey) {
  const [, , kind, bbox] = queryKey as ReturnType<typeof getListQueryKey>;
  return {kind, bbox};
}

export function getDetailQueryKey(placeId: string) {
  return [...PLACES_QUERY_KEY, 'detail', placeId] as const;
}

/**
 * Keeps the copies of a place equal: in lists and in its detail, in memory and
 * in PlaceCache. An older copy could otherwise show a fit that no longer holds.
 */
export class PlaceStore {
  constructor(
    readonly queryClient: QueryClient,
    readonly cache: PlaceCache,
  ) {}

  getTile(tile: BoundingBox): CachedList | undefined {
    return this.hydrateQuery(getListQueryKey('tile', tile), () =>
      this.cache.readTile(tile),
    );
  }

  getDetail(placeId: string): CachedDetail | undefined {
    return this.hydrateQuery(getDetailQueryKey(placeId), () =>
      this.cache.readDetail(placeId),
    );
  }

  /** Searches the lists that are in memory. */
  findSummary(placeId: string): PlaceSummary | undefined {
    return this.getLists()
      .flatMap(([_queryKey, list]) => list?.items ?? [])
      .find(({id}) => id === placeId);
  }

  /** Returns the part of the last overview that no cached tile covers. */
  readOverview(): CachedList | undefined {
    const overview = this.cache.readOverview();
    return (
      overview && {
        ...overview,
        items: this.replaceWithDetails(this.filterOutsideTiles(overview.items)),
      }
    );
  }

  /** Returns every active place of the cache, as its detail where there is one. */
  listCachedPlaces(): (PlaceSummary | PlaceDetail)[] {
    const summaries = this.cache
      .listTiles()
      .flatMap(tile => this.getTile(tile)?.items ?? []);
    const details = this.cache
      .listDetailIds()
      .flatMap(placeId => this.getDetail(placeId)?.place ?? []);
    const places = this.replaceWithDetails([
      ...summaries,
      ...this.filterOutsideTiles(details),
      ...(this.readOverview()?.items ?? []),
    ]);
    return [...new Map(places.map(place => [place.id, place])).values()];
  }

  setDetail(placeId: string, detail: CachedDetail): void {
    this.cache.writeDetail(placeId, detail);
    this.replaceQueryData(getDetailQueryKey(placeId), detail);
  }

  /** Caches a newly fetched tile, and copies it into its parent tile or its subtiles. */
  storeTile(tile: BoundingBox, list: CachedList): void {
    // Loads the cached parent tile into memory.
    this.cache
      .listTiles()
      .filter(otherTile => isSubtileOf(tile, otherTile))
      .forEach(parentTile => this.getTile(parentTile));
    this.cache.writeTile(tile, list);

    const placeIds = new Set(list.items.map(({id}) => id));
    for (const [queryKey, otherList] of this.getLists(TILES_QUERY_KEY)) {
      const {bbox} = parseListQueryKey(queryKey);
      if (otherList && (isSubtileOf(tile, bbox) || isSubtileOf(bbox, tile))) {
        const items = otherList.items
          .filter(item => !containsPoint(tile, item) && !placeIds.has(item.id))
          .concat(list.items.filter(item => containsPoint(bbox, item)));
        this.setList(queryKey, {...otherList, items});
      }
    }
  }

  /** Copies newly fetched summaries into the cached details of the same places. */
  updateDetails(summaries: readonly PlaceSummary[]): void {
    const detailIds = new Set(this.cache.listDetailIds());
    for (const summary of summaries.filter(({id}) => detailIds.has(id))) {
      const detail = this.getDetail(summary.id);
      if (detail?.place) {
        const place = replaceEqualDeep<PlaceDetail>(detail.place, {
          ...detail.place,
          ...summary,
          status: 'active',
        });
        if (place !== detail.place) {
          this.setDetail(summary.id, {...detail, place});
        }
      }
    }
  }

  /** Copies newly fetched summaries into the tiles that are in memory. */
  updateTiles(summaries: readonly PlaceSummary[]): void {
    const summariesById = new Map(summaries.map(place => [place.id, place]));
    for (const [queryKey, list] of this.getLists(TILES_QUERY_KEY)) {
      const items = (list?.items ?? []).map(item =>
        replaceEqualDeep(item, summariesById.get(item.id) ?? item),
      );
      if (list?.items.some((item, index) => item !== items[index])) {
        this.setList(queryKey, {...list, items});
      }
    }
  }

  /** Adds, replaces or moves a place in the lists. A null place removes it. */
  updateLists(placeId: string, place: PlaceSummary | null): void {
    // Parsing drops the fields that only a detail has.
    const summary = place && zPlaceSummary.parse(place);
    // Loads the cached tiles at the new and the old position into memory.
    const positions = [place, this.getDetail(placeId)?.place];
    this.cache
      .listTiles()
      .filter(tile =>
        positions.some(point => point && containsPoint(tile, point)),
      )
      .forEach(tile => this.getTile(tile));

    for (const [queryKey, list] of this.getLists()) {
      const {bbox} = parseListQueryKey(queryKey);
      const oldItem = list?.items.find(({id}) => id === placeId);
      const newItem =
        summary && containsPoint(bbox, summary)
          ? replaceEqualDeep(oldItem, summary)
          : undefined;
      if (list && newItem !== oldItem) {
        const items = list.items
          .filter(item => item !== oldItem)
          .concat(newItem ?? []);
        this.setList(queryKey, {...list, items});
      }
    }
  }

  private getLists(queryKey: QueryKey = LISTS_QUERY_KEY) {
    return this.queryClient.getQueriesData<CachedList>({queryKey});
  }

  private setList(queryKey: QueryKey, list: CachedList): void {
    const {kind, bbox} = parseListQueryKey(queryKey);
    this.replaceQueryData(queryKey, list);
    if (kind === 'tile') {
      this.cache.writeTile(bbox, list);
    }
  }

  /** A tile is complete, so a place that it lacks was closed, hidden or moved. */
  private filterOutsideTiles(places: readonly PlaceSummary[]): PlaceSummary[] {
    const tiles = this.cache.listTiles();
    return places.filter(
      place => !tiles.some(tile => containsPoint(tile, place)),
    );
  }

  /** Omits a place whose cached detail is not active. */
  private replaceWithDetails(places: readonly PlaceSummary[]): PlaceSummary[] {
    const detailIds = new Set(this.cache.listDetailIds());
    return places.flatMap(place => {
      const detail = detailIds.has(place.id) && this.getDetail(place.id);
      if (!detail) {
        return place;
      }
      return detail.place?.status === 'active' ? detail.place : [];
    });
  }

  private hydrateQuery<Data>(
    queryKey: QueryKey,
    readCache: () => Data | undefined,
  ): Data | undefined {
    if (this.queryClient.getQueryData(queryKey) === undefined) {
      this.replaceQueryData(queryKey, readCache());
    }
    return this.queryClient.getQueryData<Data>(queryKey);
  }

  /** Keeps the query's age, so that a partial update does not postpone its refetch. */
  private replaceQueryData(queryKey: QueryKey, data: unknown): void {
    const state = this.queryClient.getQueryState(queryKey);
    const updatedAt = state && !state.isInvalidated ? state.dataUpdatedAt : 0;
    this.queryClient.setQueryData(queryKey, data, {updatedAt});
  }
}
