import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components';
import { spacing } from '@/theme';

import type { LineStyle, MarkerStyle } from './chart-styles';
import { Markers, StraightLine } from './ChartMarks';

const SWATCH_SIZE = 12;
const LINE_SWATCH_WIDTH = 20;
const CENTER = SWATCH_SIZE / 2;

export function Swatch({ markStyle }: { markStyle: LineStyle | MarkerStyle }) {
  if ('shape' in markStyle) {
    return (
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Markers points={[{ x: CENTER, y: CENTER }]} markStyle={markStyle} />
      </Svg>
    );
  }
  return (
    <Svg width={LINE_SWATCH_WIDTH} height={SWATCH_SIZE}>
      <StraightLine
        points={[2, LINE_SWATCH_WIDTH - 2].map((x) => ({ x, y: CENTER }))}
        markStyle={markStyle}
      />
    </Svg>
  );
}

export interface LegendEntry {
  label: string;
  markStyle: LineStyle | MarkerStyle;
}

/** Hidden from screen readers, which get the chart's summary instead. */
export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, markStyle }) => (
        <View key={label} style={styles.entry}>
          <Swatch markStyle={markStyle} />
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
