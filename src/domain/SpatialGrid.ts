import type {WorldPoint} from './camera';

// Small enough to keep a key a small integer at any zoom. Cells this many rows
// apart share a key, which can only inflate countNeighbors.
const COLUMN_STRIDE = 512;
const NEIGHBOR_KEY_OFFSETS = [-COLUMN_STRIDE, 0, COLUMN_STRIDE].flatMap(
  columnOffset => [columnOffset - 1, columnOffset, columnOffset + 1],
);

/** A spatial hash for neighbour queries whose radius is at most cellSize. */
export class SpatialGrid<Item extends WorldPoint> {
  private readonly itemsByCellKey = new Map<number, Item[]>();

  constructor(private readonly cellSize: number) {}

  addItem(item: Item): void {
    const cellKey = this.getCellKey(item);
    const items = this.itemsByCellKey.get(cellKey);
    if (items) {
      items.push(item);
    } else {
      this.itemsByCellKey.set(cellKey, [item]);
    }
  }

  /** Counts the items of the 3 × 3 cells around point. */
  countNeighbors(point: WorldPoint): number {
    const cellKey = this.getCellKey(point);
    let count = 0;
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      count += this.itemsByCellKey.get(cellKey + offset)?.length ?? 0;
    }
    return count;
  }

  /** Returns the nearest item that is closer to point than radius. */
  findNearestItem(point: WorldPoint, radius: number): Item | undefined {
    const cellKey = this.getCellKey(point);
    let nearestItem: Item | undefined;
    let nearestSquaredDistance = radius * radius;
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      const items = this.itemsByCellKey.get(cellKey + offset);
      if (!items) {
        continue;
      }
      for (const item of items) {
        const deltaX = item.x - point.x;
        const deltaY = item.y - point.y;
        const squaredDistance = deltaX * deltaX + deltaY * deltaY;
        if (squaredDistance < nearestSquaredDistance) {
          nearestItem = item;
          nearestSquaredDistance = squaredDistance;
        }
      }
    }
    return nearestItem;
  }

  private getCellKey({x, y}: WorldPoint): number {
    const column = Math.floor(x / this.cellSize);
    const row = Math.floor(y / this.cellSize);
    return column * COLUMN_STRIDE + row;
  }
}
