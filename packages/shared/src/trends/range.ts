import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import type { CalendarDate } from '../api';
import { toLocalDate } from '../format';
import { MIN_TREND_POINT_COUNT, type TrendPoint } from './trend';

/** Narrowest first. */
export const TREND_RANGES = ['3months', '1year', 'all'] as const;

export type TrendRange = (typeof TREND_RANGES)[number];

const MONTH_COUNTS = { '3months': 3, '1year': 12 };

/** The range has no end, since an event further east can be a day ahead of `today`. */
export function filterByRange<T extends TrendPoint>(
  points: readonly T[],
  range: TrendRange,
  today: CalendarDate,
): readonly T[] {
  if (range === 'all') return points;
  const startDate = toLocalDate(subMonths(parseISO(today), MONTH_COUNTS[range]));
  return points.filter(({ result }) => result.runDate >= startDate);
}

/** The narrowest range, from `minRange` up, in which each trend has enough points for a chart. */
export function findChartableRange(
  trends: readonly (readonly TrendPoint[])[],
  minRange: TrendRange,
  today: CalendarDate,
): TrendRange | null {
  const isChartable = (range: TrendRange) =>
    trends.every((points) => filterByRange(points, range, today).length >= MIN_TREND_POINT_COUNT);
  return TREND_RANGES.slice(TREND_RANGES.indexOf(minRange)).find(isChartable) ?? null;
}
