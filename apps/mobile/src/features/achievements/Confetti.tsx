import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/theme';

const PIECE_COUNT = 26;
const DURATION_MS = 1500;
const GOLDEN_RATIO = 1.618034;
const FALL_DISTANCE = 170;
const PIECE_COLORS = ['accent', 'accentLine', 'accent', 'chartPoint'] as const;

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const angle = Math.PI * (0.12 + (0.76 * index) / (PIECE_COUNT - 1));
  const distance = 130 + 190 * ((index * GOLDEN_RATIO) % 1);
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const reach = distance * (1 - (1 - time) ** 3);
    return {
      opacity: interpolate(time, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: 0.7 * reach * Math.cos(angle) },
        { translateY: FALL_DISTANCE * time * time - reach * Math.sin(angle) },
        { rotate: `${index * 47 + time * (index % 2 ? 540 : -540)}deg` },
      ],
    };
  });
  const backgroundColor = colors[PIECE_COLORS[index % PIECE_COLORS.length]!];
  return <Animated.View style={[styles.piece, { backgroundColor }, flightStyle]} />;
}

/** One burst from the top centre of its parent. With reduced motion, it ends at once and is never seen. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 24, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
