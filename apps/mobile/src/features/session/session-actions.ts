import { formatAthleteName, type LinkRequest, type Session } from '@saturday-five/shared';
import { z } from 'zod';

import { readStoredValue, writeStoredValue, type Runtime, type StoredValue } from '@/runtime';
import { clearAccountStorage } from '@/runtime/account-storage';

const TOKEN_RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Survives sign-out, so that linking the same number again opens the same account. */
const STORED_DEVICE_KEY: StoredValue<string | undefined> = {
  key: 'device-key.v1',
  schema: z.string(),
  defaultValue: undefined,
};

function readDeviceKey({ services }: Runtime) {
  return readStoredValue(services.secureStorage, STORED_DEVICE_KEY);
}

/** The one reset routine: it runs after sign-out and before another account signs in. */
async function clearAccountData({ api, services, queries, queryClient, toasts }: Runtime) {
  // A late response, or a toast's Undo, would otherwise apply to the next account.
  api.cancelRequests();
  toasts.getState().dismissToast();
  // Rows that cannot be removed must not block sign-in. No other account can read them.
  await clearAccountStorage(services.storage).catch(services.crashReporter.reportError);
  const [publicKey] = queries.authMethods().queryKey;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== publicKey });
  queryClient.getMutationCache().clear();
  // A background check that survives this finds no session and does nothing.
  await services.pushGateway.unregister().catch(services.crashReporter.reportError);
}

async function startSession(runtime: Runtime, { token, userId, athlete, deviceKey }: Session) {
  const { services, session, queries, queryClient } = runtime;
  await writeStoredValue(services.secureStorage, STORED_DEVICE_KEY, deviceKey);
  if (session.getSession()?.userId !== userId) await clearAccountData(runtime);
  await session.saveSession({
    token,
    tokenIssuedAt: Date.now(),
    userId,
    athleteId: athlete.id,
    athleteName: formatAthleteName(athlete),
  });
  queryClient.setQueryData(queries.athlete(athlete.id).queryKey, athlete);
}

export async function signInWithNumber(
  runtime: Runtime,
  request: Omit<LinkRequest, 'deviceKey'>,
): Promise<void> {
  const deviceKey = await readDeviceKey(runtime);
  await startSession(runtime, await runtime.api.linkAthlete({ ...request, deviceKey }));
}

export async function signInWithCode(runtime: Runtime, code: string): Promise<void> {
  const deviceKey = await readDeviceKey(runtime);
  await startSession(runtime, await runtime.api.redeemDeviceCode({ code, deviceKey }));
}

export async function renewTokenIfDue(runtime: Runtime): Promise<void> {
  const { api, session } = runtime;
  const current = session.getSession();
  if (!current?.token || Date.now() - current.tokenIssuedAt < TOKEN_RENEWAL_AGE_MS) return;

  // Linking without the device key, or with a number that another phone has replaced, opens a new account.
  const deviceKey = await readDeviceKey(runtime);
  if (!deviceKey) return;
  const { linkedAthleteId } = await api.getProfile();
  const renewed = await api.linkAthlete({ athleteId: linkedAthleteId, deviceKey, allowUnverified: true });
  await session.updateSession(({ userId }) =>
    userId === renewed.userId ? { token: renewed.token, tokenIssuedAt: Date.now() } : {},
  );
}

export async function signOut(runtime: Runtime): Promise<void> {
  await runtime.session.saveSession(null);
  await clearAccountData(runtime);
}

/** Clears the phone only after the server has confirmed the deletion. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { api, services, settings } = runtime;
  await api.deleteAccount();
  await signOut(runtime);
  await services.secureStorage.removeItem(STORED_DEVICE_KEY.key);
  await services.storage.multiRemove(await services.storage.getAllKeys());
  settings.resetSettings();
}
