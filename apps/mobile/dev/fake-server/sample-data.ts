import { addDays, toLocalDate } from '@saturday-five/shared';
import { buildAthlete, buildEvent, buildResult } from '@saturday-five/shared/testing';

import type { FakeState } from './state';

/** The Saturday `weekCount` weeks before the most recent one. -1 gives the next Saturday. */
export function getSaturday(weekCount: number): string {
  const now = new Date();
  return addDays(toLocalDate(now), -((now.getDay() + 1) % 7) - 7 * weekCount);
}

export function createSampleState(): FakeState {
  const richmondPark = { eventId: '2', eventShortName: 'Richmond Park' };
  return {
    athletes: [
      buildAthlete({ id: 'A100', firstName: 'Alex', lastNameInitial: 'E' }),
      buildAthlete({ id: 'A200', firstName: 'Kim', lastNameInitial: 'N', homeEventId: null }),
      buildAthlete({ id: 'A300', firstName: 'Sam', lastNameInitial: 'O', homeEventId: '3' }),
    ],
    results: [
      buildResult({ runDate: getSaturday(2), timeSeconds: 1510, position: 88 }),
      buildResult({ runDate: getSaturday(1), timeSeconds: 1445, position: 64 }),
      buildResult({ runDate: getSaturday(0), timeSeconds: 1445, ...richmondPark }),
      buildResult({ athleteId: 'A300', runDate: getSaturday(1), timeSeconds: 1380, position: 30 }),
      buildResult({
        athleteId: 'A300',
        runDate: getSaturday(0),
        timeSeconds: 1361,
        eventId: '3',
        eventShortName: 'Kingston',
      }),
    ],
    events: [
      buildEvent({ id: '1', shortName: 'Bushy Park' }),
      buildEvent({ id: '2', shortName: 'Richmond Park', lat: 51.4512, lng: -0.2925 }),
      buildEvent({ id: '3', shortName: 'Kingston', lat: 51.4245, lng: -0.3066 }),
      buildEvent({
        id: '4',
        shortName: 'Winchester',
        lat: 51.069286,
        lng: -1.310849,
        location: 'North Walls, Winchester',
      }),
      buildEvent({ id: '5', shortName: 'Bushy juniors', lat: 51.4138, lng: -0.3262, isJunior: true }),
    ],
    courseNotes: {},
    cancellations: [],
    cancellationsFetchedAt: new Date().toISOString(),
    providerStatus: 'ok',
    isMailConfigured: true,
    accounts: [],
    tokens: new Map(),
  };
}
