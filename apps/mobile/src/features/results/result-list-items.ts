import { formatCount, getYear, type Result } from '@saturday-five/shared';
import groupBy from 'lodash/groupBy';

import type { Option } from '@/components';

export interface ResultFilter {
  eventId: string | null;
  year: number | null;
}

export const NO_FILTER: ResultFilter = { eventId: null, year: null };

export type ResultListItem =
  | { type: 'year'; key: string; year: number }
  | { type: 'result'; key: string; result: Result; isFirst: boolean; isLast: boolean };

/** `results` is newest first, as the API gives it. */
export function buildResultListItems(results: readonly Result[], filter: ResultFilter): ResultListItem[] {
  const matches = results.filter(
    ({ eventId, runDate }) =>
      (filter.eventId ?? eventId) === eventId && (filter.year ?? getYear(runDate)) === getYear(runDate),
  );
  const years = matches.map(({ runDate }) => getYear(runDate));
  return matches.flatMap((result, index): ResultListItem[] => {
    const year = getYear(result.runDate);
    const isFirst = years[index - 1] !== year;
    const row: ResultListItem = {
      type: 'result',
      key: result.id,
      result,
      isFirst,
      isLast: years[index + 1] !== year,
    };
    return isFirst ? [{ type: 'year', key: String(year), year }, row] : [row];
  });
}

/** "All events", then each event of `results`, most visited first. */
export function listEventOptions(results: readonly Result[]): Option<string | null>[] {
  const options = Object.entries(groupBy(results, 'eventId'))
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([eventId, visits]) => ({
      value: eventId,
      label: visits[0]!.eventShortName,
      detail: formatCount(visits.length, 'run'),
    }));
  return [{ value: null, label: 'All events' }, ...options];
}

/** "All years", then each year of `results`, latest first. */
export function listYearOptions(results: readonly Result[]): Option<number | null>[] {
  const options = Object.entries(groupBy(results, ({ runDate }) => getYear(runDate)))
    .map(([year, runs]) => ({ value: Number(year), label: year, detail: formatCount(runs.length, 'run') }))
    .sort((left, right) => right.value - left.value);
  return [{ value: null, label: 'All years' }, ...options];
}
