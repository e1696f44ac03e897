import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  isOnHero?: boolean;
}

export function Statistic({ label, value, isOnHero }: StatisticProps) {
  return (
    <View style={styles.statistic}>
      <Text variant="label" color={isOnHero ? 'onHeroSecondary' : undefined} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text variant="statistic" color={isOnHero ? 'onHero' : undefined} numberOfLines={1}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', gap: spacing.xxs },
});
