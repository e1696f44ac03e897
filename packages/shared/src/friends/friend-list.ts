import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type { CalendarDate, Follow, MilestoneDef } from '../api';
import { addDays, formatAthleteName } from '../format';
import type { HistorySummary } from './history-summary';

export type FriendSection<T> =
  { type: 'day'; date: CalendarDate; entries: T[] } | { type: 'earlier' | 'no_results'; entries: T[] };

export function formatFollowName({ nickname, athlete }: Pick<Follow, 'nickname' | 'athlete'>): string {
  return nickname ?? formatAthleteName(athlete);
}

/** Up to two letters for an avatar: "Sam O" gives "SO" and "Mum" gives "M". */
export function formatInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.normalize().match(/[\p{L}\p{N}]/u) ?? []);
  if (initials.length === 0) return [...name][0] ?? '';
  return (initials.length > 2 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

/**
 * The latest event day, then earlier results, then athletes without one. The day before the latest has
 * its own section too, so that a junior's Sunday does not move everyone's Saturday to "earlier".
 */
export function groupByEventDay<T extends Pick<HistorySummary, 'latestResult'>>(
  entries: readonly T[],
): FriendSection<T>[] {
  const sorted = orderBy(
    entries,
    [({ latestResult }) => latestResult?.runDate ?? '', 'latestResult.isJunior', 'latestResult.timeSeconds'],
    ['desc', 'asc', 'asc'],
  );
  const latestDate = sorted[0]?.latestResult?.runDate;
  const firstRecentDate = latestDate ? addDays(latestDate, -1) : '';
  const groups = groupBy(sorted, ({ latestResult }) => {
    if (!latestResult) return 'no_results';
    return latestResult.runDate >= firstRecentDate ? latestResult.runDate : 'earlier';
  });
  return Object.entries(groups).map(([key, groupEntries]) =>
    key === 'earlier' || key === 'no_results'
      ? { type: key, entries: groupEntries }
      : { type: 'day', date: key, entries: groupEntries },
  );
}

/** The number of results in the series (5k or junior) of the latest result. */
export function getSeriesCount({ latestResult, runCount, juniorRunCount }: HistorySummary): number {
  return latestResult?.isJunior ? juniorRunCount : runCount;
}

/** The threshold that the latest result reached, if it reached one. */
export function findLatestResultMilestone(
  summary: HistorySummary,
  milestones: readonly MilestoneDef[],
): number | undefined {
  const seriesCategory = summary.latestResult?.isJunior ? 'junior' : 'run';
  const count = getSeriesCount(summary);
  return milestones.find(({ category, threshold }) => category === seriesCategory && threshold === count)
    ?.threshold;
}

/** The friend whom the list suggests comparing with: same series first, then same home event, then most recent. */
export function suggestComparison(
  follows: readonly Follow[],
  own: { isJunior: boolean; homeEventId: string | null },
): Follow | undefined {
  return orderBy(
    follows.filter(({ latestResult }) => latestResult),
    [
      ({ latestResult }) => latestResult?.isJunior === own.isJunior,
      ({ athlete }) => athlete.homeEventId === own.homeEventId,
      'latestResult.runDate',
    ],
    ['desc', 'desc', 'desc'],
  )[0];
}
