import type { RunPoint } from '@saturday-five/shared';
import sortedUniqBy from 'lodash/sortedUniqBy';
import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import { VictoryAxis, VictoryLine } from 'victory-native';

import { textVariants, useTheme } from '@/theme';

import { CHART_HEIGHT, CHART_PADDING, type ChartLayout } from './chart-layout';
import type { LineStyle } from './chart-styles';

const MIN_VERTEX_SPACING = 3;

export const AXIS_FONT = {
  fontFamily: textVariants.caption.fontFamily,
  fontSize: textVariants.caption.fontSize,
};

/** Victory parts draw into the canvas's own Svg: VictoryChart would claim every touch and block scrolling. */
function getVictoryProps({ width, dateAxis, valueAxis }: ChartLayout) {
  const domain: Record<'x' | 'y', [number, number]> = {
    x: [dateAxis.min, dateAxis.max],
    y: [valueAxis.min, valueAxis.max],
  };
  return { standalone: false, width, height: CHART_HEIGHT, padding: CHART_PADDING, domain };
}

interface ChartCanvasProps {
  layout: ChartLayout;
  formatTick: (value: number) => string;
  children: ReactNode;
}

/** The axes and grid, with the series on top. */
export function ChartCanvas({ layout, formatTick, children }: ChartCanvasProps) {
  const { colors } = useTheme();
  const hiddenLine = { stroke: 'transparent' };
  const tickLabels = { ...AXIS_FONT, fill: colors.textSecondary };
  const dateTicks = layout.dateAxis.ticks;
  return (
    <Svg testID="chart-canvas" width={layout.width} height={CHART_HEIGHT}>
      <VictoryAxis
        {...getVictoryProps(layout)}
        dependentAxis
        tickValues={layout.valueAxis.ticks}
        tickFormat={formatTick}
        style={{
          axis: hiddenLine,
          ticks: { size: 0 },
          grid: { stroke: colors.border, strokeDasharray: '3,4' },
          tickLabels: { ...tickLabels, textAnchor: 'start', padding: CHART_PADDING.left },
        }}
      />
      <VictoryAxis
        {...getVictoryProps(layout)}
        tickValues={dateTicks.map(({ dayNumber }) => dayNumber)}
        tickFormat={dateTicks.map(({ label }) => label)}
        style={{
          axis: hiddenLine,
          ticks: { size: 0 },
          grid: hiddenLine,
          tickLabels: {
            ...tickLabels,
            padding: 12,
            textAnchor: ({ index }) => getDateLabelAnchor(layout, Number(index)),
          },
        }}
      />
      {children}
    </Svg>
  );
}

/** A centred label near the last day would be cut off. */
function getDateLabelAnchor({ dateAxis, toX, width }: ChartLayout, tickIndex: number) {
  const { dayNumber, label } = dateAxis.ticks[tickIndex]!;
  const halfLabelWidth = label.length * AXIS_FONT.fontSize * 0.3;
  return toX(dayNumber) + halfLabelWidth > width ? 'end' : 'middle';
}

/** At most one vertex per MIN_VERTEX_SPACING, which bounds Victory's work and keeps dashes visible. */
function selectVertices(runs: readonly RunPoint[], { toX }: ChartLayout): RunPoint[] {
  const firstPerColumn = sortedUniqBy(runs, ({ dayNumber }) =>
    Math.floor(toX(dayNumber) / MIN_VERTEX_SPACING),
  );
  // The line has to end on the current average.
  return [...firstPerColumn.slice(0, Math.max(firstPerColumn.length - 1, 1)), runs.at(-1)!];
}

interface AverageLineProps {
  layout: ChartLayout;
  runs: readonly RunPoint[];
  lineStyle: LineStyle;
}

export function AverageLine({ layout, runs, lineStyle }: AverageLineProps) {
  const { colors } = useTheme();
  if (runs.length < 2) return null;
  return (
    <VictoryLine
      {...getVictoryProps(layout)}
      groupComponent={<G />}
      interpolation="monotoneX"
      data={selectVertices(runs, layout).map(({ dayNumber, average }) => ({
        x: dayNumber,
        y: layout.clampValue(average),
      }))}
      style={{
        data: {
          stroke: colors[lineStyle.color],
          strokeWidth: lineStyle.width,
          strokeDasharray: lineStyle.dashes,
          strokeLinecap: 'round',
          strokeLinejoin: 'round',
        },
      }}
    />
  );
}
