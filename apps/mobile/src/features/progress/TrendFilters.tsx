import { TREND_RANGES, type Series, type TrendMetric, type TrendRange } from '@saturday-five/shared';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip, SegmentedControl } from '@/components';
import { spacing } from '@/theme';

import { RANGE_TEXT, SERIES_LABELS } from './trend-text';

const RANGE_OPTIONS = TREND_RANGES.map((value) => ({ value, label: RANGE_TEXT[value].label }));
const METRICS = ['time', 'ageGrade'] as const;
const METRIC_LABELS = { time: 'Time', ageGrade: 'Age grade' };

interface ChipGroupProps<T extends string> {
  values: readonly T[];
  labels: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
}

function ChipGroup<T extends string>({ values, labels, value, onChange }: ChipGroupProps<T>) {
  return (
    <View style={styles.group}>
      {values.map((option) => (
        <FilterChip
          key={option}
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

interface TrendFiltersProps {
  range: TrendRange;
  onRangeChange: (range: TrendRange) => void;
  availableSeries: readonly Series[];
  series: Series;
  onSeriesChange: (series: Series) => void;
  metric: TrendMetric;
  onMetricChange: (metric: TrendMetric) => void;
  /** Further chips. */
  children?: ReactNode;
}

export function TrendFilters(props: TrendFiltersProps) {
  const { availableSeries } = props;
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={props.range}
        onChange={props.onRangeChange}
      />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {availableSeries.length > 1 && (
          <ChipGroup
            values={availableSeries}
            labels={SERIES_LABELS}
            value={props.series}
            onChange={props.onSeriesChange}
          />
        )}
        <ChipGroup
          values={METRICS}
          labels={METRIC_LABELS}
          value={props.metric}
          onChange={props.onMetricChange}
        />
        {props.children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  scroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', gap: spacing.xs },
});
