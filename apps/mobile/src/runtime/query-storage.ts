import { computeHistoryFingerprint, summariseHistory, type ResultHistory } from '@saturday-five/shared';
import type { PersistedQuery } from '@tanstack/react-query-persist-client';
import remove from 'lodash/remove';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services';

import {
  deserializeQuery,
  getHistoryRowKey,
  getRowAthleteId,
  isHistoryQuery,
  serializeQuery,
} from './query-rows';
import { createSerialRunner } from './serial-runner';
import { readStoredValue, writeStoredValue, type StoredValue } from './stored-value';

/** Android's AsyncStorage holds 6 MB. The rest is for the catalogue, the user's own data and SQLite. */
const FRIEND_HISTORY_BUDGET_BYTES = 4_000_000;

/** An evicted history keeps its entry with a byteCount of 0, so that it is not prefetched again unchanged. */
const indexEntrySchema = z.object({ athleteId: z.string(), fingerprint: z.string(), byteCount: z.number() });

type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Friends' histories, least recently written first. It spares reading the histories themselves. */
const STORED_INDEX: StoredValue<IndexEntry[]> = {
  key: 'history-index.v1',
  schema: z.array(indexEntrySchema),
  defaultValue: [],
};

export type QueryStorage = ReturnType<typeof createQueryStorage>;

/**
 * The persister's store. Friends' histories share a budget and are the only rows that are ever evicted.
 * No write rejects: a query that cannot be stored still works from memory.
 */
export function createQueryStorage(storage: KeyValueStorage, getLinkedAthleteId: () => string | undefined) {
  const runSerially = createSerialRunner();

  /** Lets `change` modify the index in place, and stores the outcome even when `change` fails midway. */
  function updateIndex(change: (index: IndexEntry[]) => Promise<void>): Promise<void> {
    return runSerially(async () => {
      const storedIndex = await readStoredValue(storage, STORED_INDEX);
      // A friend's number can become the linked one.
      const index = storedIndex.filter(({ athleteId }) => athleteId !== getLinkedAthleteId());
      await change(index).finally(() => writeStoredValue(storage, STORED_INDEX, index));
    }).catch(() => {});
  }

  /** Returns false when no friend's history is left to evict. */
  async function evictOldestHistory(index: IndexEntry[]): Promise<boolean> {
    const entry = index.find(({ byteCount }) => byteCount > 0);
    if (!entry) return false;
    await storage.removeItem(getHistoryRowKey(entry.athleteId));
    entry.byteCount = 0;
    return true;
  }

  function writeFriendHistory(athleteId: string, { results }: ResultHistory, json: string) {
    const fingerprint = computeHistoryFingerprint(summariseHistory(results));
    const byteCount = new TextEncoder().encode(json).length;
    return updateIndex(async (index) => {
      await storage.setItem(getHistoryRowKey(athleteId), json);
      remove(index, { athleteId });
      index.push({ athleteId, fingerprint, byteCount });
      while (sumBy(index, 'byteCount') > FRIEND_HISTORY_BUDGET_BYTES) await evictOldestHistory(index);
    });
  }

  async function writeEssentialRow(rowKey: string, json: string): Promise<void> {
    const tryWrite = () =>
      storage.setItem(rowKey, json).then(
        () => true,
        () => false,
      );
    if (await tryWrite()) return;
    await updateIndex(async (index) => {
      while (await evictOldestHistory(index)) {
        if (await tryWrite()) return;
      }
    });
  }

  return {
    async getItem(rowKey: string): Promise<PersistedQuery | null> {
      const json = await storage.getItem(rowKey);
      return json === null ? null : deserializeQuery(json);
    },

    setItem(rowKey: string, query: PersistedQuery): Promise<void> {
      const { queryKey, state } = query;
      const json = serializeQuery(query);
      return isHistoryQuery(queryKey) && queryKey[1] !== getLinkedAthleteId()
        ? writeFriendHistory(queryKey[1], state.data as ResultHistory, json)
        : writeEssentialRow(rowKey, json);
    },

    removeItem(rowKey: string): Promise<void> {
      return updateIndex(async (index) => {
        await storage.removeItem(rowKey);
        remove(index, ({ athleteId }) => getHistoryRowKey(athleteId) === rowKey);
      });
    },

    /** The fingerprint of each friend's history as last written, by athlete id. */
    async readFingerprints(): Promise<Map<string, string>> {
      const index = await runSerially(() => readStoredValue(storage, STORED_INDEX));
      return new Map(index.map(({ athleteId, fingerprint }) => [athleteId, fingerprint]));
    },

    /** Removes the rows of every athlete who is neither linked nor in `followedIds`. */
    removeUnfollowedAthletes(followedIds: readonly string[]): Promise<void> {
      return updateIndex(async (index) => {
        const retainedIds = new Set([...followedIds, getLinkedAthleteId()]);
        const obsoleteKeys = (await storage.getAllKeys()).filter((rowKey) => {
          const athleteId = getRowAthleteId(rowKey);
          return athleteId !== undefined && !retainedIds.has(athleteId);
        });
        await storage.multiRemove(obsoleteKeys);
        remove(index, ({ athleteId }) => !retainedIds.has(athleteId));
      });
    },
  };
}
