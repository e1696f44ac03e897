import range from 'lodash/range';

import { formatDate, fromDayNumber, getYear, padTwoDigits, toDayNumber } from '../format';
import type { Interval } from './value-axis';

export interface DateTick {
  dayNumber: number;
  label: string;
}

/** `min` and `max` are day numbers. */
export interface DateAxis extends Interval {
  ticks: DateTick[];
}

const MAX_TICK_COUNT = 5;
/** Labels such as "26 Dec" are wider than a month or a year. */
const MAX_DAY_TICK_COUNT = 4;
const MAX_DAY_TICK_SPAN = 70;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];

/** Whole weeks from the first day, so that ticks fall on event days. */
function listDayTicks(firstDay: number, lastDay: number): DateTick[] {
  const span = lastDay - firstDay;
  const step = span < 7 ? Math.max(span, 1) : 7 * (Math.floor(span / 7 / MAX_DAY_TICK_COUNT) + 1);
  return range(firstDay, lastDay + 1, step).map((dayNumber) => ({
    dayNumber,
    label: formatDate(fromDayNumber(dayNumber), 'dayMonth'),
  }));
}

/** Months since January of year 0. */
function toMonthNumber(dayNumber: number): number {
  const date = fromDayNumber(dayNumber);
  return getYear(date) * 12 + Number(date.slice(5, 7)) - 1;
}

/** First days of months. January is labelled with its year. */
function listMonthTicks(firstDay: number, lastDay: number): DateTick[] {
  const months = range(toMonthNumber(firstDay - 1) + 1, toMonthNumber(lastDay) + 1);
  const listMultiples = (step: number) => months.filter((month) => month % step === 0);
  const step = MONTH_STEPS.find((size) => listMultiples(size).length <= MAX_TICK_COUNT) ?? Infinity;
  return listMultiples(step).map((month) => {
    const year = Math.floor(month / 12);
    const date = `${year}-${padTwoDigits((month % 12) + 1)}-01`;
    return { dayNumber: toDayNumber(date), label: month % 12 ? formatDate(date, 'month') : String(year) };
  });
}

export function buildDateAxis(firstDay: number, lastDay: number): DateAxis {
  const padding = firstDay === lastDay ? 1 : 0;
  const listTicks = lastDay - firstDay <= MAX_DAY_TICK_SPAN ? listDayTicks : listMonthTicks;
  return { min: firstDay - padding, max: lastDay + padding, ticks: listTicks(firstDay, lastDay) };
}
