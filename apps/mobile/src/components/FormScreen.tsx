import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { Screen, type ScreenProps } from './Screen';
import { useContentPadding } from './use-content-padding';

/** Room below the focused field for its error and one button. */
export const KEYBOARD_CLEARANCE = 132;

/** A pushed screen that keeps the focused field, and the button under it, above the keyboard. */
export function FormScreen({ children, ...header }: Omit<ScreenProps, 'hasBackButton'>) {
  return (
    <Screen hasBackButton {...header}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, useContentPadding()]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
});
