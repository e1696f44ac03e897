import {
  listPersonalBests,
  sortOldestFirst,
  type Athlete,
  type Follow,
  type Result,
} from '@saturday-five/shared';
import { buildAthlete } from '@saturday-five/shared/testing';

import { FakeProblem, type FakeAccount, type FakeState } from './state';

export function createProviderProblem({ providerStatus }: FakeState): FakeProblem {
  return new FakeProblem(503, providerStatus === 'refused' ? 'provider_refused' : 'provider_unavailable');
}

/** An athlete who is not in the state is unknown while the provider works, else unverified. */
export function findAthlete(state: FakeState, athleteId: string, allowUnverified = false): Athlete {
  const athlete = state.athletes.find(({ id }) => id === athleteId);
  if (athlete) return athlete;
  if (state.providerStatus === 'ok') throw new FakeProblem(404, 'athlete_not_found');
  if (!allowUnverified) throw createProviderProblem(state);
  const unverified = buildAthlete({
    id: athleteId,
    firstName: '',
    lastNameInitial: '',
    homeEventId: null,
    lastSyncedAt: null,
  });
  state.athletes.push(unverified);
  return unverified;
}

export function viewAthlete(state: FakeState, { profile }: FakeAccount, athleteId: string): Athlete {
  const athlete = findAthlete(state, athleteId);
  const isChosen = profile.linkedAthleteId === athleteId && profile.homeEventId !== null;
  return isChosen ? { ...athlete, homeEventId: profile.homeEventId } : athlete;
}

export function viewResults(state: FakeState, athleteId: string): Result[] {
  const results = state.results.filter((result) => result.athleteId === athleteId);
  const bestByIsJunior = new Map(listPersonalBests(results).map(({ result }) => [result.isJunior, result]));
  return sortOldestFirst(results)
    .reverse()
    .map((result) => ({ ...result, isPB: bestByIsJunior.get(result.isJunior) === result }));
}

export function viewFollow(state: FakeState, follow: FakeAccount['follows'][number]): Follow {
  const results = viewResults(state, follow.athleteId);
  const juniorRunCount = results.filter(({ isJunior }) => isJunior).length;
  return {
    ...follow,
    athlete: findAthlete(state, follow.athleteId),
    latestResult: results[0] ?? null,
    runCount: results.length - juniorRunCount,
    juniorRunCount,
  };
}
