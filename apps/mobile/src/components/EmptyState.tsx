import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { IconDisc } from './IconDisc';
import type { IconName } from './icons';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The action that leads out of the state, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={styles.ring}>
          <IconDisc icon={icon} tone={tone} size={60} />
        </View>
      </View>
      <Text role="heading" variant="statistic" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  ring: { padding: spacing.lg, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.border },
  outerRing: { borderColor: colors.skeleton, marginBottom: spacing.md },
  message: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 200, marginTop: spacing.md },
}));
