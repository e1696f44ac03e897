import type { Award } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { rowStyle, Text } from '@/components';
import { spacing } from '@/theme';

import { describeAward } from './award-text';
import { AwardBadge } from './AwardBadge';

export function AwardRow({ award }: { award: Award }) {
  const { title, detail } = describeAward(award);
  return (
    <View accessible aria-label={`${title}. ${detail}`} style={rowStyle}>
      <AwardBadge award={award} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
});
