import { expect, test } from 'vitest';

import { addDays } from '../format';
import { estimateMilestoneDate } from './estimate';

const SATURDAY = '2027-01-09';
const MONDAY = '2027-01-11';

function listDates(count: number, intervalWeeks: number, lastDate = SATURDAY) {
  return Array.from({ length: count }, (_, index) =>
    addDays(lastDate, -7 * intervalWeeks * (count - 1 - index)),
  );
}

function estimateRunDate(dates: string[], remainingCount: number, today = MONDAY) {
  return estimateMilestoneDate({ category: 'run', dates, remainingCount, today });
}

test('a weekly runner with 3 to go gets there on the third Saturday', () => {
  expect(estimateRunDate(listDates(47, 1), 3)).toBe('2027-01-30');
});

test('a fortnightly runner takes twice as long', () => {
  expect(estimateRunDate(listDates(47, 2), 3)).toBe('2027-02-20');
});

test('a newcomer’s rate ignores the weeks before the first run', () => {
  expect(estimateRunDate(listDates(3, 1), 22)).toBe(addDays(SATURDAY, 7 * 22));
});

test('on Saturday the estimate is today until that day’s result arrives', () => {
  expect(estimateRunDate(listDates(24, 1, '2027-01-02'), 1, SATURDAY)).toBe(SATURDAY);
  expect(estimateRunDate(listDates(24, 1), 1, SATURDAY)).toBe('2027-01-16');
});

test('a junior estimate is a Sunday', () => {
  const dates = listDates(10, 1, '2027-01-10');
  expect(estimateMilestoneDate({ category: 'junior', dates, remainingCount: 1, today: MONDAY })).toBe(
    '2027-01-17',
  );
});

test.each([
  ['no dates', [], 25],
  ['one date', [SATURDAY], 24],
  ['no date in the last 26 weeks', listDates(40, 1, '2026-06-06'), 10],
  ['a target over 10 years away', listDates(500, 2), 500],
])('%s gives no estimate', (_, dates, remainingCount) => {
  expect(estimateRunDate(dates, remainingCount)).toBeNull();
});
