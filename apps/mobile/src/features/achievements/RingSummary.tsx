import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing, Text } from '@/components';
import { spacing, type TextVariant } from '@/theme';

interface RingSummaryProps {
  fraction: number;
  /** Shown inside the ring: a figure, or an element in its place. */
  value: string | ReactElement;
  overline?: string;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

function getValueVariant({ length }: string): TextVariant {
  if (length <= 2) return 'statistic';
  return length === 3 ? 'figure' : 'heading';
}

/** The ring and text that head a challenge or a milestone card. */
export function RingSummary({ fraction, value, overline, title, subtitle, trailing }: RingSummaryProps) {
  return (
    <View style={styles.summary}>
      <ProgressRing fraction={fraction} size={76}>
        {typeof value === 'string' ? (
          <Text variant={getValueVariant(value)} maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
        ) : (
          value
        )}
      </ProgressRing>
      <View style={styles.text}>
        {overline ? <Text variant="label">{overline}</Text> : null}
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
