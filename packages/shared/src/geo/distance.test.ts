import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyPosition } from '../testing/geo';
import { computeDistanceKm, findNearestEvents } from './distance';

const BUSHY_PARK = { lat: 51.410992, lng: -0.335791 };
const WINCHESTER = { lat: 51.069286, lng: -1.310849 };

test('Winchester is 78 km from Bushy Park', () => {
  expect(computeDistanceKm(WINCHESTER, BUSHY_PARK)).toBeCloseTo(78, 0);
});

test('a distance across longitude 180 goes the short way', () => {
  expect(computeDistanceKm({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBeCloseTo(22.24, 2);
});

test('antipodal points are half the circumference apart', () => {
  fc.assert(
    fc.property(anyPosition, ({ lat, lng }) => {
      expect(computeDistanceKm({ lat, lng }, { lat: -lat, lng: lng + 180 })).toBeCloseTo(20_015.1, 0);
    }),
    { seed: 1 },
  );
});

test('distance is symmetric and satisfies the triangle inequality', () => {
  fc.assert(
    fc.property(anyPosition, anyPosition, anyPosition, (start, via, end) => {
      const directKm = computeDistanceKm(start, end);
      expect(computeDistanceKm(end, start)).toBeCloseTo(directKm, 6);
      expect(directKm).toBeLessThanOrEqual(
        computeDistanceKm(start, via) + computeDistanceKm(via, end) + 0.01,
      );
    }),
    { seed: 2 },
  );
});

test('the nearest event can lie across longitude 180', () => {
  const [west, east] = [
    { lat: -17, lng: 178 },
    { lat: -17, lng: -179.9 },
  ];
  const nearest = findNearestEvents([west, east], { lat: -17, lng: 179.9 }, 2);
  expect(nearest.map(({ event }) => event)).toEqual([east, west]);
});

test('events at one position keep their input order', () => {
  const events = ['a', 'b', 'c'].map((id) => ({ id, ...BUSHY_PARK }));
  expect(findNearestEvents(events, WINCHESTER, 2).map(({ event }) => event.id)).toEqual(['a', 'b']);
});

test('a position that is not a number has no nearest event', () => {
  expect(findNearestEvents([BUSHY_PARK], { lat: NaN, lng: NaN }, 10)).toEqual([]);
});

test('findNearestEvents equals a full sort for any limit', () => {
  const anyEvents = fc.array(anyPosition, { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(anyEvents, anyPosition, fc.nat(15), (events, position, limit) => {
      const expected = events
        .map((event) => ({ event, distanceKm: computeDistanceKm(position, event) }))
        .sort((left, right) => left.distanceKm - right.distanceKm)
        .slice(0, limit);
      expect(findNearestEvents(events, position, limit)).toEqual(expected);
    }),
    { seed: 3 },
  );
});
