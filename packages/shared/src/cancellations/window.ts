import memoize from 'lodash/memoize';

import type { CalendarDate, Cancellation } from '../api';
import { formatDate, toDayNumber, toLocalDate } from '../format';

const WINDOW_DAY_COUNT = 7;
const MAX_AGE_MS = 6 * 3_600_000;

export interface UpcomingCancellation extends Cancellation {
  /** 0 when the date is today in the event's time zone. */
  daysAhead: number;
}

/** Null for a zone that is newer than the device's time zone database. */
const getDateFormat = memoize((timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  } catch {
    return null;
  }
});

/** The date of `instant` in `timeZone`, or in the device's zone if the device does not know that one. */
export function toZonedDate(instant: number, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone)?.format(instant).match(/\d+/g) ?? [];
  return year ? `${year}-${month}-${day}` : toLocalDate(instant);
}

/** The cancellations from today to 7 days ahead, inclusive, in each event's time zone. Soonest first. */
export function listUpcomingCancellations(
  cancellations: readonly Cancellation[],
  now: number,
): UpcomingCancellation[] {
  const getToday = memoize((timeZone: string) => toDayNumber(toZonedDate(now, timeZone)));
  return cancellations
    .map((cancellation) => ({
      ...cancellation,
      daysAhead: toDayNumber(cancellation.date) - getToday(cancellation.timeZone),
    }))
    .filter(({ daysAhead }) => daysAhead >= 0 && daysAhead <= WINDOW_DAY_COUNT)
    .sort((left, right) => left.daysAhead - right.daysAhead);
}

/** The soonest cancellation of each event, from the output of listUpcomingCancellations. */
export function indexCancellationsByEvent(
  cancellations: readonly UpcomingCancellation[],
): Map<string, UpcomingCancellation> {
  return new Map([...cancellations].reverse().map((cancellation) => [cancellation.eventId, cancellation]));
}

/** "today", "tomorrow" or "on Saturday". A week ahead, the weekday alone would be read as today. */
export function formatCancellationDay({ date, daysAhead }: UpcomingCancellation): string {
  if (daysAhead === 0) return 'today';
  if (daysAhead === 1) return 'tomorrow';
  return `on ${formatDate(date, daysAhead < 7 ? 'weekday' : 'shortWeekdayDayMonth')}`;
}

/** "unchecked" means that no list has ever been fetched, which is not the same as an empty list. */
export type CancellationFreshness = 'unchecked' | 'outdated' | 'current';

export function getCancellationFreshness(fetchedAt: string | null, now: number): CancellationFreshness {
  if (fetchedAt === null) return 'unchecked';
  return now - Date.parse(fetchedAt) > MAX_AGE_MS ? 'outdated' : 'current';
}
