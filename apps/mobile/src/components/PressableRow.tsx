import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, motion, spacing } from '@/theme';

interface PressableRowProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A horizontal list row that dims while pressed. */
export function PressableRow({ style, ...props }: PressableRowProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: motion.pressOpacity },
});

/** The same layout for a row that is not pressable. */
export const rowStyle = styles.row;
