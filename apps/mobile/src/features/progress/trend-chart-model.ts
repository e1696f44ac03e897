import {
  buildDateAxis,
  buildTrendAxis,
  formatCount,
  formatDate,
  isRunPoint,
  type RunPoint,
  type TrendPoint,
  type TrendSelection,
  type ValueAxis,
} from '@saturday-five/shared';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { LINE_STYLES, MARKER_STYLES, type MarkerKind } from './chart/chart-styles';
import type { LegendEntry } from './chart/ChartLegend';
import { getBestLabels, METRIC_TEXT, SERIES_LABELS } from './trend-text';

export const MARKER_KINDS = Object.keys(MARKER_STYLES) as MarkerKind[];

const PINNED_KINDS: MarkerKind[] = ['above', 'below', 'walkOrJogAbove', 'walkOrJogBelow'];

type PointsByKind = Partial<Record<MarkerKind, TrendPoint[]>>;

function getMarkerKind(point: TrendPoint, { min, max }: ValueAxis): MarkerKind {
  const isRun = point.average !== null;
  if (point.value > max) return isRun ? 'above' : 'walkOrJogAbove';
  if (point.value < min) return isRun ? 'below' : 'walkOrJogBelow';
  return isRun ? 'run' : 'walkOrJog';
}

/** Lists only what the chart draws. */
function buildLegend(
  pointsByKind: PointsByKind,
  runs: readonly RunPoint[],
  bestLabel: string | null,
): LegendEntry[] {
  const pinnedKind = PINNED_KINDS.find((kind) => pointsByKind[kind]);
  return compact([
    pointsByKind.run && { label: 'Run', markStyle: MARKER_STYLES.run },
    runs.length > 1 && { label: `Average of ${runs.at(-1)!.windowSize}`, markStyle: LINE_STYLES.average },
    bestLabel && { label: bestLabel, markStyle: LINE_STYLES.best },
    pointsByKind.walkOrJog && { label: 'Walk or jog', markStyle: MARKER_STYLES.walkOrJog },
    pinnedKind && { label: 'Off the scale', markStyle: MARKER_STYLES[pinnedKind] },
  ]);
}

function summarizeChart(
  points: readonly TrendPoint[],
  runs: readonly RunPoint[],
  best: RunPoint | null,
  selection: Required<TrendSelection>,
): string {
  const { name, formatSpokenValue } = METRIC_TEXT[selection.metric];
  const [firstDate, lastDate] = [points[0]!, points.at(-1)!].map(({ result }) =>
    formatDate(result.runDate, 'long'),
  );
  const [firstRun] = runs;
  const lastRun = runs.at(-1);
  return [
    `Chart of ${SERIES_LABELS[selection.series]} ${name}: ${formatCount(points.length, 'result')} from ${firstDate} to ${lastDate}.`,
    firstRun &&
      lastRun &&
      `The average went from ${formatSpokenValue(firstRun.average)} to ${formatSpokenValue(lastRun.average)}.`,
    best && `${getBestLabels(selection).long} ${formatSpokenValue(best.value)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export type TrendChartModel = ReturnType<typeof buildTrendChartModel>;

/** Everything about the chart that does not depend on its width or its cursor. `points` is not empty. */
export function buildTrendChartModel(
  points: readonly TrendPoint[],
  best: RunPoint | null,
  selection: Required<TrendSelection>,
) {
  const dayNumbers = points.map(({ dayNumber }) => dayNumber);
  const dateAxis = buildDateAxis(dayNumbers[0]!, dayNumbers.at(-1)!);
  const valueAxis = buildTrendAxis(points, best?.value ?? null, selection.metric);
  const runs = points.filter(isRunPoint);
  const pointsByKind: PointsByKind = groupBy(points, (point) => getMarkerKind(point, valueAxis));
  const bestLabels = getBestLabels(selection);

  return {
    metric: selection.metric,
    points,
    runs,
    pointsByKind,
    dayNumbers,
    best,
    bestLabels,
    axes: { dateAxis, valueAxis },
    legend: buildLegend(pointsByKind, runs, best && bestLabels.long),
    summary: summarizeChart(points, runs, best, selection),
  };
}
