import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status pill. It is not a control; see FilterChip. */
export function Chip({ label, tone = 'accent', icon }: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} strokeWidth={2.5} />}
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
