import { createApiClient, createQueries } from '@saturday-five/shared';

import type { Services } from '@/services';

import { createAccountStorage } from './account-storage';
import { createQueryClient } from './query-client';
import { createQueryStorage } from './query-storage';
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

  const api = createApiClient({
    ...services.api,
    getToken: () => session.getSession()?.token ?? null,
    onUnauthorized: (token) => void session.expireToken(token),
    onRequestFailed: services.crashReporter.recordFailedRequest,
  });
  const accountStorage = createAccountStorage(services.storage, () => session.getSession()?.userId);
  const queryStorage = createQueryStorage(accountStorage, () => session.getSession()?.athleteId);

  return {
    services,
    session,
    settings,
    api,
    accountStorage,
    queries: createQueries(api),
    queryStorage,
    queryClient: createQueryClient(queryStorage),
    toasts: createToastStore(),
  };
}
