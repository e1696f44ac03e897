import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while pressed. Rows of a long list use the cheaper PressableRow. */
export function PressableScale({ style, disabled, ...props }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.fast }))}
      style={[style, pressedStyle]}
      {...props}
    />
  );
}
