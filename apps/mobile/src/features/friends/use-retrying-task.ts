import { useEffect, useState } from 'react';

import { useIsForeground, useIsOnline } from '@/runtime';
import { createSerialRunner } from '@/runtime/serial-runner';

export const RETRY_DELAY_MS = 30_000;

/**
 * Runs `task` while the app is online and in the foreground, again whenever `task` changes, and again
 * RETRY_DELAY_MS after it rejects. Runs never overlap.
 */
export function useRetryingTask(task: (signal: AbortSignal) => Promise<void>): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [runSerially] = useState(createSerialRunner);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function runTask() {
      runSerially(async () => (signal.aborted ? undefined : task(signal))).catch(() => {
        if (!signal.aborted) retryTimer = setTimeout(runTask, RETRY_DELAY_MS);
      });
    }

    runTask();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [task, isOnline, isForeground, runSerially]);
}
