import fc from 'fast-check';
import mean from 'lodash/mean';
import { expect, test, vi } from 'vitest';

import type { Result } from '../api';
import { addDays, toDayNumber } from '../format';
import { listPersonalBests } from '../results/personal-bests';
import { buildResult } from '../testing';
import * as trends from '.';

const TODAY = '2027-01-11';
const OPTIONS = { seed: 5, numRuns: 80 };

vi.setConfig({ testTimeout: 60_000 });

/** Few dates, events and times, so that ties are common. */
const anyResult = fc
  .record({
    runDate: fc.nat(80).map((weekCount) => addDays('2027-01-09', -7 * weekCount)),
    eventId: fc.constantFrom('1', '2', '3', 'junior'),
    timeSeconds: fc.oneof(fc.integer({ min: 1500, max: 1505 }), fc.integer({ min: 480, max: 7200 })),
    ageGrade: fc.option(fc.integer({ min: 1000, max: 9900 }).map((hundredths) => hundredths / 100)),
    activityType: fc.constantFrom('run', 'run', 'run', 'walk', 'jog'),
  })
  .map((fields) => buildResult({ ...fields, isJunior: fields.eventId === 'junior' }));
const anyHistory = fc.uniqueArray(anyResult, { selector: ({ id }) => id, maxLength: 60, size: 'max' });
const anyHistoryWithPermutation = anyHistory.chain((results) =>
  fc.tuple(fc.constant(results), fc.shuffledSubarray(results, { minLength: results.length })),
);
const anyMetric = fc.constantFrom<trends.TrendMetric>('time', 'ageGrade');

function computeAllAnswers(results: Result[], otherResults: Result[], metric: trends.TrendMetric) {
  const points = trends.buildTrend(results, { series: trends.findMainSeries(results), metric });
  return {
    points,
    series: trends.listSeries(results),
    statistics: trends.computeTrendStatistics(trends.filterByRange(points, '1year', TODAY), metric),
    recentTrend: trends.computeRecentTrend(results),
    yearCounts: trends.countResultsByYear(results),
    bestsByYear: trends.listBestsByYear(points, metric),
    bestsByEvent: trends.listBestsByEvent(points, metric),
    sharedRuns: trends.findSharedRuns(results, otherResults),
    commonSeries: trends.findMainCommonSeries(results, otherResults),
  };
}

test('input order changes no answer', () => {
  fc.assert(
    fc.property(anyHistoryWithPermutation, anyHistoryWithPermutation, anyMetric, (own, other, metric) => {
      expect(computeAllAnswers(own[1], other[1], metric)).toEqual(
        computeAllAnswers(own[0], other[0], metric),
      );
    }),
    OPTIONS,
  );
});

test('each average is the mean of the last five runs', () => {
  fc.assert(
    fc.property(anyHistory, anyMetric, (results, metric) => {
      const runs = trends.buildTrend(results, { series: '5k', metric }).filter(trends.isRunPoint);
      runs.forEach(({ average }, index) => {
        const window = runs.slice(Math.max(0, index - 4), index + 1);
        expect(average).toBeCloseTo(mean(window.map(({ value }) => value)), 8);
      });
    }),
    OPTIONS,
  );
});

test('a result has the same average in every range', () => {
  fc.assert(
    fc.property(anyHistory, fc.constantFrom(...trends.TREND_RANGES), (results, range) => {
      const points = trends.buildTrend(results, { series: '5k' });
      const rangePoints = trends.filterByRange(points, range, TODAY);
      expect(rangePoints).toEqual(points.slice(points.length - rangePoints.length));
    }),
    OPTIONS,
  );
});

test('the best run is the last entry of the PB history', () => {
  fc.assert(
    fc.property(anyHistory, (results) => {
      const best = trends.findBestRun(trends.buildTrend(results, { series: '5k' }), 'time');
      expect(best?.result).toBe(listPersonalBests(trends.filterBySeries(results, '5k')).at(-1)?.result);
    }),
    OPTIONS,
  );
});

test('a value axis has 2 to 7 ticks and holds at least a third of the points', () => {
  fc.assert(
    fc.property(anyHistory, anyMetric, (results, metric) => {
      const points = trends.buildTrend(results, { series: '5k', metric });
      fc.pre(points.length >= trends.MIN_TREND_POINT_COUNT);
      const { min, max, ticks } = trends.buildTrendAxis(points, null, metric);
      const isOnAxis = (value: number) => value >= min && value <= max;
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(7);
      expect(ticks.every(isOnAxis)).toBe(true);
      expect(points.filter(({ value }) => isOnAxis(value)).length).toBeGreaterThanOrEqual(points.length / 3);
    }),
    OPTIONS,
  );
});

test('a date axis has 2 to 5 ticks within its span', () => {
  const anySpan = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 12_000 }));
  fc.assert(
    fc.property(fc.nat(4000), anySpan, (daysAgo, span) => {
      const lastDay = toDayNumber(TODAY) - daysAgo;
      const { min, max, ticks } = trends.buildDateAxis(lastDay - span, lastDay);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.every(({ dayNumber }) => dayNumber >= min && dayNumber <= max)).toBe(true);
    }),
    { ...OPTIONS, numRuns: 1000 },
  );
});
