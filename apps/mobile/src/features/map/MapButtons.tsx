import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, IconButton, PressableScale, Text } from '@/components';
import { openCancellations } from '@/features/events/event-routes';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

interface MapButtonsProps {
  /** The top edge of the sheet, which the buttons follow. */
  sheetTop: SharedValue<number>;
  /** Above this edge the sheet covers the buttons instead. */
  minSheetTop: number;
  cancelledCount: number;
  hasPosition: boolean;
  /** Undefined when there is neither a position nor a home event. */
  onRecenter: (() => void) | undefined;
}

function CancellationsButton({ cancelledCount }: { cancelledCount: number }) {
  const { pill } = useStyles();
  if (cancelledCount === 0)
    return <IconButton icon="cancelled" label="Cancellations" onPress={openCancellations} />;
  return (
    <PressableScale
      aria-label={`Cancellations, ${cancelledCount} this week`}
      onPress={openCancellations}
      style={pill}
    >
      <Icon name="cancelled" size={18} color="errorText" />
      <Text variant="secondaryStrong" color="errorText" maxFontSizeMultiplier={1.3}>
        {cancelledCount}
      </Text>
    </PressableScale>
  );
}

export function MapButtons({
  sheetTop,
  minSheetTop,
  cancelledCount,
  hasPosition,
  onRecenter,
}: MapButtonsProps) {
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) - MIN_TOUCH_SIZE - spacing.md }],
  }));
  return (
    <Animated.View style={[styles.buttons, followStyle]}>
      <CancellationsButton cancelledCount={cancelledCount} />
      {onRecenter && (
        <IconButton
          icon={hasPosition ? 'locate' : 'home'}
          label={hasPosition ? 'Centre on my location' : 'Centre on my home event'}
          onPress={onRecenter}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: 0, right: spacing.gutter, flexDirection: 'row', gap: spacing.sm },
});

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
