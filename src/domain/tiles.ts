import type {BoundingBox} from './geometry';

// In Belgium a tile is about 350 m wide and 370 m high, so even the densest
// one stays below the 2,000 items at which GET /places truncates.
const COLUMNS_PER_DEGREE = 200;
const ROWS_PER_DEGREE = 300;

/** In tiles. An area, unlike a tile count, does not change while panning. */
const MAX_TILED_AREA = 12;

function listIndexes(min: number, max: number): number[] {
  const firstIndex = Math.floor(min);
  const length = Math.floor(max) - firstIndex + 1;
  return Array.from({length}, (_, offset) => firstIndex + offset);
}

/** False when bbox is so large that one request serves it better than its tiles. */
export function isTileable(bbox: BoundingBox): boolean {
  const width = (bbox.maxLng - bbox.minLng) * COLUMNS_PER_DEGREE;
  const height = (bbox.maxLat - bbox.minLat) * ROWS_PER_DEGREE;
  return width * height <= MAX_TILED_AREA;
}

/** Returns the tiles of the fixed grid that intersect bbox. */
export function listTiles(bbox: BoundingBox): BoundingBox[] {
  const columns = listIndexes(
    bbox.minLng * COLUMNS_PER_DEGREE,
    bbox.maxLng * COLUMNS_PER_DEGREE,
  );
  const rows = listIndexes(
    bbox.minLat * ROWS_PER_DEGREE,
    bbox.maxLat * ROWS_PER_DEGREE,
  );
  return rows.flatMap(row =>
    columns.map(column => ({
      minLng: column / COLUMNS_PER_DEGREE,
      minLat: row / ROWS_PER_DEGREE,
      maxLng: Math.min((column + 1) / COLUMNS_PER_DEGREE, 180),
      maxLat: (row + 1) / ROWS_PER_DEGREE,
    })),
  );
}

/** Rounds each edge of bbox outwards to the grid. */
export function alignBboxToTiles(bbox: BoundingBox): BoundingBox {
  return {
    minLng: Math.floor(bbox.minLng * COLUMNS_PER_DEGREE) / COLUMNS_PER_DEGREE,
    minLat: Math.floor(bbox.minLat * ROWS_PER_DEGREE) / ROWS_PER_DEGREE,
    maxLng: Math.ceil(bbox.maxLng * COLUMNS_PER_DEGREE) / COLUMNS_PER_DEGREE,
    maxLat: Math.ceil(bbox.maxLat * ROWS_PER_DEGREE) / ROWS_PER_DEGREE,
  };
}
