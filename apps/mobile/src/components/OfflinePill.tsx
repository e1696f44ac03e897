import { View } from 'react-native';

import { useIsOnline } from '@/runtime';
import { createThemedStyles, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing while the device is online. */
export function OfflinePill() {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View accessible role="status" aria-label="You’re offline" style={styles.pill}>
      <Icon name="offline" size={12} color="onHero" strokeWidth={2.5} />
      <Text variant="caption" color="onHero" maxFontSizeMultiplier={1.3}>
        Offline
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hero,
  },
}));
