import type { Runtime } from '@/runtime';

import { readHandledIds, resetHandledIds } from './deliver-notifications';

/** Gives the phone's push token, or null when the user refuses the permission. */
export async function optInPhone(runtime: Runtime): Promise<string | null> {
  const pushToken = await runtime.services.pushGateway.register();
  if (pushToken !== null && !(await readHandledIds(runtime))) {
    // By id and not by time, because the phone's clock can differ from the server's.
    const backlogIds = (await runtime.api.listNotifications()).notifications.map(({ id }) => id);
    await resetHandledIds(runtime, backlogIds);
  }
  return pushToken;
}

export async function optOutPhone(runtime: Runtime): Promise<void> {
  await resetHandledIds(runtime, null);
  await runtime.services.pushGateway.unregister();
}
