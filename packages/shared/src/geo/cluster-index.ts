import memoize from 'lodash/memoize';

import { MAX_FIT_ZOOM, type Camera, type Size } from './camera';
import { createClusterLevel, type Seed } from './cluster-level';
import type { Coordinates } from './distance';
import { computeWorldSize, projectPosition } from './projection';

/** One event or several. It is drawn at its first event, so it is always on land. */
export type Cluster<T> = readonly [T, ...T[]];

export interface ClusterIndex<T> {
  /** At most MAX_CLUSTER_COUNT clusters that cover every event in and around the view. */
  findClusters(camera: Camera, size: Size): Cluster<T>[];
}

/** Leaves room within 150 markers for the pins that placeMarkers takes out of clusters. */
const MAX_CLUSTER_COUNT = 140;

const ZOOM_STEP = 0.5;
const MAX_LEVEL_ZOOM = 20;
/** Clusters this far outside the view are included, so that a short pan shows no gap. */
const VIEW_MARGIN = 120;

/**
 * Clusters an event when it first comes near the view at a zoom level, and keeps the result, so that a pan
 * regroups nothing. Supercluster builds every level up front, which blocks the JavaScript thread for
 * hundreds of milliseconds on each change of filter.
 */
export function createClusterIndex<T extends Coordinates>(events: readonly T[]): ClusterIndex<T> {
  const points = events.map(projectPosition);
  const getLevel = memoize((zoom: number) => ({
    ...createClusterLevel<T>(zoom),
    isAdded: new Uint8Array(events.length),
  }));

  function findSeeds(levelZoom: number, camera: Camera, size: Size): Seed<T>[] {
    const { seeds, spacing, addEvent, isAdded } = getLevel(levelZoom);
    const { x: centerX, y: centerY } = projectPosition(camera);
    const worldSize = computeWorldSize(camera.zoom);
    const reachX = (size.width / 2 + VIEW_MARGIN) / worldSize;
    const reachY = (size.height / 2 + VIEW_MARGIN) / worldSize;

    // Events one spacing further out can belong to a returned cluster, whose count must be complete.
    const [top, bottom] = [centerY - reachY - spacing, centerY + reachY + spacing];
    const memberReachX = reachX + spacing;
    for (let index = 0; index < points.length; index++) {
      const point = points[index]!;
      if (point.y < top || point.y > bottom || isAdded[index]) continue;
      const directX = point.x > centerX ? point.x - centerX : centerX - point.x;
      if (directX > memberReachX && 1 - directX > memberReachX) continue;
      isAdded[index] = 1;
      addEvent(events[index]!, point);
    }

    return seeds.filter(({ x, y }) => {
      const directX = Math.abs(x - centerX);
      return Math.abs(y - centerY) <= reachY && (directX <= reachX || 1 - directX <= reachX);
    });
  }

  return {
    findClusters(camera, size) {
      // The tolerance keeps the level when the map reports a requested zoom back with a rounding error.
      const steppedZoom = Math.floor(camera.zoom / ZOOM_STEP + 0.1) * ZOOM_STEP;
      for (let zoom = Math.max(0, Math.min(steppedZoom, MAX_LEVEL_ZOOM)); ; zoom -= ZOOM_STEP) {
        const seeds = findSeeds(zoom, camera, size);
        if (seeds.length <= MAX_CLUSTER_COUNT) return seeds.map((seed) => seed.events);
      }
    },
  };
}

/** False for events at one venue, which a tap on their cluster could not split by zooming. */
export function canSplitCluster(cluster: Cluster<Coordinates>): boolean {
  const { seeds, addEvent } = createClusterLevel(MAX_FIT_ZOOM);
  return cluster.some((event) => {
    addEvent(event, projectPosition(event));
    return seeds.length > 1;
  });
}
