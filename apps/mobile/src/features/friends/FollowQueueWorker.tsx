import { useCallback } from 'react';

import { useFollows } from '@/data';
import { useRuntime } from '@/runtime';

import { isPendingFollow, useFollowQueue } from './follow-queue';
import { prefetchHistories } from './prefetch-histories';
import { replayFollowQueue } from './replay-follow-queue';
import { useRetryingTask } from './use-retrying-task';

/** Sends the follows that were added offline, and stores friends' histories for offline reading. */
export function FollowQueueWorker() {
  const runtime = useRuntime();
  const queue = useFollowQueue();
  const follows = useFollows().data?.follows;

  useRetryingTask(
    useCallback(
      async (signal) => {
        if (queue.some(isPendingFollow)) await replayFollowQueue(runtime, signal);
      },
      [runtime, queue],
    ),
  );
  useRetryingTask(
    useCallback(
      async (signal) => {
        if (follows) await prefetchHistories(runtime, follows, signal);
      },
      [runtime, follows],
    ),
  );
  return null;
}
