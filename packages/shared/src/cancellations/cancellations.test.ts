import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Cancellation } from '../api';
import { addDays, toLocalDate } from '../format';
import { buildCancellation, buildEvent } from '../testing';
import { findAlternativeEvents } from './alternatives';
import { groupCancellations } from './groups';
import {
  formatCancellationDay,
  getCancellationFreshness,
  indexCancellationsByEvent,
  listUpcomingCancellations,
  toZonedDate,
} from './window';

const SATURDAY_MORNING = Date.parse('2027-01-09T08:00:00Z');
const HOUR_MS = 3_600_000;

function listUpcoming(overrides: Partial<Cancellation>[], now = SATURDAY_MORNING) {
  return listUpcomingCancellations(
    overrides.map((fields) => buildCancellation({ date: '2027-01-16', ...fields })),
    now,
  );
}

describe('the 7-day window', () => {
  test('includes today and the seventh day ahead, soonest first', () => {
    const dates = ['2027-01-17', '2027-01-16', '2027-01-09', '2027-01-08'];
    expect(listUpcoming(dates.map((date) => ({ date }))).map(({ date }) => date)).toEqual([
      '2027-01-09',
      '2027-01-16',
    ]);
  });

  test('ends at midnight in the time zone of the event', () => {
    const cancellations = ['Pacific/Auckland', 'America/Los_Angeles'].map((timeZone) => ({
      date: '2027-01-09',
      timeZone,
    }));
    const listZones = (instant: string) =>
      listUpcoming(cancellations, Date.parse(instant)).map(({ timeZone }) => timeZone);
    expect(listZones('2027-01-09T10:59:00Z')).toEqual(['Pacific/Auckland', 'America/Los_Angeles']);
    expect(listZones('2027-01-09T11:00:00Z')).toEqual(['America/Los_Angeles']);
    expect(listZones('2027-01-10T07:59:00Z')).toEqual(['America/Los_Angeles']);
    expect(listZones('2027-01-10T08:00:00Z')).toEqual([]);
  });

  test('holds exactly eight consecutive dates at any instant, also across a clock change', () => {
    const anyZone = fc.constantFrom(
      'Europe/London',
      'Pacific/Auckland',
      'America/Los_Angeles',
      'Australia/Lord_Howe',
    );
    fc.assert(
      fc.property(fc.nat(365 * 24), anyZone, (hourCount, timeZone) => {
        const now = SATURDAY_MORNING + hourCount * HOUR_MS;
        const dates = Array.from({ length: 20 }, (_, index) => addDays(toLocalDate(now), index - 5));
        const upcoming = listUpcoming(
          dates.map((date) => ({ date, timeZone })),
          now,
        );
        expect(upcoming.map(({ daysAhead }) => daysAhead)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
        expect(upcoming[0]?.date).toBe(new Date(now).toLocaleDateString('sv-SE', { timeZone }));
      }),
      { seed: 8 },
    );
  });

  test('uses the date of the device for a time zone that it does not know', () => {
    expect(toZonedDate(SATURDAY_MORNING, 'Europe/Unknown')).toBe(toLocalDate(SATURDAY_MORNING));
  });
});

test('an event with two cancellations is indexed by the sooner one', () => {
  const index = indexCancellationsByEvent(listUpcoming([{ date: '2027-01-16' }, { date: '2027-01-09' }]));
  expect(index.get('1')?.date).toBe('2027-01-09');
});

test.each([
  ['2027-01-09', 'today'],
  ['2027-01-10', 'tomorrow'],
  ['2027-01-15', 'on Friday'],
  ['2027-01-16', 'on Sat 16 Jan'],
])('on Saturday 9 January, a cancellation on %s reads "%s"', (date, expected) => {
  expect(listUpcoming([{ date }]).map(formatCancellationDay)).toEqual([expected]);
});

test.each([
  [null, 'unchecked'],
  ['2027-01-09T02:00:00Z', 'current'],
  ['2027-01-09T01:59:59Z', 'outdated'],
])('at 08:00, a list fetched at %s is %s', (fetchedAt, expected) => {
  expect(getCancellationFreshness(fetchedAt, SATURDAY_MORNING)).toBe(expected);
});

describe('groupCancellations', () => {
  const groups = groupCancellations(
    listUpcoming([
      { eventId: 'york', eventShortName: 'York' },
      { eventId: 'warsaw', eventShortName: 'Warszawa', country: 'Poland' },
      { eventId: 'lodz', eventShortName: 'Łódź', country: 'Poland' },
      { eventId: 'albert', eventShortName: 'Albert', country: 'Australia' },
      { eventId: 'followed', eventShortName: 'Ashford', date: '2027-01-10' },
      { eventId: 'home', eventShortName: 'Woking' },
    ]),
    { homeEventId: 'home', followedEventIds: ['followed', 'home'], homeCountry: 'United Kingdom' },
  );

  test('lists the home event and then followed events, once each', () => {
    expect(groups.personal.map(({ eventId }) => eventId)).toEqual(['home', 'followed']);
  });

  test('lists the rest by country, the home country first, and by name without diacritics', () => {
    expect(
      groups.countries.map(({ country, cancellations }) => [
        country,
        cancellations.map(({ eventId }) => eventId),
      ]),
    ).toEqual([
      ['United Kingdom', ['york']],
      ['Australia', ['albert']],
      ['Poland', ['lodz', 'warsaw']],
    ]);
  });
});

test('an alternative is another event of the same series that is not cancelled', () => {
  const homeEvent = buildEvent({ id: 'home', lat: 51 });
  const events = [
    homeEvent,
    buildEvent({ id: 'junior', lat: 51.01, isJunior: true }),
    buildEvent({ id: 'cancelled', lat: 51.02 }),
    buildEvent({ id: 'far', lat: 52 }),
    buildEvent({ id: 'near', lat: 51.1 }),
  ];
  const alternatives = findAlternativeEvents(events, homeEvent, new Set(['cancelled']), 3);
  expect(alternatives.map(({ event }) => event.id)).toEqual(['near', 'far']);
});
