import { createApiClient, createQueries } from '@saturday-five/shared';

import type { Services } from '@/services';

import { createAccountStorage } from './account-storage';
import { createQueryClient } from './query-client';
import { loadSessionStore } from './session-store';
import { loadSettingsStore } from './settings-store';
import { createToastStore } from './toast-store';

/** The app's long-lived objects, created once per launch. */
export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;

/** Reads two small stored values and sends no request. */
export async function loadRuntime(services: Services) {
  const [session, settings] = await Promise.all([
    loadSessionStore(services.secureStorage),
    loadSettingsStore(services.storage),
  ]);

  function expireToken(rejectedToken: string) {
    const currentSession = session.getSession();
    if (currentSession?.token === rejectedToken) void session.saveSession({ ...currentSession, token: null });
  }

  const api = createApiClient({
    ...services.api,
    getToken: () => session.getSession()?.token ?? null,
    onUnauthorized: expireToken,
    onRequestFailed: () => {},
  });
  const accountStorage = createAccountStorage(services.storage, () => session.getSession()?.userId);

  return {
    services,
    session,
    settings,
    api,
    accountStorage,
    queries: createQueries(api),
    queryClient: createQueryClient(accountStorage),
    toasts: createToastStore(),
  };
}
