import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components';
import { spacing } from '@/theme';

interface ImportLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

export function ImportLayout({ children, footer }: ImportLayoutProps) {
  return (
    <Screen title="Import results" hasBackButton>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
