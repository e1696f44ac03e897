import { z } from 'zod';

import { readStoredValue, saveAccountValue, type Runtime, type StoredValue } from '@/runtime';
import { loadRuntime } from '@/runtime/runtime';
import { createSerialRunner } from '@/runtime/serial-runner';
import type { Services } from '@/services';

/** The notifications that this phone must not show again. Null until this phone opts in. */
export const STORED_HANDLED_IDS: StoredValue<string[] | null> = {
  key: 'handled-notifications.v1',
  schema: z.array(z.string()).nullable(),
  defaultValue: null,
};

// The app and the background task have a runtime each, but share this module.
const runSerially = createSerialRunner();

export function readHandledIds({ accountStorage }: Runtime): Promise<string[] | null> {
  return readStoredValue(accountStorage, STORED_HANDLED_IDS);
}

/** Waits for a delivery in progress, which would otherwise overwrite `ids`. */
export function resetHandledIds(runtime: Runtime, ids: string[] | null): Promise<void> {
  return runSerially(() => saveAccountValue(runtime, STORED_HANDLED_IDS, ids));
}

/** Shows the account's notifications that this phone has not handled yet, oldest first. */
export function deliverNotifications(runtime: Runtime): Promise<void> {
  const { api, services } = runtime;
  return runSerially(async () => {
    const storedIds = await readHandledIds(runtime);
    if (!storedIds) return;

    const { notifications } = await api.listNotifications();
    // Without the permission they still count as handled, so that granting it releases no backlog.
    const isPermitted = (await services.pushGateway.getPermission()) === 'granted';
    let handledIds = storedIds.filter((storedId) => notifications.some(({ id }) => id === storedId));

    for (const notification of notifications.filter(({ id }) => !storedIds.includes(id)).reverse()) {
      // Sign-out removes the stored ids, but does not reach the session of the background task's runtime.
      if (!(await readHandledIds(runtime))) return;
      if (isPermitted) await services.pushGateway.showNotification(notification);
      handledIds = [...handledIds, notification.id];
      await saveAccountValue(runtime, STORED_HANDLED_IDS, handledIds);
    }
  });
}

/** The background task. It can run with no screen mounted, so it reads the session from storage. */
export async function runBackgroundCheck(services: Services): Promise<void> {
  // Only the app writes the session: a 401 here would store a copy that the app may have deleted or renewed.
  const secureStorage = { ...services.secureStorage, setItem: async () => {} };
  const runtime = await loadRuntime({ ...services, secureStorage });
  if (runtime.session.getSession()?.token) await deliverNotifications(runtime);
}
