import { getSaturday, type FakeServer } from '@dev/fake-server';
import type { FakeAccount } from '@dev/fake-server/state';
import type { Athlete, Result } from '@saturday-five/shared';
import { buildAthlete, buildResult } from '@saturday-five/shared/testing';

import { createLinkedPhone } from './test-phone';

/** Weekly results with ids and field sizes like the server's, spread over `eventCount` events. */
export function buildServerResults(athleteId: string, resultCount: number, eventCount = 1): Result[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const runDate = getSaturday(index);
    const eventId = String(1000 + (index % eventCount));
    return buildResult({
      id: `${athleteId}_${runDate}_${eventId}`,
      athleteId,
      runDate,
      eventId,
      eventShortName: `Country Park ${eventId}`,
      timeSeconds: 1400 + ((index * 37 + 20) % 600),
      position: 100 + (index % 300),
      ageGrade: (5001 + ((index * 53) % 2000)) / 100,
    });
  });
}

export function addAthlete(server: FakeServer, athlete: Partial<Athlete>, results: Result[] = []): void {
  server.state.athletes.push(buildAthlete(athlete));
  server.state.results.push(...results);
}

export function addFollow(
  account: FakeAccount,
  athleteId: string,
  fields: Partial<FakeAccount['follows'][number]> = {},
): void {
  account.follows.push({
    athleteId,
    nickname: null,
    isFamily: false,
    addedAt: new Date().toISOString(),
    ...fields,
  });
}

export const listFollowedIds = ({ follows }: FakeAccount) => follows.map(({ athleteId }) => athleteId);

export const countRequests = ({ requests }: FakeServer, requestLine: string) =>
  requests.filter((request) => request === requestLine).length;

/** A linked phone that is not running yet. Its server also knows A400, Priya S, who has no result. */
export async function createFollowingPhone(followedIds: string[] = []) {
  const phone = await createLinkedPhone();
  addAthlete(phone.server, { id: 'A400', firstName: 'Priya', lastNameInitial: 'S' });
  for (const athleteId of followedIds) addFollow(phone.account, athleteId);
  return phone;
}

export async function launchFollowingPhone(followedIds: string[] = [], initialUrl = '/friends') {
  const phone = await createFollowingPhone(followedIds);
  await phone.launch(initialUrl);
  return phone;
}
