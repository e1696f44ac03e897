import type { TrendPoint } from '@saturday-five/shared';
import clamp from 'lodash/clamp';
import { memo } from 'react';
import { Circle, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { ChartLayout } from './chart/chart-layout';
import { LINE_STYLES, MARKER_STYLES } from './chart/chart-styles';
import { AverageLine, AXIS_FONT, ChartCanvas } from './chart/ChartCanvas';
import { Markers, StraightLine } from './chart/ChartMarks';
import { MARKER_KINDS, type TrendChartModel } from './trend-chart-model';
import { METRIC_TEXT } from './trend-text';

const MIN_LABEL_DISTANCE = 13;
/** With less width than this per run, the line between runs hides the average. */
const MIN_CONNECTED_RUN_SPACING = 2.5;

interface TrendSeriesProps {
  layout: ChartLayout;
  model: TrendChartModel;
}

export const TrendSeries = memo(function TrendSeries({ layout, model }: TrendSeriesProps) {
  const { colors } = useTheme();
  const { plot, toX, toY, valueAxis } = layout;
  const { best, runs, pointsByKind } = model;
  const toChartPoint = ({ dayNumber, value }: TrendPoint) => ({ x: toX(dayNumber), y: toY(value) });

  const runSpacing = (plot.right - plot.left) / model.points.length;
  const isDense = runSpacing < MIN_CONNECTED_RUN_SPACING;
  const markerStyles = {
    ...MARKER_STYLES,
    run: { ...MARKER_STYLES.run, strokeWidth: clamp(2 + runSpacing / 2, 2, 7) },
  };

  function formatTick(value: number) {
    const isCoveredByBestLabel = best && Math.abs(toY(value) - toY(best.value)) < MIN_LABEL_DISTANCE;
    return isCoveredByBestLabel ? '' : METRIC_TEXT[model.metric].formatTick(value);
  }

  function getBestLabel(value: number) {
    if (value > valueAxis.max) return `${model.bestLabels.short} ↑`;
    return value < valueAxis.min ? `${model.bestLabels.short} ↓` : model.bestLabels.short;
  }

  return (
    <ChartCanvas layout={layout} formatTick={formatTick}>
      {best && (
        <>
          <StraightLine
            points={[plot.left, layout.width].map((x) => ({ x, y: toY(best.value) }))}
            markStyle={LINE_STYLES.best}
          />
          <SvgText {...AXIS_FONT} x={0} y={toY(best.value) + 4} fill={colors.accentText}>
            {getBestLabel(best.value)}
          </SvgText>
        </>
      )}
      <StraightLine
        points={isDense ? [] : (pointsByKind.run ?? []).map(toChartPoint)}
        markStyle={{ color: 'borderStrong', width: 1 }}
      />
      {MARKER_KINDS.map((kind) => (
        <Markers
          key={kind}
          points={(pointsByKind[kind] ?? []).map(toChartPoint)}
          markStyle={markerStyles[kind]}
        />
      ))}
      <AverageLine layout={layout} runs={runs} lineStyle={LINE_STYLES.average} />
      {best && runs.includes(best) && (
        <Circle
          testID="best-marker"
          cx={toX(best.dayNumber)}
          cy={toY(best.value)}
          r={6}
          fill={colors.accent}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
    </ChartCanvas>
  );
});
