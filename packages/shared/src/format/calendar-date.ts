import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../api';

const DAY_MS = 86_400_000;

const DATE_PATTERNS = {
  day: 'd',
  month: 'MMM',
  fullMonth: 'MMMM',
  weekday: 'EEEE',
  dayMonth: 'd MMM',
  monthYear: 'MMM yyyy',
  compact: 'd MMM yy',
  medium: 'd MMM yyyy',
  shortWeekdayDayMonth: 'EEE d MMM',
  weekdayDayMonth: 'EEEE d MMMM',
  long: 'EEEE d MMMM yyyy',
} as const;

/** Parses and formats in the same zone, so the device's zone cannot move the date. */
export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "Sat 9 Jan" within the year of `today`, else "9 Jan 2025". */
export function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'shortWeekdayDayMonth' : 'medium');
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Days since 1970-01-01. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** The date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** An instant in the device's time zone: "08:12" on the date of `now`, else "Sat 9 Jan, 08:12". */
export function formatTimestamp(timestamp: string, now: Date | number): string {
  const instant = parseISO(timestamp);
  return format(instant, toLocalDate(instant) === toLocalDate(now) ? 'HH:mm' : 'EEE d MMM, HH:mm');
}
