import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A fixed header above content that does its own scrolling. */
export function Screen({ children, ...header }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...header} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
