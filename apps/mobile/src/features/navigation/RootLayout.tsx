import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';

import { ToastHost } from '@/components';
import { useServices, useSession, useSettings } from '@/runtime';
import { useTheme } from '@/theme';

export function RootLayout() {
  const { systemUi } = useServices();
  const { appearance } = useSettings();
  const { scheme, colors } = useTheme();
  const session = useSession();
  const isSignedIn = !!session?.token;

  useEffect(() => systemUi.setAppearance(appearance, colors.background), [systemUi, appearance, colors]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(guest)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Screen name="scan" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="emergency-contact" />
        </Stack.Protected>
        <Stack.Screen name="start" options={{ animation: 'none' }} />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
