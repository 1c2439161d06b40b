import {z, type ZodType} from 'zod';

import {zPlaceDetail, zPlaceList} from '@/api/generated/zod.gen';
import {
  type BoundingBox,
  containsBbox,
  parseBbox,
  serializeBbox,
} from '@/domain/geometry';
import {readStoredValue, writeStoredValue} from '@/services/storedValue';
import type {KeyValueStorage} from '@/services/types';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'placeCache.';
const TILE_KEY_PREFIX = `${KEY_PREFIX}tile.`;
const DETAIL_KEY_PREFIX = `${KEY_PREFIX}detail.`;
const OVERVIEW_KEY = `${KEY_PREFIX}overview`;

/** About 6,500 places. */
const DEFAULT_MAX_CHARACTER_COUNT = 4_000_000;

const INDEX_FORMAT = {
  key: `${KEY_PREFIX}index`,
  version: FORMAT_VERSION,
  schema: z.array(z.tuple([z.string(), z.int()])),
};

const listSchema = z.compile(zPlaceList.extend({fetchedAt: z.int()}));
const detailSchema = z.object({
  place: zPlaceDetail.nullable(),
  fetchedAt: z.int(),
});

/** fetchedAt is in milliseconds since the epoch. */
export type CachedList = z.infer<typeof listSchema>;
/** place is null when the server answered 404. */
export type CachedDetail = z.infer<typeof detailSchema>;

function getTileKey(tile: BoundingBox): string {
  return TILE_KEY_PREFIX + serializeBbox(tile);
}

/** A persistent LRU cache of tiles, place details and the last overview. */
export class PlaceCache {
  /** Ordered from the least to the most recently used. */
  private readonly characterCountByKey: Map<string, number>;
  private pinnedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly maxCharacterCount = DEFAULT_MAX_CHARACTER_COUNT,
  ) {
    const index = readStoredValue(storage, INDEX_FORMAT);
    // A lost index is rebuilt, or its entries would never be evicted.
    this.characterCountByKey = new Map(
      index ??
        storage
          .listKeys()
          .filter(key => key.startsWith(KEY_PREFIX) && key !== INDEX_FORMAT.key)
          .map(key => [key, storage.getItem(key)?.length ?? 0]),
    );
  }

  /** The details of placeIds are never evicted and do not count towards the limit. */
  setPinnedPlaceIds(placeIds: readonly string[]): void {
    this.pinnedKeys = new Set(placeIds.map(id => DETAIL_KEY_PREFIX + id));
  }

  listTiles(): BoundingBox[] {
    return this.listKeySuffixes(TILE_KEY_PREFIX).map(parseBbox);
  }

  hasTile(tile: BoundingBox): boolean {
    return this.characterCountByKey.has(getTileKey(tile));
  }

  readTile(tile: BoundingBox): CachedList | undefined {
    return this.readEntry(getTileKey(tile), listSchema);
  }

  /** Of a tile and its subtile only the tile is kept, so that no area has two versions. */
  writeTile(tile: BoundingBox, list: CachedList): void {
    if (!this.hasTile(tile)) {
      const otherTiles = this.listTiles();
      if (otherTiles.some(otherTile => containsBbox(otherTile, tile))) {
        return;
      }
      otherTiles
        .filter(otherTile => containsBbox(tile, otherTile))
        .forEach(subtile => this.removeEntry(getTileKey(subtile)));
    }
    this.writeEntry(getTileKey(tile), list);
  }

  readOverview(): CachedList | undefined {
    return this.readEntry(OVERVIEW_KEY, listSchema);
  }

  writeOverview(list: CachedList): void {
    this.writeEntry(OVERVIEW_KEY, list);
  }

  listDetailIds(): string[] {
    return this.listKeySuffixes(DETAIL_KEY_PREFIX);
  }

  readDetail(placeId: string): CachedDetail | undefined {
    return this.readEntry(DETAIL_KEY_PREFIX + placeId, detailSchema);
  }

  writeDetail(placeId: string, detail: CachedDetail): void {
    this.writeEntry(DETAIL_KEY_PREFIX + placeId, detail);
  }

  private listKeySuffixes(prefix: string): string[] {
    return [...this.characterCountByKey.keys()]
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  private readEntry<Value>(
    key: string,
    schema: ZodType<Value>,
  ): Value | undefined {
    const characterCount = this.characterCountByKey.get(key);
    if (characterCount === undefined) {
      return undefined;
    }
    const value = readStoredValue(this.storage, {
      key,
      version: FORMAT_VERSION,
      schema,
    });
    if (value === undefined) {
      this.removeEntry(key);
    } else {
      this.markAsUsed(key, characterCount);
    }
    this.writeIndex();
    return value;
  }

  private writeEntry(key: string, value: unknown): void {
    this.markAsUsed(key, JSON.stringify(value).length);
    this.evictEntries();
    // The index goes first, so an interruption leaves no entry outside it.
    if (!this.writeIndex() || !this.tryWriteValue(key, value)) {
      this.removeEntry(key);
    }
  }

  private markAsUsed(key: string, characterCount: number): void {
    this.characterCountByKey.delete(key);
    this.characterCountByKey.set(key, characterCount);
  }

  /** Always keeps the most recently used entry. */
  private evictEntries(): void {
    const entries = [...this.characterCountByKey]
      .filter(([key]) => !this.pinnedKeys.has(key))
      .reverse();
    let totalCount = 0;
    entries.forEach(([key, characterCount], index) => {
      totalCount += characterCount;
      if (index > 0 && totalCount > this.maxCharacterCount) {
        this.removeEntry(key);
      }
    });
  }

  private removeEntry(key: string): void {
    this.characterCountByKey.delete(key);
    this.storage.removeItem(key);
  }

  private writeIndex(): boolean {
    return this.tryWriteValue(INDEX_FORMAT.key, [...this.characterCountByKey]);
  }

  /** Returns false when storage is full, which must not fail the request that is being cached. */
  private tryWriteValue(key: string, value: unknown): boolean {
    try {
      writeStoredValue(
        this.storage,
        {key, version: FORMAT_VERSION, schema: z.unknown()},
        value,
      );
      return true;
    } catch {
      return false;
    }
  }
}
