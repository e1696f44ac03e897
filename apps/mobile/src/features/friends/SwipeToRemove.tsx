import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/components';
import { useServices } from '@/runtime';
import { createThemedStyles, radius, spacing } from '@/theme';

const REMOVE_DISTANCE = 110;

interface SwipeToRemoveProps {
  /** Identifies the content, because the list recycles this component for other rows. */
  itemKey: string;
  onRemove: () => void;
  children: ReactNode;
}

/** A list row that a swipe to the left removes. The row offers screen readers an action instead. */
export function SwipeToRemove({ itemKey, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const swipeable = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => swipeable.current?.reset(), [itemKey]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      onSwipeableWillOpen={() => haptics.signalSelection()}
      onSwipeableOpen={() => {
        onRemove();
        // A removal that fails at once leaves this row in the list.
        swipeable.current?.close();
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="removeFriend" color="onDanger" />
          <Text variant="bodyStrong" color="onDanger">
            Remove
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The row slides to the card's edges, past the card's padding.
  container: { marginHorizontal: -spacing.lg, borderRadius: radius.card },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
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
