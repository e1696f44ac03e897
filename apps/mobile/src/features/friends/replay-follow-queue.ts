import {
  ApiError,
  hasErrorCode,
  isConnectionError,
  zProblemCode,
  type CreateFollowRequest,
} from '@saturday-five/shared';

import { describeError } from '@/data';
import type { Runtime } from '@/runtime';

import { createAccountCheck, removeFollow, sendFollow } from './follow-actions';
import { dequeueFollow, enqueueFollow, isPendingFollow, readFollowQueue } from './follow-queue';

function isRetryable(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'unauthorized', 'rate_limited', 'cancelled');
}

/** Resolves with the server's rejection, or null on success. Rejects when a later attempt can succeed. */
async function sendQueuedFollow(runtime: Runtime, request: CreateFollowRequest): Promise<ApiError | null> {
  try {
    await sendFollow(runtime, request);
    return null;
  } catch (error) {
    if (error instanceof ApiError && !isRetryable(error)) return error;
    throw error;
  }
}

/** Sends the pending follows one at a time, oldest first. Rejects at the first that has to stay queued. */
export async function replayFollowQueue(runtime: Runtime, signal: AbortSignal): Promise<void> {
  const isSameAccount = createAccountCheck(runtime);
  for (;;) {
    const request = (await readFollowQueue(runtime)).find(isPendingFollow)?.request;
    if (!request || signal.aborted || !isSameAccount()) return;

    const { athleteId, nickname } = request;
    const rejection = await sendQueuedFollow(runtime, request);
    const isCancelled = !(await readFollowQueue(runtime)).some(
      (entry) => entry.request.athleteId === athleteId,
    );
    if (!isSameAccount()) return;

    if (isCancelled) {
      if (!rejection) await removeFollow(runtime, athleteId);
    } else if (!rejection || rejection.code === 'already_following') {
      await dequeueFollow(runtime, athleteId);
    } else {
      await enqueueFollow(runtime, { request, rejectionCode: zProblemCode.parse(rejection.code) });
      runtime.toasts
        .getState()
        .showToast(`Couldn’t add ${nickname ?? athleteId}. ${describeError(rejection)}`);
    }
  }
}
