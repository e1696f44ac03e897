import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, shadows, spacing } from '@/theme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  tone?: 'neutral' | 'accent' | 'hero';
  /** One sentence that screen readers speak in place of the card's parts. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone = 'neutral', label, onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];
  if (onPress) {
    return (
      <PressableScale aria-label={label} onPress={() => onPress()} style={cardStyle}>
        {children}
      </PressableScale>
    );
  }
  return (
    <View accessible={label !== undefined} aria-label={label} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1, boxShadow: shadows.card },
  neutral: { backgroundColor: colors.card, borderColor: colors.border },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  hero: { backgroundColor: colors.hero, borderColor: colors.hero, padding: spacing.gutter },
}));
