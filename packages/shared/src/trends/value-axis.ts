import range from 'lodash/range';

import { isRunPoint, type TrendMetric, type TrendPoint } from './trend';

export interface Interval {
  min: number;
  max: number;
}

export interface ValueAxis extends Interval {
  ticks: number[];
}

const MIN_SAMPLE_SIZE = 4;
const FENCE_INTERQUARTILE_RANGES = 2;
/** Keeps an ordinary slow day on the chart of a runner whose times barely vary. */
const MIN_FENCE_FRACTION = 0.12;
const PADDING_FRACTION = 0.05;
const MAX_TICK_INTERVAL_COUNT = 6;

const AXIS_SCALES: Record<TrendMetric, { minSpan: number; steps: number[] }> = {
  time: { minSpan: 60, steps: [15, 30, 60, 120, 180, 300, 600, 1200, 1800, 3600] },
  ageGrade: { minSpan: 3, steps: [1, 2, 5, 10, 20, 50] },
};

/** Tukey's fences. A value outside them is an outlier; a smaller sample than MIN_SAMPLE_SIZE has none. */
function computeFences(values: readonly number[]): Interval {
  if (values.length < MIN_SAMPLE_SIZE) return { min: -Infinity, max: Infinity };
  const sorted = Float64Array.from(values).sort();
  const quartileOffset = Math.ceil((sorted.length - 1) / 4);
  const lowerQuartile = sorted[quartileOffset]!;
  const upperQuartile = sorted[sorted.length - 1 - quartileOffset]!;
  const margin = Math.max(
    FENCE_INTERQUARTILE_RANGES * (upperQuartile - lowerQuartile),
    MIN_FENCE_FRACTION * upperQuartile,
  );
  return { min: lowerQuartile - margin, max: upperQuartile + margin };
}

/** The candidates that are not outliers among the values of `points`. */
function removeOutliers(candidates: readonly number[], points: readonly TrendPoint[]): number[] {
  const { min, max } = computeFences(points.map(({ value }) => value));
  return candidates.filter((value) => value >= min && value <= max);
}

function listAverages(points: readonly TrendPoint[]): number[] {
  return points.filter(isRunPoint).map(({ average }) => average);
}

function buildValueAxis(values: readonly number[], metric: TrendMetric): ValueAxis {
  const { minSpan, steps } = AXIS_SCALES[metric];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, minSpan) * (1 + 2 * PADDING_FRACTION);
  const min = (lowest + highest - span) / 2;
  const max = min + span;
  const step = steps.find((size) => span / size <= MAX_TICK_INTERVAL_COUNT) ?? span / MAX_TICK_INTERVAL_COUNT;
  return { min, max, ticks: range(Math.ceil(Math.max(min, 0) / step) * step, max, step) };
}

/** The axis for one athlete's non-empty `points`, their averages and `bestValue`, leaving out outliers. */
export function buildTrendAxis(
  points: readonly TrendPoint[],
  bestValue: number | null,
  metric: TrendMetric,
): ValueAxis {
  const candidates = points.map(({ value }) => value).concat(listAverages(points), bestValue ?? []);
  return buildValueAxis(removeOutliers(candidates, points), metric);
}

/** The axis for several athletes' averages. Outliers are judged per athlete, so the slower one is never one. */
export function buildAverageAxis(trends: readonly (readonly TrendPoint[])[], metric: TrendMetric): ValueAxis {
  const values = trends.flatMap((points) => {
    const averages = listAverages(points);
    const inliers = removeOutliers(averages, points);
    return inliers.length > averages.length / 2 ? inliers : averages;
  });
  return buildValueAxis(values, metric);
}
