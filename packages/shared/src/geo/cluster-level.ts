import { computeWorldSize, type WorldPoint } from './projection';

/** The least distance between two clusters, in screen points. */
export const CLUSTER_SPACING = 40;

/** A cluster's position, which is that of its first event. */
export interface Seed<T> extends WorldPoint {
  events: [T, ...T[]];
  /** The next seed in the same grid cell. */
  next: Seed<T> | undefined;
}

export interface ClusterLevel<T> {
  seeds: readonly Seed<T>[];
  /** CLUSTER_SPACING as a fraction of the world. */
  spacing: number;
  /** Adds the event to a seed within the spacing, or makes it a seed. */
  addEvent(event: T, point: WorldPoint): void;
}

/** The clusters of one zoom level, in a grid that wraps at longitude 180. */
export function createClusterLevel<T>(zoom: number): ClusterLevel<T> {
  const spacing = CLUSTER_SPACING / computeWorldSize(zoom);
  const squaredSpacing = spacing * spacing;
  // A cell is at least twice the spacing wide, so the 2 x 2 cells around a point hold every candidate.
  const columnCount = Math.floor(1 / (2 * spacing));
  const cells = new Map<number, Seed<T>>();
  const seeds: Seed<T>[] = [];

  // Operators replace Math calls here, because each call is slow in an interpreter.
  function addEvent(event: T, { x, y }: WorldPoint) {
    const firstColumn = (x * columnCount + columnCount - 0.5) | 0;
    const firstRow = (y * columnCount + 0.5) | 0;
    for (let corner = 0; corner < 4; corner++) {
      const column = (firstColumn + (corner & 1)) % columnCount;
      for (let seed = cells.get((firstRow + (corner >> 1)) * columnCount + column); seed; seed = seed.next) {
        const directX = x > seed.x ? x - seed.x : seed.x - x;
        const offsetX = directX > 0.5 ? 1 - directX : directX;
        const offsetY = y - seed.y;
        if (offsetX * offsetX + offsetY * offsetY < squaredSpacing) {
          seed.events.push(event);
          return;
        }
      }
    }
    const cell = ((y * columnCount + 1) | 0) * columnCount + ((x * columnCount) | 0);
    const seed: Seed<T> = { x, y, events: [event], next: cells.get(cell) };
    cells.set(cell, seed);
    seeds.push(seed);
  }

  return { seeds, spacing, addEvent };
}
