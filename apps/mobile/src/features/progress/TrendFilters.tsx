import { TREND_RANGES, type Series, type TrendMetric, type TrendRange } from '@saturday-five/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip, SegmentedControl } from '@/components';
import { spacing } from '@/theme';

import { RANGE_TEXT, SERIES_LABELS } from './trend-text';

const RANGE_OPTIONS = TREND_RANGES.map((value) => ({ value, label: RANGE_TEXT[value].label }));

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
  const { availableSeries, metric } = props;
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={props.range}
        onChange={props.onRangeChange}
      />
      <View style={styles.chips}>
        {availableSeries.length > 1 &&
          availableSeries.map((series) => (
            <FilterChip
              key={series}
              label={SERIES_LABELS[series]}
              isSelected={series === props.series}
              onPress={() => props.onSeriesChange(series)}
            />
          ))}
        <FilterChip
          label="Age grade"
          isSelected={metric === 'ageGrade'}
          onPress={() => props.onMetricChange(metric === 'time' ? 'ageGrade' : 'time')}
        />
        {props.children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
