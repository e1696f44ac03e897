import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type ColorName } from '@/theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { OfflinePill } from './OfflinePill';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** The small uppercase line above the title. */
  overline?: string;
  hasBackButton?: boolean;
  action?: ReactNode;
  textColor?: ColorName;
}

export function ScreenHeader({ title, overline, hasBackButton, action, textColor }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {hasBackButton && <IconButton icon="back" label="Back" onPress={navigateBack} />}
      <View style={styles.titles}>
        <View style={styles.overlineRow}>
          <OfflinePill />
          {overline ? (
            <Text variant="label" color={textColor} numberOfLines={1} style={styles.overline}>
              {overline}
            </Text>
          ) : null}
        </View>
        <Text
          role="heading"
          variant={hasBackButton && title.length > 12 ? 'statistic' : 'title'}
          color={textColor}
          numberOfLines={2}
        >
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overline: { flexShrink: 1 },
});
