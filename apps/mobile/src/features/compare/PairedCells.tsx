import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rowStyle, Text } from '@/components';

import { mapPair, type ComparedAthlete, type Pair } from './compared-athletes';

interface PairedCellsProps {
  values: Pair<string>;
  /** The row's label. */
  children: ReactNode;
}

/** The content of a table row: a label, then one figure per athlete. */
export function PairedCells({ values, children }: PairedCellsProps) {
  return (
    <>
      <View style={styles.label}>{children}</View>
      {mapPair(values, (value, side) => (
        <Text
          key={side}
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.cell}
        >
          {value}
        </Text>
      ))}
    </>
  );
}

/** Hidden from screen readers, since each row speaks the names. */
export function PairedHeader({ athletes }: { athletes: Pair<ComparedAthlete> }) {
  return (
    <View aria-hidden style={rowStyle}>
      <View style={styles.label} />
      {athletes.map(({ athleteId, name }) => (
        <Text
          key={athleteId}
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.cell}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  cell: { width: '26%', textAlign: 'right' },
});
