import { formatDate, type AlphabetCell } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

import { GridCell } from './ChallengeGrid';

interface LetterCellProps {
  cell: AlphabetCell;
  /** The event that would fill an empty cell. */
  nearest?: { name: string; distance: string };
  onPress?: () => void;
}

function describeCell({ cell, nearest }: LetterCellProps) {
  const [result] = cell.results;
  if (result) {
    const label = `${result.eventShortName}, ${formatDate(result.runDate, 'long')}`;
    return {
      state: 'filled',
      lines: [result.eventShortName, formatDate(result.runDate, 'compact')],
      label,
    } as const;
  }
  if (!cell.isAvailable) {
    return {
      state: 'unavailable',
      lines: ['No event'],
      label: 'unavailable, no event starts with it',
    } as const;
  }
  if (!nearest) return { state: 'empty', lines: ['Not yet'], label: 'not yet' } as const;
  const label = `not yet, nearest is ${nearest.name}, ${nearest.distance}`;
  return { state: 'empty', lines: [nearest.name, nearest.distance], label } as const;
}

export function LetterCell(props: LetterCellProps) {
  const { cell, onPress } = props;
  const { state, lines, label } = describeCell(props);
  const color = state === 'filled' ? 'onAccent' : 'textSecondary';
  return (
    <GridCell label={`Letter ${cell.letter}, ${label}`} state={state} onPress={onPress} style={styles.cell}>
      <Text variant="statistic" color={color} style={state === 'unavailable' && styles.unavailable}>
        {cell.letter}
      </Text>
      <View>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {line}
          </Text>
        ))}
      </View>
    </GridCell>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'space-between', gap: spacing.xs, minHeight: 82, padding: 7 },
  unavailable: { textDecorationLine: 'line-through' },
});
