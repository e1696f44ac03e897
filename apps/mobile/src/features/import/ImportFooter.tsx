import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components';
import { createThemedStyles, spacing } from '@/theme';

import { describeImportError } from './import-errors';

interface ImportFooterProps {
  /** The failure of the last import, if any. */
  error?: Error | null;
  children: ReactNode;
}

/** Keeps the actions, and the cause of a failure, in view below the scrolling content. */
export function ImportFooter({ error, children }: ImportFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {error && (
        <Banner tone="warning" icon="warning" title="Couldn’t import" message={describeImportError(error)} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
