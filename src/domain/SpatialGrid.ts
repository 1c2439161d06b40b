import type {WorldPoint} from './camera';

// Keeps a key a small integer at any zoom. Only cells this many rows apart share a key.
const COLUMN_STRIDE = 512;
const NEIGHBOR_KEY_OFFSETS = [-COLUMN_STRIDE, 0, COLUMN_STRIDE].flatMap(
  columnOffset => [columnOffset - 1, columnOffset, columnOffset + 1],
);

export function getCellKey({x, y}: WorldPoint, cellSize: number): number {
  return Math.floor(x / cellSize) * COLUMN_STRIDE + Math.floor(y / cellSize);
}

/** A spatial hash for neighbour queries whose radius is at most cellSize. */
export class SpatialGrid<Item extends WorldPoint> {
  /** Each item is stored in its own cell and the 8 around it, so a query reads one cell. */
  private readonly itemsByCellKey = new Map<number, Item[]>();

  constructor(private readonly cellSize: number) {}

  addItem(item: Item): void {
    const cellKey = getCellKey(item, this.cellSize);
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      const items = this.itemsByCellKey.get(cellKey + offset);
      if (items) {
        items.push(item);
      } else {
        this.itemsByCellKey.set(cellKey + offset, [item]);
      }
    }
  }

  /** Returns the nearest item that is closer to point than radius. */
  findNearestItem(point: WorldPoint, radius: number): Item | undefined {
    const cellKey = getCellKey(point, this.cellSize);
    let nearestItem: Item | undefined;
    let nearestSquaredDistance = radius * radius;
    for (const item of this.itemsByCellKey.get(cellKey) ?? []) {
      const deltaX = item.x - point.x;
      const deltaY = item.y - point.y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < nearestSquaredDistance) {
        nearestItem = item;
        nearestSquaredDistance = squaredDistance;
      }
    }
    return nearestItem;
  }
}
