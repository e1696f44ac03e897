import sortBy from 'lodash/sortBy';

import type { Event } from '../api';
import { toSearchKey } from '../format';
import { findNearestEvents, type Coordinates } from '../geo/distance';
import { groupEventsByLetter } from './alphabet';

export interface LetterEvent {
  event: Event;
  /** Null without a position. */
  distanceKm: number | null;
}

interface LetterEventOptions {
  position: Coordinates | null;
  isJuniorAthlete: boolean;
  limit: number;
}

/** The events that would fill `letter` and that the athlete may enter: nearest first, else by name. */
export function findLetterEvents(
  events: readonly Event[],
  letter: string,
  { position, isJuniorAthlete, limit }: LetterEventOptions,
): LetterEvent[] {
  const candidates = (groupEventsByLetter(events)[letter] ?? []).filter(
    (event) => isJuniorAthlete || !event.isJunior,
  );
  if (position) return findNearestEvents(candidates, position, limit);
  return sortBy(candidates, (event) => toSearchKey(event.shortName))
    .slice(0, limit)
    .map((event) => ({ event, distanceKm: null }));
}
