import type { Athlete, Cancellation, Event, Follow, Result } from '../api';
import { addDays } from '../format';

export * from './catalogue';

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    id: 'A100',
    firstName: 'Alex',
    lastNameInitial: 'E',
    isJunior: false,
    homeEventId: '1',
    clubName: null,
    lastSyncedAt: new Date().toISOString(),
    volunteerCount: 0,
    volunteerDates: [],
    ...overrides,
  };
}

export function buildResult(overrides: Partial<Result> = {}): Result {
  const { runDate = '2026-01-03', eventId = '1' } = overrides;
  return {
    id: `${runDate}_${eventId}`,
    athleteId: 'A100',
    eventId,
    eventShortName: 'Bushy Park',
    isJunior: false,
    runDate,
    runNumber: 900,
    timeSeconds: 1500,
    position: 57,
    genderPosition: 41,
    ageGrade: 61.4,
    ageCategory: 'VM40-44',
    isPB: false,
    activityType: 'run',
    ...overrides,
  };
}

/** One result a week, oldest first, ending on `lastDate`. Pass a count, or each result's time or fields. */
export function buildWeeklyResults(
  countOrFields: number | (number | Partial<Result>)[],
  lastDate = '2027-01-09',
): Result[] {
  const fields = Array.isArray(countOrFields)
    ? countOrFields.map((entry) => (typeof entry === 'number' ? { timeSeconds: entry } : entry))
    : Array<Partial<Result>>(countOrFields).fill({});
  return fields.map((overrides, index) =>
    buildResult({ runDate: addDays(lastDate, -7 * (fields.length - 1 - index)), ...overrides }),
  );
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  const { shortName = 'Bushy Park' } = overrides;
  return {
    id: '1',
    name: `${shortName} parkrun`,
    shortName,
    country: 'United Kingdom',
    lat: 51.410992,
    lng: -0.335791,
    isJunior: false,
    startTime: '09:00',
    timeZone: 'Europe/London',
    location: `${shortName}, London`,
    ...overrides,
  };
}

export function buildCancellation(
  overrides: Partial<Cancellation> & Pick<Cancellation, 'date'>,
): Cancellation {
  const { date, eventId = '1' } = overrides;
  return {
    id: `${date}_${eventId}`,
    eventId,
    eventShortName: 'Bushy Park',
    country: 'United Kingdom',
    timeZone: 'Europe/London',
    reason: 'Weather',
    fetchedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildFollow(overrides: Partial<Follow> = {}): Follow {
  const { athlete = buildAthlete({ id: 'A300' }) } = overrides;
  return {
    athleteId: athlete.id,
    nickname: null,
    isFamily: false,
    addedAt: '2026-01-03T12:00:00Z',
    athlete,
    latestResult: null,
    runCount: 0,
    juniorRunCount: 0,
    ...overrides,
  };
}

export * from './milestone-definitions';
