import { describe, expect, test } from 'vitest';

import { formatDuration, toDayNumber } from '../format';
import { buildWeeklyResults } from '../testing';
import { buildDateAxis } from './date-axis';
import { buildTrend } from './trend';
import { buildAverageAxis, buildTrendAxis } from './value-axis';

type Entries = Parameters<typeof buildWeeklyResults>[0];

const build5kTrend = (entries: Entries) => buildTrend(buildWeeklyResults(entries), { series: '5k' });

describe('buildTrendAxis', () => {
  const buildAxis = (entries: Entries, bestValue: number | null = null) =>
    buildTrendAxis(build5kTrend(entries), bestValue, 'time');
  const listTickLabels = (entries: Entries) => buildAxis(entries).ticks.map(formatDuration);

  test('four runs of 25:00 and one of 59:59 keep the axis around 25:00', () => {
    expect(listTickLabels([1500, 1500, 1500, 1500, 3599])).toEqual([
      '24:30',
      '24:45',
      '25:00',
      '25:15',
      '25:30',
    ]);
  });

  test('two equal times sit in the middle of a one-minute axis', () => {
    expect(listTickLabels([1500, 1500])).toEqual(['24:30', '24:45', '25:00', '25:15', '25:30']);
  });

  test('two results are both on the axis, however far apart', () => {
    const { min, max } = buildAxis([1500, 3599]);
    expect(min).toBeLessThan(1500);
    expect(max).toBeGreaterThan(3599);
  });

  test('an ordinary slow day of a steady runner is on the axis', () => {
    expect(buildAxis([1500, 1501, 1502, 1500, 1620]).max).toBeGreaterThan(1620);
  });

  test('walks are on the axis of someone who often walks', () => {
    const walk = { timeSeconds: 3000, activityType: 'walk' } as const;
    expect(buildAxis([1500, walk, 1510, walk, 1490, walk, 1500]).max).toBeGreaterThan(3000);
  });

  test('the axis reaches a nearby best from outside the range', () => {
    expect(buildAxis([1500, 1510, 1520, 1530], 1400).min).toBeLessThan(1400);
  });

  test('a distant best does not flatten the chart', () => {
    expect(buildAxis([1800, 1810, 1820, 1830], 1140).min).toBeGreaterThan(1700);
  });

  test('age grades get whole-percent ticks', () => {
    const results = buildWeeklyResults([{ ageGrade: 60.2 }, { ageGrade: 63.9 }]);
    const points = buildTrend(results, { series: '5k', metric: 'ageGrade' });
    expect(buildTrendAxis(points, null, 'ageGrade').ticks).toEqual([61, 62, 63, 64]);
  });
});

describe('buildAverageAxis', () => {
  test('a much slower athlete with few runs is on the axis', () => {
    const { min, max } = buildAverageAxis(
      [build5kTrend(Array(50).fill(1200)), build5kTrend([2700, 2700])],
      'time',
    );
    expect(min).toBeLessThan(1200);
    expect(max).toBeGreaterThan(2700);
  });

  test('averages raised by one outlier do not flatten both lines', () => {
    const trends = [build5kTrend([...Array(20).fill(1500), 3599, 1500]), build5kTrend([1400, 1400])];
    expect(buildAverageAxis(trends, 'time').max).toBeLessThan(1550);
  });

  test('averages that are mostly raised by an outlier stay on the axis', () => {
    const trends = [build5kTrend([3599, 1500, 1500, 1500]), build5kTrend([1400, 1400])];
    expect(buildAverageAxis(trends, 'time').max).toBeGreaterThan(3599);
  });
});

describe('buildDateAxis', () => {
  test.each([
    ['2027-01-01', '2027-01-01', ['1 Jan']],
    ['2027-01-01', '2027-01-02', ['1 Jan', '2 Jan']],
    ['2026-12-26', '2027-01-09', ['26 Dec', '2 Jan', '9 Jan']],
    ['2026-11-14', '2027-01-09', ['14 Nov', '5 Dec', '26 Dec']],
    ['2026-10-17', '2027-01-09', ['Nov', 'Dec', '2027']],
    ['2026-01-01', '2027-01-09', ['2026', 'Apr', 'Jul', 'Oct', '2027']],
    ['2023-02-04', '2027-01-09', ['2024', '2025', '2026', '2027']],
    ['2004-10-02', '2027-01-09', ['2005', '2010', '2015', '2020', '2025']],
  ])('labels %s to %s', (firstDate, lastDate, expected) => {
    const { ticks } = buildDateAxis(toDayNumber(firstDate), toDayNumber(lastDate));
    expect(ticks.map(({ label }) => label)).toEqual(expected);
  });
});
