import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shows a chevron: the chip opens a list of options instead of toggling. */
  hasOptions?: boolean;
}

export function FilterChip({ label, isSelected, onPress, hasOptions }: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <PressableScale
      role={hasOptions ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={hasOptions ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasOptions && <Icon name="expand" size={16} color={color} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  label: { flexShrink: 1 },
}));
