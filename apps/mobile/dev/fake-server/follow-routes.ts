import type { CreateFollowRequest, UpdateFollowRequest } from '@saturday-five/shared';

import { FakeProblem, type FakeRequest, type FakeRoutes } from './state';
import { findAthlete, viewFollow } from './views';

export const followRoutes: FakeRoutes = {
  'GET /follows': ({ state, getAccount }) => ({
    follows: getAccount().follows.map((follow) => viewFollow(state, follow)),
  }),
  'POST /follows'({ state, body, getAccount }: FakeRequest<CreateFollowRequest>) {
    const { athleteId, nickname = null, isFamily = false, allowUnverified } = body;
    const { profile, follows } = getAccount();
    if (athleteId === profile.linkedAthleteId) throw new FakeProblem(422, 'self_follow');
    if (follows.some((follow) => follow.athleteId === athleteId))
      throw new FakeProblem(409, 'already_following');
    if (follows.length >= 100) throw new FakeProblem(422, 'follow_limit_reached');
    findAthlete(state, athleteId, allowUnverified);
    const follow = { athleteId, nickname, isFamily, addedAt: new Date().toISOString() };
    follows.push(follow);
    return viewFollow(state, follow);
  },
  'PUT /follows/:id'({ state, params, body, getAccount }: FakeRequest<UpdateFollowRequest>) {
    const follow = getAccount().follows.find(({ athleteId }) => athleteId === params[0]);
    if (!follow) throw new FakeProblem(404, 'not_found');
    return viewFollow(state, Object.assign(follow, body));
  },
  'DELETE /follows/:id'({ params, getAccount }) {
    const account = getAccount();
    account.follows = account.follows.filter(({ athleteId }) => athleteId !== params[0]);
  },
};
