import type { CalendarDate, MilestoneCategory } from '../api';
import { addDays, fromDayNumber, toDayNumber } from '../format';

const WINDOW_WEEKS = 26;
const MIN_RECENT_COUNT = 2;
const MAX_ESTIMATE_WEEKS = 520;

// Day 0, 1970-01-01, was a Thursday.
const FIRST_SATURDAY = 2;
const FIRST_SUNDAY = 3;

interface EstimateInput {
  category: MilestoneCategory;
  /** The dates that count towards the category, oldest first. */
  dates: readonly CalendarDate[];
  remainingCount: number;
  today: CalendarDate;
}

/**
 * The event day on which `remainingCount` more are done at the weekly rate of the last 26 weeks, or of the
 * whole history if that is shorter. Null without a recent rate, or when the day is over 10 years away.
 */
export function estimateMilestoneDate({
  category,
  dates,
  remainingCount,
  today,
}: EstimateInput): CalendarDate | null {
  const windowStart = addDays(today, -7 * WINDOW_WEEKS);
  const recentCount = dates.filter((date) => date > windowStart).length;
  if (recentCount < MIN_RECENT_COUNT) return null;

  const nextDay = Math.max(toDayNumber(today), toDayNumber(dates.at(-1)!) + 1);
  const historyWeeks = Math.ceil((nextDay - toDayNumber(dates[0]!)) / 7);
  const weeklyRate = recentCount / Math.min(historyWeeks, WINDOW_WEEKS);
  const weekCount = Math.max(1, Math.round(remainingCount / weeklyRate));
  if (weekCount > MAX_ESTIMATE_WEEKS) return null;

  const firstEventDay = category === 'junior' ? FIRST_SUNDAY : FIRST_SATURDAY;
  const nextEventDay = firstEventDay + 7 * Math.ceil((nextDay - firstEventDay) / 7);
  return fromDayNumber(nextEventDay + 7 * (weekCount - 1));
}
