import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildWeeklyResults } from '../testing';
import { countResultsByYear, listBestsByEvent, listBestsByYear } from './records';
import { computeRecentTrend, computeTrendStatistics } from './statistics';
import { buildTrend } from './trend';

type Entries = Parameters<typeof buildWeeklyResults>[0];

const WALK = { timeSeconds: 3000, activityType: 'walk' } as const;

const build5kTrend = (entries: Entries) => buildTrend(buildWeeklyResults(entries), { series: '5k' });

afterEach(() => void vi.unstubAllEnvs());

describe('computeTrendStatistics', () => {
  const computeStatistics = (entries: Entries) => computeTrendStatistics(build5kTrend(entries), 'time');

  test('takes the best, the mean and the latest from runs only', () => {
    expect(computeStatistics([1400, 1600, WALK])).toMatchObject({
      best: { value: 1400 },
      latest: { value: 1600 },
      mean: 1500,
    });
  });

  test('is null for walks only', () => {
    expect(computeStatistics([WALK, WALK])).toBeNull();
  });

  test('has no change with one run', () => {
    expect(computeStatistics([1500])?.change).toBeNull();
  });

  test('measures the change from the first full window', () => {
    expect(computeStatistics([2000, 1500, 1500, 1500, 1500, 1500])?.change).toEqual({
      sinceDate: '2027-01-02',
      improvement: 100,
    });
  });

  test('measures the change from the first run of a short history', () => {
    expect(computeStatistics([1500, 1600])?.change).toEqual({ sinceDate: '2027-01-02', improvement: -50 });
  });

  test('counts a higher age grade as an improvement, and still gives the mean time', () => {
    const results = buildWeeklyResults([{ ageGrade: 60 }, { ageGrade: 62.4 }]);
    const points = buildTrend(results, { series: '5k', metric: 'ageGrade' });
    expect(computeTrendStatistics(points, 'ageGrade')).toMatchObject({
      change: { improvement: 1.2 },
      meanTimeSeconds: 1500,
    });
  });
});

describe('computeRecentTrend', () => {
  test('compares the last five runs with the five before', () => {
    const results = buildWeeklyResults([2000, ...Array(5).fill(1500), ...Array(5).fill(1479)]);
    expect(computeRecentTrend(results)).toMatchObject({
      latest: { average: 1479 },
      change: { improvement: 21 },
    });
  });

  test('has no change before the sixth run', () => {
    expect(computeRecentTrend(buildWeeklyResults([1500, 1490, 1480, 1470, 1460]))?.change).toBeNull();
  });

  test('is null without results', () => {
    expect(computeRecentTrend([])).toBeNull();
  });
});

describe('countResultsByYear', () => {
  test('counts walks, and gives 0 for a year without results', () => {
    const results = buildWeeklyResults([{ runDate: '2025-05-03' }, 1500, WALK]);
    expect(countResultsByYear(results)).toEqual([
      { year: 2025, resultCount: 1 },
      { year: 2026, resultCount: 0 },
      { year: 2027, resultCount: 2 },
    ]);
  });

  test.each(['America/New_York', 'Pacific/Auckland'])('counts 2020-01-01 in 2020 in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(countResultsByYear(buildWeeklyResults([{ runDate: '2020-01-01' }]))).toEqual([
      { year: 2020, resultCount: 1 },
    ]);
  });
});

describe('bests of groups', () => {
  test('listBestsByYear gives the latest year first', () => {
    const bests = listBestsByYear(build5kTrend([1400, 1450, 1600, 1500]), 'time');
    expect(bests.map(({ best }) => best.result.runDate)).toEqual(['2027-01-09', '2026-12-19']);
  });

  test('listBestsByEvent gives the fastest first, and leaves out an event that was only walked', () => {
    const points = build5kTrend([1500, 1450, { timeSeconds: 1400, eventId: '2' }, { ...WALK, eventId: '3' }]);
    expect(
      listBestsByEvent(points, 'time').map(({ best, resultCount }) => [best.value, resultCount]),
    ).toEqual([
      [1400, 1],
      [1450, 2],
    ]);
  });
});
