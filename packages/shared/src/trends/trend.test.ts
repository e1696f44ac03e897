import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildResult, buildWeeklyResults } from '../testing';
import { filterByRange, findChartableRange } from './range';
import { computePace, findMainSeries, listSeries } from './series';
import { buildTrend, findBestRun, type TrendPoint } from './trend';

const TODAY = '2027-01-11';

const build5kTrend = (...args: Parameters<typeof buildWeeklyResults>) =>
  buildTrend(buildWeeklyResults(...args), { series: '5k' });
const listAverages = (points: readonly TrendPoint[]) => points.map(({ average }) => average);

afterEach(() => void vi.unstubAllEnvs());

describe('buildTrend', () => {
  test('averages the last five runs, or as many as there are', () => {
    const points = build5kTrend([1500, 1400, 1600, 1700, 1300, 2000]);
    expect(listAverages(points)).toEqual([1500, 1450, 1500, 1550, 1500, 1600]);
    expect(points.map(({ windowSize }) => windowSize)).toEqual([1, 2, 3, 4, 5, 5]);
  });

  test.each(['walk', 'jog'] as const)('keeps a %s as a point but out of the average', (activityType) => {
    expect(listAverages(build5kTrend([1500, { timeSeconds: 3000, activityType }, 1400]))).toEqual([
      1500,
      null,
      1450,
    ]);
  });

  test('counts a very slow run in the average', () => {
    expect(build5kTrend([1500, 1500, 1500, 1500, 3599]).at(-1)?.average).toBeCloseTo(1919.8);
  });

  test('keeps the junior series apart from the 5k series', () => {
    const results = buildWeeklyResults([{ timeSeconds: 570, isJunior: true }, 1680]);
    expect(listAverages(buildTrend(results, { series: '5k' }))).toEqual([1680]);
    expect(listAverages(buildTrend(results, { series: 'junior' }))).toEqual([570]);
  });

  test('averages only the runs at the selected event', () => {
    const results = buildWeeklyResults([1500, { timeSeconds: 2000, eventId: '2' }, 1400]);
    expect(listAverages(buildTrend(results, { series: '5k', eventId: '1' }))).toEqual([1500, 1450]);
  });

  test('skips a result without an age grade instead of counting it as 0', () => {
    const results = buildWeeklyResults([{ ageGrade: 60 }, { ageGrade: null }, { ageGrade: 62 }]);
    expect(listAverages(buildTrend(results, { series: '5k', metric: 'ageGrade' }))).toEqual([60, 61]);
  });

  test('keeps both results of one date', () => {
    const results = [buildResult({ eventId: '2', timeSeconds: 1600 }), buildResult({ timeSeconds: 1500 })];
    expect(listAverages(buildTrend(results, { series: '5k' }))).toEqual([1500, 1550]);
  });
});

describe('findBestRun', () => {
  test('keeps the earliest of two equal times', () => {
    expect(findBestRun(build5kTrend([1510, 1445, 1445]), 'time')?.result.runDate).toBe('2027-01-02');
  });

  test('ignores a faster jog', () => {
    expect(findBestRun(build5kTrend([1510, { timeSeconds: 1400, activityType: 'jog' }]), 'time')?.value).toBe(
      1510,
    );
  });

  test('takes the highest age grade', () => {
    const results = buildWeeklyResults([{ ageGrade: 60 }, { ageGrade: 64 }, { ageGrade: 62 }]);
    expect(findBestRun(buildTrend(results, { series: '5k', metric: 'ageGrade' }), 'ageGrade')?.value).toBe(
      64,
    );
  });
});

describe('filterByRange', () => {
  function listDatesInRange(runDates: string[], range: '3months' | '1year', today: string) {
    const points = build5kTrend(runDates.map((runDate) => ({ runDate })));
    return filterByRange(points, range, today).map(({ result }) => result.runDate);
  }

  test('keeps the runs before the range in its first average', () => {
    const points = build5kTrend([{ runDate: '2025-01-04', timeSeconds: 1800 }, 1500, 1500]);
    expect(listAverages(filterByRange(points, '3months', TODAY))).toEqual([1650, 1600]);
  });

  test.each(['UTC', 'America/New_York', 'Pacific/Auckland'])('includes the start date in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(listDatesInRange(['2026-10-10', '2026-10-11'], '3months', TODAY)).toEqual(['2026-10-11']);
    expect(listDatesInRange(['2026-01-10', '2026-01-11'], '1year', TODAY)).toEqual(['2026-01-11']);
  });

  test('starts on the last day of a shorter month', () => {
    expect(listDatesInRange(['2027-02-27', '2027-02-28'], '3months', '2027-05-31')).toEqual(['2027-02-28']);
  });

  test('includes a result dated tomorrow in a time zone further east', () => {
    expect(listDatesInRange(['2027-01-09'], '3months', '2027-01-08')).toEqual(['2027-01-09']);
  });
});

describe('findChartableRange', () => {
  test.each([
    ['2027-01-09', '3months'],
    ['2026-06-06', '1year'],
    ['2024-06-01', 'all'],
  ])('two runs up to %s need the range %s', (lastDate, expected) => {
    expect(findChartableRange([build5kTrend([1500, 1500], lastDate)], '3months', TODAY)).toBe(expected);
  });

  test('is null when one of the trends has a single run', () => {
    expect(
      findChartableRange([build5kTrend([1500, 1500]), build5kTrend([1500])], '3months', TODAY),
    ).toBeNull();
  });
});

describe('series', () => {
  const junior = { isJunior: true };

  test('listSeries lists only the series with a result', () => {
    expect(listSeries(buildWeeklyResults([junior]))).toEqual(['junior']);
    expect(listSeries(buildWeeklyResults([junior, 1500]))).toEqual(['5k', 'junior']);
  });

  test('one 5k does not change the main series of a junior', () => {
    expect(findMainSeries(buildWeeklyResults([junior, junior, 1500]))).toBe('junior');
  });

  test('a former junior has 5k as the main series', () => {
    expect(findMainSeries(buildWeeklyResults([...Array(30).fill(junior), ...Array(6).fill(1500)]))).toBe(
      '5k',
    );
  });

  test('computePace uses the distance of the series and the unit', () => {
    expect(computePace(1500, '5k', 'km')).toBe(300);
    expect(computePace(600, 'junior', 'km')).toBe(300);
    expect(computePace(1500, '5k', 'mi')).toBeCloseTo(482.8, 1);
  });
});
