import type {WorldPoint} from './camera';

// Cell indexes wrap at this size, which keeps a cell's key a small integer.
const GRID_SIZE = 2 ** 15;

/** A spatial hash for neighbour queries whose radius is at most cellSize. */
export class SpatialGrid<Item extends WorldPoint> {
  /** Each item is stored in its own cell and the 8 around it, so a query reads one cell. */
  private readonly itemsByCellKey = new Map<number, Item[]>();

  constructor(private readonly cellSize: number) {}

  addItem(item: Item): void {
    const offsets = [-this.cellSize, 0, this.cellSize];
    for (const offsetX of offsets) {
      for (const offsetY of offsets) {
        const cellKey = this.getCellKey(item.x + offsetX, item.y + offsetY);
        const items = this.itemsByCellKey.get(cellKey);
        if (items) {
          items.push(item);
        } else {
          this.itemsByCellKey.set(cellKey, [item]);
        }
      }
    }
  }

  /** Returns the items of the 3 × 3 cells around point. */
  listNeighbors(point: WorldPoint): readonly Item[] {
    return this.itemsByCellKey.get(this.getCellKey(point.x, point.y)) ?? [];
  }

  /** Returns the nearest item that is closer to point than radius. */
  findNearestItem(point: WorldPoint, radius: number): Item | undefined {
    let nearestItem: Item | undefined;
    let nearestSquaredDistance = radius * radius;
    for (const item of this.listNeighbors(point)) {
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

  private getCellKey(x: number, y: number): number {
    const column = Math.floor(x / this.cellSize) % GRID_SIZE;
    const row = Math.floor(y / this.cellSize) % GRID_SIZE;
    return column * GRID_SIZE + row;
  }
}
