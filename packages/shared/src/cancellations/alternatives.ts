import type { Event } from '../api';
import { findNearestEvents, type NearbyEvent } from '../geo';

/** The events nearest to `event` that are of its series (5k or junior) and are not cancelled. */
export function findAlternativeEvents(
  events: readonly Event[],
  event: Pick<Event, 'id' | 'lat' | 'lng' | 'isJunior'>,
  cancelledEventIds: Pick<ReadonlySet<string>, 'has'>,
  limit: number,
): NearbyEvent<Event>[] {
  const candidates = events.filter(
    ({ id, isJunior }) => isJunior === event.isJunior && id !== event.id && !cancelledEventIds.has(id),
  );
  return findNearestEvents(candidates, event, limit);
}
