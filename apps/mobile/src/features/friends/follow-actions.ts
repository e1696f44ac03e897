import {
  ApiError,
  hasErrorCode,
  isConnectionError,
  type CreateFollowRequest,
  type Follow,
  type UpdateFollowRequest,
} from '@saturday-five/shared';

import type { Runtime } from '@/runtime';

import { dequeueFollow, enqueueFollow, isPendingFollow, readFollowQueue } from './follow-queue';

/** Returns a function that tells whether the account that is open now is still the open one. */
export function createAccountCheck({ session }: Runtime): () => boolean {
  const userId = session.getSession()?.userId;
  return () => session.getSession()?.userId === userId;
}

/** Shows a change that the server has confirmed at once, and refetches in case a read was under way. */
function updateCachedFollows({ queries, queryClient }: Runtime, update: (follows: Follow[]) => Follow[]) {
  const { queryKey } = queries.follows();
  queryClient.setQueryData(queryKey, (list) => list && { follows: update(list.follows) });
  void queryClient.invalidateQueries({ queryKey });
}

const omitAthlete = (follows: Follow[], athleteId: string) =>
  follows.filter((follow) => follow.athleteId !== athleteId);

export async function sendFollow(runtime: Runtime, request: CreateFollowRequest): Promise<Follow> {
  const isSameAccount = createAccountCheck(runtime);
  try {
    const follow = await runtime.api.createFollow(request);
    if (isSameAccount()) {
      updateCachedFollows(runtime, (follows) => [...omitAthlete(follows, follow.athleteId), follow]);
    }
    return follow;
  } catch (error) {
    // Another phone, or a request whose response was lost, made a follow that the cached list may lack.
    if (hasErrorCode(error, 'already_following')) {
      void runtime.queryClient.invalidateQueries(runtime.queries.follows());
    }
    throw error;
  }
}

/** Throws the rejections that the phone can foresee without the server. */
async function checkCanQueue(runtime: Runtime, athleteId: string): Promise<void> {
  const { session, queries, queryClient } = runtime;
  if (athleteId === session.getSession()?.athleteId) throw new ApiError('self_follow', null);

  const follows = queryClient.getQueryData(queries.follows().queryKey)?.follows ?? [];
  const pendingRequests = (await readFollowQueue(runtime))
    .filter(isPendingFollow)
    .map(({ request }) => request);
  if ([...follows, ...pendingRequests].some((follow) => follow.athleteId === athleteId)) {
    throw new ApiError('already_following', null);
  }
}

/** Follows the athlete. When the server cannot be reached, queues the request and returns null. */
export async function addFollow(runtime: Runtime, request: CreateFollowRequest): Promise<Follow | null> {
  const isSameAccount = createAccountCheck(runtime);
  try {
    const follow = await sendFollow(runtime, request);
    if (isSameAccount()) await dequeueFollow(runtime, request.athleteId);
    return follow;
  } catch (error) {
    if (!isConnectionError(error) || !isSameAccount()) throw error;
    await checkCanQueue(runtime, request.athleteId);
    await enqueueFollow(runtime, { request });
    return null;
  }
}

export async function updateFollow(runtime: Runtime, athleteId: string, fields: UpdateFollowRequest) {
  const updated = await runtime.api.updateFollow(athleteId, fields);
  updateCachedFollows(runtime, (follows) =>
    follows.map((follow) => (follow.athleteId === athleteId ? updated : follow)),
  );
}

export async function removeFollow(runtime: Runtime, athleteId: string): Promise<void> {
  await runtime.api.deleteFollow(athleteId);
  updateCachedFollows(runtime, (follows) => omitAthlete(follows, athleteId));
}
