import {type BoundingBox, containsBbox} from './geometry';

type Grid = {columnsPerDegree: number; rowsPerDegree: number};

// In Belgium a tile is about 350 m wide and 370 m high, so even the densest
// one stays below the 2,000 items at which GET /places truncates.
const TILE_GRID: Grid = {columnsPerDegree: 200, rowsPerDegree: 300};
/** Divides a tile into 4 × 2 subtiles, which have the proportions of a phone. */
const SUBTILE_GRID: Grid = {columnsPerDegree: 800, rowsPerDegree: 600};

/** In tiles. An area, unlike a tile count, does not change while panning. */
const MAX_TILED_AREA = 12;
/** In tiles. A phone shows about 0.35 at street zoom. */
const MAX_SUBTILED_AREA = 0.5;

function calculateAreaInTiles(bbox: BoundingBox): number {
  const width = (bbox.maxLng - bbox.minLng) * TILE_GRID.columnsPerDegree;
  const height = (bbox.maxLat - bbox.minLat) * TILE_GRID.rowsPerDegree;
  return width * height;
}

function listIndexes(min: number, max: number): number[] {
  const firstIndex = Math.floor(min);
  const length = Math.floor(max) - firstIndex + 1;
  return Array.from({length}, (_, offset) => firstIndex + offset);
}

/** False when bbox is so large that one request serves it better than its tiles. */
export function isTileable(bbox: BoundingBox): boolean {
  return calculateAreaInTiles(bbox) <= MAX_TILED_AREA;
}

export function isSubtileOf(subtile: BoundingBox, tile: BoundingBox): boolean {
  return containsBbox(tile, subtile) && !containsBbox(subtile, tile);
}

/** Returns the tiles of the grid that intersect bbox. */
export function listTiles(
  bbox: BoundingBox,
  {columnsPerDegree, rowsPerDegree} = TILE_GRID,
): BoundingBox[] {
  const columns = listIndexes(
    bbox.minLng * columnsPerDegree,
    bbox.maxLng * columnsPerDegree,
  );
  const rows = listIndexes(
    bbox.minLat * rowsPerDegree,
    bbox.maxLat * rowsPerDegree,
  );
  return rows.flatMap(row =>
    columns.map(column => ({
      minLng: column / columnsPerDegree,
      minLat: row / rowsPerDegree,
      maxLng: Math.min((column + 1) / columnsPerDegree, 180),
      maxLat: (row + 1) / rowsPerDegree,
    })),
  );
}

/**
 * Returns the tiles to load for bbox, which contains visibleBbox. When visibleBbox
 * is much smaller than a tile, its subtiles replace the tiles that are not cached.
 */
export function selectTiles(
  bbox: BoundingBox,
  visibleBbox: BoundingBox,
  isCached: (tile: BoundingBox) => boolean,
): BoundingBox[] {
  const tiles = listTiles(bbox);
  if (calculateAreaInTiles(visibleBbox) > MAX_SUBTILED_AREA) {
    return tiles;
  }
  const cachedTiles = tiles.filter(isCached);
  const subtiles = listTiles(visibleBbox, SUBTILE_GRID).filter(
    subtile => !cachedTiles.some(tile => containsBbox(tile, subtile)),
  );
  return [...cachedTiles, ...subtiles];
}

/** Rounds each edge of bbox outwards to the grid. */
export function alignBboxToTiles(bbox: BoundingBox): BoundingBox {
  const {columnsPerDegree, rowsPerDegree} = TILE_GRID;
  return {
    minLng: Math.floor(bbox.minLng * columnsPerDegree) / columnsPerDegree,
    minLat: Math.floor(bbox.minLat * rowsPerDegree) / rowsPerDegree,
    maxLng: Math.ceil(bbox.maxLng * columnsPerDegree) / columnsPerDegree,
    maxLat: Math.ceil(bbox.maxLat * rowsPerDegree) / rowsPerDegree,
  };
}
