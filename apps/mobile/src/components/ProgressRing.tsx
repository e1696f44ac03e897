import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { motion, useTheme } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 7;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({ fraction, size = 72, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: center, cy: center, r: ringRadius, fill: 'none', strokeWidth: STROKE_WIDTH };

  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: motion.ring, easing: Easing.out(Easing.cubic) }));
  }, [drawnFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
