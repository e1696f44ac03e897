import groupBy from 'lodash/groupBy';

import type { Event, Result } from '../api';
import type { UpcomingCancellation } from '../cancellations';
import { getEventLetter } from '../challenges';

export interface EventVisits {
  runCount: number;
  /** As for a PB, a walk or a jog is left out, unless the event has no run. */
  bestSeconds: number;
}

export interface VisitHistory {
  visitsByEventId: ReadonlyMap<string, EventVisits>;
  earnedLetters: ReadonlySet<string | null>;
}

/** What makes an event matter to this user this week. */
export interface EventContext {
  homeEventId: string | null;
  /** Null while the user's results are unknown, when no event may be called new. */
  history: VisitHistory | null;
  cancellationsByEventId: ReadonlyMap<string, UpcomingCancellation>;
}

export interface EventStatus {
  isHome: boolean;
  isUnvisited: boolean;
  visits: EventVisits | undefined;
  /** The Alphabet letter that a run here would add. */
  newLetter: string | null;
  cancellation: UpcomingCancellation | undefined;
}

export type EventFilter = '5k' | 'junior' | 'unvisited' | 'newLetter';

export function summarizeVisits(results: readonly Result[]): VisitHistory {
  const visitsByEventId = new Map<string, EventVisits>();
  const earnedLetters = new Set<string | null>();
  for (const [eventId, eventResults] of Object.entries(groupBy(results, ({ eventId }) => eventId))) {
    const runs = eventResults.filter(({ activityType }) => activityType === 'run');
    const times = (runs.length > 0 ? runs : eventResults).map(({ timeSeconds }) => timeSeconds);
    visitsByEventId.set(eventId, { runCount: eventResults.length, bestSeconds: Math.min(...times) });
    earnedLetters.add(getEventLetter(eventResults[0]!.eventShortName));
  }
  return { visitsByEventId, earnedLetters };
}

function getNewLetter(shortName: string, history: VisitHistory | null): string | null {
  const letter = getEventLetter(shortName);
  return history && !history.earnedLetters.has(letter) ? letter : null;
}

function isUnvisited(eventId: string, history: VisitHistory | null): boolean {
  return history !== null && !history.visitsByEventId.has(eventId);
}

export function getEventStatus(
  { id, shortName }: Pick<Event, 'id' | 'shortName'>,
  { homeEventId, history, cancellationsByEventId }: EventContext,
): EventStatus {
  return {
    isHome: id === homeEventId,
    isUnvisited: isUnvisited(id, history),
    visits: history?.visitsByEventId.get(id),
    newLetter: getNewLetter(shortName, history),
    cancellation: cancellationsByEventId.get(id),
  };
}

/** "5k" and "junior" together, like neither, keep both series. Each other filter narrows the result. */
export function filterEvents(
  events: readonly Event[],
  filters: readonly EventFilter[],
  history: VisitHistory | null,
): readonly Event[] {
  if (filters.length === 0) return events;
  const keepsJunior = filters.includes('junior');
  const keepsBothSeries = keepsJunior === filters.includes('5k');
  const requiresUnvisited = filters.includes('unvisited');
  const requiresNewLetter = filters.includes('newLetter');
  return events.filter(
    ({ id, shortName, isJunior }) =>
      (keepsBothSeries || isJunior === keepsJunior) &&
      (!requiresUnvisited || isUnvisited(id, history)) &&
      (!requiresNewLetter || getNewLetter(shortName, history) !== null),
  );
}
