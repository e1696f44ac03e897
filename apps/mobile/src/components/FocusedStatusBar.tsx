import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Overrides the status bar's text colour while a screen with a fixed background is in front. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
