import { formatInteger, MISSING_VALUE } from '@saturday-five/shared';
import { View } from 'react-native';

import { ListGroup, rowStyle, SectionLabel, Text } from '@/components';
import {
  formatPace,
  getBestLabels,
  METRIC_TEXT,
  RANGE_TEXT,
  SERIES_LABELS,
} from '@/features/progress/trend-text';
import { useSettings } from '@/runtime';

import { mapPair, type ComparedAthlete, type Pair } from './compared-athletes';
import { PairedCells, PairedHeader } from './PairedCells';
import type { Comparison } from './use-comparison';

type Side = Comparison['sides'][number];

interface StatisticRow {
  label: string;
  getValue: (side: Side) => number | undefined;
  formatValue: (value: number) => string;
  formatSpokenValue?: (value: number) => string;
}

interface PairedStatisticsProps {
  athletes: Pair<ComparedAthlete>;
  comparison: Comparison;
}

export function PairedStatistics({ athletes, comparison }: PairedStatisticsProps) {
  const { distanceUnit } = useSettings();
  const { series, metric, range, sides } = comparison;
  const { formatValue, formatSpokenValue, formatSignedChange, formatImprovement } = METRIC_TEXT[metric];
  const metricFormats = { formatValue, formatSpokenValue };
  const rows: StatisticRow[] = [
    { label: 'Runs', getValue: (side) => side.rangePoints.length, formatValue: formatInteger },
    { label: 'Best', getValue: (side) => side.statistics?.best.value, ...metricFormats },
    { label: 'Average', getValue: (side) => side.statistics?.mean, ...metricFormats },
    {
      label: `Pace /${distanceUnit}`,
      getValue: (side) => side.statistics?.meanTimeSeconds,
      formatValue: (seconds) => formatPace(seconds, series, distanceUnit),
    },
    {
      label: 'Change in average',
      getValue: (side) => side.statistics?.change?.improvement,
      formatValue: formatSignedChange,
      formatSpokenValue: (improvement) => (improvement === 0 ? 'no change' : formatImprovement(improvement)),
    },
  ];
  if (range !== 'all') {
    const label = getBestLabels({ series, metric, eventId: null }).long;
    rows.push({ label, getValue: (side) => side.best?.value, ...metricFormats });
  }

  function renderRow({ label, getValue, formatValue, formatSpokenValue = formatValue }: StatisticRow) {
    const values = mapPair(sides, getValue);
    const spokenValues = mapPair(
      values,
      (value, side) => `${athletes[side].name} ${value === undefined ? 'none' : formatSpokenValue(value)}`,
    );
    return (
      <View key={label} accessible aria-label={`${label}: ${spokenValues.join(', ')}`} style={rowStyle}>
        <PairedCells
          values={mapPair(values, (value) => (value === undefined ? MISSING_VALUE : formatValue(value)))}
        >
          <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </PairedCells>
      </View>
    );
  }

  return (
    <>
      <SectionLabel>{`${SERIES_LABELS[series]} · ${RANGE_TEXT[range].title}`}</SectionLabel>
      <ListGroup>
        <PairedHeader athletes={athletes} />
        {rows.map(renderRow)}
      </ListGroup>
    </>
  );
}
