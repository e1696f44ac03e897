import { zAthleteId } from '@saturday-five/shared';
import { z } from 'zod';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { SecureStorage } from '@/services';

import { createSerialRunner } from './serial-runner';
import { readStoredValue, writeStoredValue, type StoredValue } from './stored-value';

const sessionSchema = z.object({
  /** Null once the server has rejected it. The rest is kept for the barcode and for linking again. */
  token: z.string().nullable(),
  tokenIssuedAt: z.number(),
  userId: z.string(),
  athleteId: zAthleteId,
  athleteName: z.string(),
});

export type StoredSession = z.infer<typeof sessionSchema>;

const STORED_SESSION: StoredValue<StoredSession | null> = {
  key: 'session.v1',
  schema: sessionSchema.nullable(),
  defaultValue: null,
};

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;

export async function loadSessionStore(secureStorage: SecureStorage) {
  const initialSession = await readStoredValue(secureStorage, STORED_SESSION);
  const store = createStore(() => ({ session: initialSession }));
  const runSerially = createSerialRunner();

  /** Applies `session` only once it is stored, so that a failed write is never shown as a success. */
  async function writeSession(session: StoredSession | null): Promise<void> {
    await (session
      ? writeStoredValue(secureStorage, STORED_SESSION, session)
      : secureStorage.removeItem(STORED_SESSION.key));
    store.setState({ session });
  }

  /**
   * Waits for earlier writes, so that it cannot bring back a session that is being signed out. The changes
   * come from the server, so they apply even if the write fails: the next launch receives them again.
   */
  function updateSession(getChanges: (session: StoredSession) => Partial<StoredSession>): Promise<void> {
    return runSerially(async () => {
      const { session } = store.getState();
      const updatedSession = session && { ...session, ...getChanges(session) };
      if (shallow(session, updatedSession)) return;
      await writeSession(updatedSession).catch(() => store.setState({ session: updatedSession }));
    });
  }

  return {
    ...store,
    getSession: () => store.getState().session,
    saveSession: (session: StoredSession | null) => runSerially(() => writeSession(session)),
    updateSession,
    expireToken: (rejectedToken: string) =>
      updateSession(({ token }) => ({ token: token === rejectedToken ? null : token })),
  };
}
