import { MAX_FIT_ZOOM, type Camera, type Size } from './camera';
import type { Coordinates } from './distance';
import { computeWorldSize, projectPosition, type WorldPoint } from './projection';

/** One event or several. It is drawn at its first event, so it is on land and stays put while zooming. */
export type Cluster<T> = readonly [T, ...T[]];

export interface ClusterIndex<T> {
  /** At most MAX_CLUSTER_COUNT clusters that cover every event in and around the view. */
  findClusters(camera: Camera, size: Size): Cluster<T>[];
}

/** The least distance between two clusters, in screen points. */
export const CLUSTER_SPACING = 40;
/** Leaves room within 150 markers for the home pin, the selected pin and the location dot. */
export const MAX_CLUSTER_COUNT = 140;

const ZOOM_STEP = 0.5;
const MAX_LEVEL_ZOOM = 20;
/** Clusters this far outside the view are included, so that a short pan shows no gap. */
const VIEW_MARGIN = 120;

interface Seed<T> extends WorldPoint {
  events: [T, ...T[]];
  /** The next seed in the same grid cell. */
  next: Seed<T> | undefined;
}

/**
 * Adds each event to a seed within CLUSTER_SPACING, or makes it a seed. The loop is written out because it
 * runs in an interpreter, where a call per event would double its time.
 */
function buildLevel<T>(events: readonly T[], points: readonly WorldPoint[], zoom: number): Seed<T>[] {
  const spacing = CLUSTER_SPACING / computeWorldSize(zoom);
  const squaredSpacing = spacing * spacing;
  // A cell is at least twice the spacing wide, so the 2 x 2 cells around a point hold every candidate.
  const columnCount = Math.floor(1 / (2 * spacing));
  const cells = new Map<number, Seed<T>>();
  const seeds: Seed<T>[] = [];

  for (let index = 0; index < events.length; index++) {
    const { x, y } = points[index]!;
    const firstColumn = (x * columnCount + columnCount - 0.5) | 0;
    const firstRow = (y * columnCount + 0.5) | 0;
    let seed: Seed<T> | undefined;
    for (let corner = 0; corner < 4 && !seed; corner++) {
      seed = cells.get(
        (firstRow + (corner >> 1)) * columnCount + ((firstColumn + (corner & 1)) % columnCount),
      );
      for (; seed; seed = seed.next) {
        const directX = x > seed.x ? x - seed.x : seed.x - x;
        const offsetX = directX > 0.5 ? 1 - directX : directX;
        if (offsetX * offsetX + (y - seed.y) * (y - seed.y) < squaredSpacing) break;
      }
    }
    if (seed) {
      seed.events.push(events[index]!);
    } else {
      const cell = ((y * columnCount + 1) | 0) * columnCount + ((x * columnCount) | 0);
      seed = { x, y, events: [events[index]!], next: cells.get(cell) };
      cells.set(cell, seed);
      seeds.push(seed);
    }
  }
  return seeds;
}

function findVisibleSeeds<T>(seeds: readonly Seed<T>[], camera: Camera, size: Size): Seed<T>[] {
  const centre = projectPosition(camera);
  const worldSize = computeWorldSize(camera.zoom);
  const reachX = (size.width / 2 + VIEW_MARGIN) / worldSize;
  const reachY = (size.height / 2 + VIEW_MARGIN) / worldSize;
  const [top, bottom] = [centre.y - reachY, centre.y + reachY];
  return seeds.filter(({ x, y }) => {
    if (y < top || y > bottom) return false;
    const directX = Math.abs(x - centre.x);
    return directX <= reachX || 1 - directX <= reachX;
  });
}

/**
 * Clusters one zoom level at a time, on first use. Supercluster builds every level up front, which would
 * block the JavaScript thread for hundreds of milliseconds on each change of filter.
 */
export function createClusterIndex<T extends Coordinates>(events: readonly T[]): ClusterIndex<T> {
  const points = events.map(projectPosition);
  const levels = new Map<number, Seed<T>[]>();

  function getLevel(zoom: number): Seed<T>[] {
    const seeds = levels.get(zoom) ?? buildLevel(events, points, zoom);
    levels.set(zoom, seeds);
    return seeds;
  }

  return {
    findClusters(camera, size) {
      // The tolerance keeps the level when the map reports a requested zoom back with a rounding error.
      const steppedZoom = Math.floor(camera.zoom / ZOOM_STEP + 0.1) * ZOOM_STEP;
      for (let zoom = Math.max(0, Math.min(steppedZoom, MAX_LEVEL_ZOOM)); ; zoom -= ZOOM_STEP) {
        const seeds = findVisibleSeeds(getLevel(zoom), camera, size);
        if (seeds.length <= MAX_CLUSTER_COUNT) return seeds.map((seed) => seed.events);
      }
    },
  };
}

/** False for events at one venue, which a tap on their cluster could not split by zooming. */
export function canSplitCluster(cluster: Cluster<Coordinates>): boolean {
  return buildLevel(cluster, cluster.map(projectPosition), MAX_FIT_ZOOM).length > 1;
}
