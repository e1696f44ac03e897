import clamp from 'lodash/clamp';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles, radius, useTheme, type ColorName } from '@/theme';

import {
  CHART_HEIGHT,
  CHART_PADDING,
  createChartLayout,
  findNearestIndex,
  type ChartAxes,
  type ChartLayout,
} from './chart-layout';
import { useSelectionGesture } from './use-selection-gesture';

const CURSOR_DOT_SIZE = 14;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface InteractiveChartProps {
  /** Must keep its identity between renders, or the series redraws. */
  axes: ChartAxes;
  /** The selectable days, ascending. */
  dayNumbers: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  cursorDots: readonly { dayNumber: number; value: number; color: ColorName }[];
  /** Spoken by screen readers. */
  summary: string;
  selectionDescription: string;
  /** Returns a memoised component, so that a change of selection does not redraw it. */
  renderSeries: (layout: ChartLayout) => ReactNode;
}

/** A chart with a cursor that follows a tap, a drag, or a screen reader's swipe up and down. */
export function InteractiveChart({
  axes,
  dayNumbers,
  selectedIndex,
  onSelect,
  cursorDots,
  summary,
  selectionDescription,
  renderSeries,
}: InteractiveChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => createChartLayout(axes, width), [axes, width]);
  const gesture = useSelectionGesture({
    selectedIndex,
    findIndexAtX: (x) => findNearestIndex(dayNumbers, layout.toDayNumber(x)),
    onSelect,
  });
  const cursorX = layout.toX(dayNumbers[selectedIndex]!);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not give iOS the adjustable trait, which enables swiping up and down.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={selectionDescription}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSelect(clamp(selectedIndex + step, 0, dayNumbers.length - 1));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <View style={[styles.cursorLine, { transform: [{ translateX: cursorX }] }]} />
            {renderSeries(layout)}
            {cursorDots.map(({ dayNumber, value, color }, index) => (
              <View
                key={index}
                style={[
                  styles.cursorDot,
                  {
                    backgroundColor: colors[color],
                    transform: [{ translateX: layout.toX(dayNumber) }, { translateY: layout.toY(value) }],
                  },
                ]}
              />
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  cursorLine: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    height: CHART_HEIGHT - CHART_PADDING.bottom + 6,
    backgroundColor: colors.textSecondary,
  },
  cursorDot: {
    position: 'absolute',
    top: -CURSOR_DOT_SIZE / 2,
    left: -CURSOR_DOT_SIZE / 2,
    width: CURSOR_DOT_SIZE,
    height: CURSOR_DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
