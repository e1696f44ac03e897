import type { DateAxis, ValueAxis } from '@saturday-five/shared';
import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';

export const CHART_HEIGHT = 216;
export const CHART_PADDING = { top: 10, right: 14, bottom: 30, left: 52 } as const;

export interface ChartAxes {
  dateAxis: DateAxis;
  valueAxis: ValueAxis;
}

export interface ChartPoint {
  x: number;
  y: number;
}

export type ChartLayout = ReturnType<typeof createChartLayout>;

export function createChartLayout({ dateAxis, valueAxis }: ChartAxes, width: number) {
  const { left, top } = CHART_PADDING;
  const right = width - CHART_PADDING.right;
  const bottom = CHART_HEIGHT - CHART_PADDING.bottom;
  const pointsPerDay = (right - left) / (dateAxis.max - dateAxis.min);
  const pointsPerValue = (bottom - top) / (valueAxis.max - valueAxis.min);
  const clampValue = (value: number) => clamp(value, valueAxis.min, valueAxis.max);
  return {
    dateAxis,
    valueAxis,
    width,
    plot: { left, right, top, bottom },
    clampValue,
    toX: (dayNumber: number) => left + (dayNumber - dateAxis.min) * pointsPerDay,
    /** An outlier is pinned to the nearer edge. */
    toY: (value: number) => bottom - (clampValue(value) - valueAxis.min) * pointsPerValue,
    toDayNumber: (x: number) => dateAxis.min + (x - left) / pointsPerDay,
  };
}

/** The index of the entry nearest to `target` in the ascending, non-empty `values`. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const nextIndex = Math.min(sortedIndex(values, target), values.length - 1);
  const previousValue = values[nextIndex - 1] ?? -Infinity;
  return target - previousValue < Math.abs(values[nextIndex]! - target) ? nextIndex - 1 : nextIndex;
}

/** The index of the selected item, or of the last one when the selection is not among `items`. */
export function findSelectedIndex<T>(items: readonly T[], isSelected: (item: T) => boolean): number {
  const index = items.findIndex(isSelected);
  return index === -1 ? items.length - 1 : index;
}
