import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an AppProviders ancestor');
  return runtime;
}

export function useServices() {
  return useRuntime().services;
}

export function useSession() {
  return useStore(useRuntime().session, (state) => state.session);
}

export function useSettings() {
  return useStore(useRuntime().settings);
}

export function useShowToast() {
  return useStore(useRuntime().toasts, (state) => state.showToast);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
