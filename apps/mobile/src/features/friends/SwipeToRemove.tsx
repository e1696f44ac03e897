import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/components';
import { useServices } from '@/runtime';
import { createThemedStyles, spacing } from '@/theme';

const REMOVE_DISTANCE = 110;

interface SwipeToRemoveProps {
  /** Identifies the content, because the list recycles this component for other rows. */
  itemKey: string;
  onRemove: () => void;
  /** While `isSwiping`, the content must ignore presses: lifting the finger is not a tap. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A list row that a swipe to the left removes. The row offers screen readers an action instead. */
export function SwipeToRemove({ itemKey, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemKey]);

  useLayoutEffect(() => swipeable.current?.reset(), [itemKey]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => haptics.signalSelection()}
      onSwipeableOpen={() => {
        onRemove();
        // A removal that fails at once leaves this row in the list.
        swipeable.current?.close();
      }}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, isSwiping && styles.swipingRow]}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="removeFriend" color="onDanger" />
          <Text variant="bodyStrong" color="onDanger">
            Remove
          </Text>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The row slides to the card's edges, past the card's padding.
  container: { marginHorizontal: -spacing.lg },
  row: { paddingHorizontal: spacing.lg },
  // At rest, a background would cover the card's rounded border.
  swipingRow: { backgroundColor: colors.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.danger,
  },
}));
