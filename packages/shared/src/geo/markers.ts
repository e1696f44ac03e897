import type { Event } from '../api';
import { LOCAL_ZOOM, type Camera, type Size } from './camera';
import type { Cluster, ClusterIndex } from './cluster-index';
import type { EventStatus } from './event-status';

export type PinKind = 'cancelled' | 'home' | 'visited' | 'newLetter' | 'plain';

/** The most important fact about an event decides its pin. */
export function getPinKind({ cancellation, isHome, visits, newLetter }: EventStatus): PinKind {
  if (cancellation) return 'cancelled';
  if (isHome) return 'home';
  if (visits) return 'visited';
  return newLetter ? 'newLetter' : 'plain';
}

/**
 * The events of each marker in the view. From LOCAL_ZOOM, the events in `prominentIds` (home and selected)
 * leave their clusters, so that the user always sees their pins.
 */
export function listMarkerEvents(
  index: ClusterIndex<Event>,
  camera: Camera,
  size: Size,
  prominentIds: readonly (string | null | undefined)[],
): Cluster<Event>[] {
  const clusters = index.findClusters(camera, size);
  if (camera.zoom < LOCAL_ZOOM) return clusters;

  const isProminent = ({ id }: Event) => prominentIds.includes(id);
  return clusters.flatMap((cluster): Cluster<Event>[] => {
    if (cluster.length === 1 || !cluster.some(isProminent)) return [cluster];
    const [first, ...others] = cluster.filter((event) => !isProminent(event));
    const pins = cluster.filter(isProminent).map((event): Cluster<Event> => [event]);
    return first ? [[first, ...others], ...pins] : pins;
  });
}
