import chunk from 'lodash/chunk';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, motion, radius } from '@/theme';

/** Half the gap between cells. It is part of the touch target, so all 10 Bingo rows fit on one screen. */
const CELL_MARGIN = 3;
const HIGHLIGHT_OFFSET = 4;

interface GridCellProps {
  /** Spoken by screen readers. */
  label: string;
  state: 'filled' | 'empty' | 'unavailable';
  isHighlighted?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A plain Pressable, since a grid of 60 animated ones is slow to mount. */
export function GridCell({ label, state, isHighlighted, onPress, style, children }: GridCellProps) {
  const styles = useStyles();
  const content = (
    <View style={[styles.cell, styles[state], style]}>
      {isHighlighted && <View style={styles.highlight} />}
      {children}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={isHighlighted ? `${label}, newest` : label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label} style={styles.target}>
      {content}
    </View>
  );
}

export function ChallengeGrid({ columnCount, children }: { columnCount: number; children: ReactElement[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {chunk(children, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {row[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { margin: -CELL_MARGIN },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: CELL_MARGIN },
  cell: { flexGrow: 1, borderRadius: radius.control, borderWidth: 1 },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  empty: { backgroundColor: colors.background, borderColor: colors.borderStrong, borderStyle: 'dashed' },
  unavailable: { backgroundColor: colors.fill, borderColor: colors.fill },
  highlight: {
    position: 'absolute',
    inset: -HIGHLIGHT_OFFSET - 1,
    borderRadius: radius.control + HIGHLIGHT_OFFSET,
    borderWidth: 2,
    borderColor: colors.text,
  },
  pressed: { opacity: 0.7, transform: [{ scale: motion.pressScale }] },
}));
