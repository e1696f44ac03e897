import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime';
import { createThemedStyles, MIN_TOUCH_SIZE, motion, radius, shadows, spacing } from '@/theme';

import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
export const TAB_BAR_CLEARANCE = 76;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useRuntime().toasts);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <View style={[styles.host, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(motion.base)}
          exiting={FadeOut.duration(motion.fast)}
          style={styles.toast}
        >
          <Text role="alert" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Pressable
              role="button"
              onPress={() => {
                dismissToast();
                toast.action?.onPress();
              }}
              style={({ pressed }) => [styles.action, pressed && styles.pressed]}
            >
              <Text variant="heading" color="onInverse">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    // The border separates the toast from a button or card of the same colour beneath it.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.inverse,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: motion.pressOpacity },
}));
