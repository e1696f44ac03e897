import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  formatAgeGrade,
  formatAthleteName,
  formatDate,
  formatDistance,
  formatDuration,
  formatSpokenDuration,
  formatTimeDifference,
  formatTimestamp,
  fromDayNumber,
  getYear,
  toDayNumber,
  toSearchKey,
} from '.';

afterEach(() => vi.unstubAllEnvs());

describe('durations', () => {
  test.each([
    [570, '09:30'],
    [1483, '24:43'],
    [3599, '59:59'],
    [3599.6, '1:00:00'],
    [4065, '1:07:45'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });

  test.each([
    [-12, '12 s'],
    [65, '1 min 5 s'],
    [120, '2 min'],
  ])('formats a difference of %d seconds as %s', (seconds, expected) => {
    expect(formatTimeDifference(seconds)).toBe(expected);
  });

  test('spells a duration out for screen readers', () => {
    expect(formatSpokenDuration(3661)).toBe('1 hour 1 minute 1 second');
  });
});

describe('calendar dates', () => {
  test.each(['America/New_York', 'Pacific/Auckland'])('2020-01-01 stays 1 January 2020 in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect([formatDate('2020-01-01', 'medium'), getYear('2020-01-01')]).toEqual(['1 Jan 2020', 2020]);
  });

  test('day numbers round-trip', () => {
    fc.assert(
      fc.property(fc.nat(40_000), (dayNumber) => toDayNumber(fromDayNumber(dayNumber)) === dayNumber),
      { seed: 1 },
    );
  });

  test.each([
    ['2027-01-09T08:12:00Z', '08:12'],
    ['2027-01-08T08:12:00Z', 'Fri 8 Jan, 08:12'],
  ])('formats the timestamp %s as %s on 9 January', (timestamp, expected) => {
    vi.stubEnv('TZ', 'Europe/London');
    expect(formatTimestamp(timestamp, new Date('2027-01-09T12:00:00Z'))).toBe(expected);
  });
});

test.each([
  [2.44, 'km', '2.4 km'],
  [9.97, 'km', '10 km'],
  [1609.344, 'mi', '1,000 mi'],
] as const)('formats %d km in %s as %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

test('a missing age grade is a dash', () => {
  expect(formatAgeGrade(null)).toBe('–');
});

test('an athlete without a name is shown by number', () => {
  expect(formatAthleteName({ id: 'A7', firstName: '', lastNameInitial: '' })).toBe('A7');
});

test.each([
  ['Łódź', 'lodz'],
  ['King’s Lynn', 'kings lynn '],
  ['St. Albans', 'st albans'],
])('%s and %s have the same search key', (name, searchTerm) => {
  expect(toSearchKey(name)).toBe(toSearchKey(searchTerm));
});
