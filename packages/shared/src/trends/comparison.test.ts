import { expect, test } from 'vitest';

import { buildWeeklyResults } from '../testing';
import { findMainCommonSeries, findSharedRuns, pairAverages } from './comparison';
import { buildTrend, isRunPoint } from './trend';

const JUNIOR = { isJunior: true };

test('findSharedRuns needs the same event and the same date, and gives the newest first', () => {
  const left = buildWeeklyResults([1500, 1510, { eventId: '2' }, 1530]);
  const right = buildWeeklyResults([1410, 1420, 1430]);
  expect(findSharedRuns(left, right).map((run) => [run.left.timeSeconds, run.right.timeSeconds])).toEqual([
    [1530, 1430],
    [1510, 1410],
  ]);
});

test('findMainCommonSeries takes the one series that both have', () => {
  expect(findMainCommonSeries(buildWeeklyResults([JUNIOR, JUNIOR, 1800]), buildWeeklyResults([1500]))).toBe(
    '5k',
  );
});

test('findMainCommonSeries takes the main series of the first athlete when both have both', () => {
  expect(
    findMainCommonSeries(buildWeeklyResults([JUNIOR, JUNIOR, 1800]), buildWeeklyResults([JUNIOR, 1500])),
  ).toBe('junior');
});

test('findMainCommonSeries is null for a 5k runner and a junior', () => {
  expect(findMainCommonSeries(buildWeeklyResults([1500]), buildWeeklyResults([JUNIOR]))).toBeNull();
});

test('pairAverages carries an average over the days that an athlete missed', () => {
  const buildRuns = (times: number[], lastDate: string) =>
    buildTrend(buildWeeklyResults(times, lastDate), { series: '5k' }).filter(isRunPoint);
  const pairs = pairAverages(buildRuns([1500, 1600], '2027-01-02'), buildRuns([1200, 1300], '2027-01-09'));
  expect(pairs.map(({ left, right }) => [left?.average, right?.average])).toEqual([
    [1500, undefined],
    [1550, 1200],
    [1550, 1250],
  ]);
});
