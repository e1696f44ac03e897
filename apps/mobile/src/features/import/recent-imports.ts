import { z } from 'zod';

import {
  readStoredValue,
  saveAccountValue,
  useAccountValue,
  useNow,
  type Runtime,
  type StoredValue,
} from '@/runtime';

/** Short enough that Friday's import no longer counts when Saturday's results are published. */
export const RECENT_IMPORT_AGE_MS = 12 * 60 * 60_000;

/** The time of this phone's last import in milliseconds, by athlete id. */
const STORED_IMPORT_TIMES: StoredValue<Record<string, number>> = {
  key: 'import-times.v1',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

/** Never rejects: the import itself has succeeded. */
export async function recordImport(runtime: Runtime, athleteId: string): Promise<void> {
  const importTimes = await readStoredValue(runtime.accountStorage, STORED_IMPORT_TIMES);
  await saveAccountValue(runtime, STORED_IMPORT_TIMES, { ...importTimes, [athleteId]: Date.now() }).catch(
    () => {},
  );
}

/** True while an import makes the history current although the server cannot fetch it. */
export function useHasRecentImport(athleteId: string): boolean {
  const [importTimes] = useAccountValue(STORED_IMPORT_TIMES);
  return useNow() - (importTimes?.[athleteId] ?? 0) < RECENT_IMPORT_AGE_MS;
}
