import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { Event } from '../api';
import { computeScreenOffset, LOCAL_ZOOM, type Camera, type Size } from './camera';
import { canSplitCluster, type Cluster, type ClusterIndex } from './cluster-index';
import type { Coordinates } from './distance';
import type { EventStatus } from './event-status';
import { computeWorldSize, projectPosition, unprojectPoint } from './projection';

export type PinKind = 'cancelled' | 'home' | 'visited' | 'newLetter' | 'plain';

/** The most important fact about an event decides its pin. */
export function getPinKind({ cancellation, isHome, visits, newLetter }: EventStatus): PinKind {
  if (cancellation) return 'cancelled';
  if (isHome) return 'home';
  if (visits) return 'visited';
  return newLetter ? 'newLetter' : 'plain';
}

/** One pin, or one cluster of several events, and the position at which it is drawn. */
export interface MarkerPlacement extends Coordinates {
  events: Cluster<Event>;
}

type ProminentIds = readonly (string | null | undefined)[];

/** Leaves room within 150 markers for the two that draw the user's position. */
const MAX_MARKER_COUNT = 148;
/** The distance in screen points at which two pins do not overlap. */
export const PIN_SPACING = 34;

/** Screen offsets for a marker that would overlap another: none, then two rings that start from the east. */
const CANDIDATE_OFFSETS = [
  { x: 0, y: 0 },
  ...[0.55, 1.05].flatMap((fraction) =>
    range(0, 2 * Math.PI, Math.PI / 4).map((angle) => ({
      x: fraction * PIN_SPACING * Math.cos(angle),
      y: fraction * PIN_SPACING * Math.sin(angle),
    })),
  ),
];

function placeAtFirstEvent(events: Cluster<Event>): MarkerPlacement {
  return { lat: events[0].lat, lng: events[0].lng, events };
}

/** Applies the smallest offset that clears `markers`, or the one that overlaps them least. */
function placeWithoutOverlap(
  events: Cluster<Event>,
  markers: readonly MarkerPlacement[],
  zoom: number,
): MarkerPlacement {
  const origin = { ...placeAtFirstEvent(events), zoom };
  const neighbors = markers
    .map((marker) => computeScreenOffset(marker, origin))
    .filter(({ x, y }) => Math.hypot(x, y) < 3 * PIN_SPACING);
  const offset = maxBy(CANDIDATE_OFFSETS, (candidate) =>
    Math.min(PIN_SPACING, ...neighbors.map(({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y))),
  )!;
  const { x, y } = projectPosition(origin);
  const worldSize = computeWorldSize(zoom);
  return { ...unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize }), events };
}

/** The prominent events as pins, in the order of `prominentIds`, then the rest of the cluster. */
function extractProminentEvents(cluster: Cluster<Event>, prominentIds: ProminentIds): Cluster<Event>[] {
  const prominentEvents = uniq(prominentIds).flatMap((id) => cluster.filter((event) => event.id === id));
  const [first, ...others] = cluster.filter((event) => !prominentEvents.includes(event));
  const pins = prominentEvents.map((event): Cluster<Event> => [event]);
  return first ? [...pins, [first, ...others]] : pins;
}

/**
 * The markers in the view. From LOCAL_ZOOM, the events in `prominentIds` (home and selected) leave their
 * clusters, and events that share a venue are drawn side by side, since no zoom would separate them.
 */
export function placeMarkers(
  index: ClusterIndex<Event>,
  camera: Camera,
  size: Size,
  prominentIds: ProminentIds,
): MarkerPlacement[] {
  const clusters = index.findClusters(camera, size);
  if (camera.zoom < LOCAL_ZOOM) return clusters.map(placeAtFirstEvent);

  let spareMarkerCount = MAX_MARKER_COUNT - clusters.length - prominentIds.length;
  const markers: MarkerPlacement[] = [];
  const detachedClusters: Cluster<Event>[] = [];
  for (const cluster of clusters) {
    let parts = [cluster];
    if (cluster.length > 1 && cluster.length - 1 <= spareMarkerCount && !canSplitCluster(cluster)) {
      spareMarkerCount -= cluster.length - 1;
      parts = cluster.map((event) => [event]);
    } else if (cluster.length > 1) {
      parts = extractProminentEvents(cluster, prominentIds);
    }
    markers.push(placeAtFirstEvent(parts[0]!));
    detachedClusters.push(...parts.slice(1));
  }
  for (const cluster of detachedClusters) markers.push(placeWithoutOverlap(cluster, markers, camera.zoom));
  return markers;
}

/** The marker whose pin lies under `position`, if any. */
export function findMarkerAt<T extends Coordinates>(
  markers: readonly T[],
  position: Coordinates,
  zoom: number,
): T | undefined {
  function computeScreenDistance(marker: T) {
    const { x, y } = computeScreenOffset(marker, { ...position, zoom });
    return Math.hypot(x, y);
  }
  const nearest = minBy(markers, computeScreenDistance);
  return nearest && computeScreenDistance(nearest) <= 0.75 * PIN_SPACING ? nearest : undefined;
}
