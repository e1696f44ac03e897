import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@/services';
import { ColorSchemeContext } from '@/theme';
import { fontAssets } from '@/theme/font-assets';

import { RuntimeContext, useSettings } from './hooks';
import { loadRuntime, type Runtime } from './runtime';

function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored session are read. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    onlineManager.setEventListener(services.connectivity.subscribe);
    focusManager.setEventListener(services.appState.subscribe);
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  if (!runtime || (!areFontsLoaded && !fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ColorSchemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ColorSchemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
