import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

interface SkeletonProps {
  /** One block per entry, in the shape of the content that is loading. */
  heights: readonly number[];
}

export function Skeleton({ heights }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.stack, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.skeleton }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: { borderRadius: radius.card },
});
