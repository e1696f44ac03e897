import { zCreateFollowRequest, zProblemCode } from '@saturday-five/shared';
import { z } from 'zod';

import {
  readStoredValue,
  saveAccountValue,
  useAccountValue,
  type Runtime,
  type StoredValue,
} from '@/runtime';
import { createSerialRunner } from '@/runtime/serial-runner';

const queuedFollowSchema = z.object({
  request: zCreateFollowRequest,
  /** Set once the server has rejected the request. The entry then stays until the user dismisses it. */
  rejectionCode: zProblemCode.catch('invalid_request').optional(),
});

export type QueuedFollow = z.infer<typeof queuedFollowSchema>;

/** Follows that the server has not accepted yet, oldest first. An athlete has at most one entry. */
const STORED_FOLLOW_QUEUE: StoredValue<QueuedFollow[]> = {
  key: 'follow-queue.v1',
  schema: z.array(queuedFollowSchema),
  defaultValue: [],
};

// The replay and the user change the queue at the same time.
const runSerially = createSerialRunner();

export function useFollowQueue(): QueuedFollow[] {
  const [queue] = useAccountValue(STORED_FOLLOW_QUEUE);
  return queue ?? STORED_FOLLOW_QUEUE.defaultValue;
}

export function readFollowQueue({ accountStorage }: Runtime): Promise<QueuedFollow[]> {
  return runSerially(() => readStoredValue(accountStorage, STORED_FOLLOW_QUEUE));
}

export function isPendingFollow({ rejectionCode }: QueuedFollow): boolean {
  return rejectionCode === undefined;
}

/** Removes the entry of `athleteId`, and appends `newEntry` if there is one. */
function replaceEntry(runtime: Runtime, athleteId: string, newEntry?: QueuedFollow): Promise<void> {
  return runSerially(async () => {
    const queue = await readStoredValue(runtime.accountStorage, STORED_FOLLOW_QUEUE);
    const others = queue.filter(({ request }) => request.athleteId !== athleteId);
    if (!newEntry && others.length === queue.length) return;
    await saveAccountValue(runtime, STORED_FOLLOW_QUEUE, newEntry ? [...others, newEntry] : others);
  });
}

export function enqueueFollow(runtime: Runtime, entry: QueuedFollow): Promise<void> {
  return replaceEntry(runtime, entry.request.athleteId, entry);
}

export function dequeueFollow(runtime: Runtime, athleteId: string): Promise<void> {
  return replaceEntry(runtime, athleteId);
}
