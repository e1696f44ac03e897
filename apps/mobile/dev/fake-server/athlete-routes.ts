import type { ActivityTypeRequest } from '@saturday-five/shared';
import { MILESTONE_DEFINITIONS } from '@saturday-five/shared/testing';

import { FakeProblem, type FakeRequest, type FakeRoutes } from './state';
import { createProviderProblem, findAthlete, viewAthlete, viewResults } from './views';

export const athleteRoutes: FakeRoutes = {
  'GET /athletes/:id': ({ state, params: [athleteId = ''], getAccount }) =>
    viewAthlete(state, getAccount(), athleteId),
  'GET /athletes/:id/results'({ state, params: [athleteId = ''] }) {
    const { lastSyncedAt } = findAthlete(state, athleteId);
    if (!lastSyncedAt) throw createProviderProblem(state);
    return { results: viewResults(state, athleteId), lastSyncedAt, providerStatus: state.providerStatus };
  },
  'PUT /athletes/:id/results/:resultId/activity-type'({
    state,
    params,
    body,
  }: FakeRequest<ActivityTypeRequest>) {
    const result = state.results.find(({ athleteId, id }) => athleteId === params[0] && id === params[1]);
    if (!result) throw new FakeProblem(404, 'not_found');
    result.activityType = body.activityType;
  },
  // The fake does not parse pages: an import verifies the athlete and reports the results in the state.
  'POST /athletes/:id/imports'({ state, params: [athleteId = ''] }) {
    findAthlete(state, athleteId).lastSyncedAt = new Date().toISOString();
    return { resultCount: viewResults(state, athleteId).length };
  },
  'GET /milestones': () => ({ milestones: MILESTONE_DEFINITIONS }),
};
