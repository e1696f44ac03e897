import { expect, test } from 'vitest';

import type { Event } from '../api';
import { buildEvent, generateCatalogue } from '../testing';
import { computeScreenOffset } from './camera';
import { createClusterIndex } from './cluster-index';
import { findMarkerAt, PIN_SPACING, placeMarkers, type MarkerPlacement } from './markers';

const PHONE = { width: 430, height: 1200 };
const LONDON = { lat: 51.5, lng: -0.12 };
const ZOOM = 12;

const VENUE_EVENTS = ['1', '2'].map((id) => buildEvent({ id, ...LONDON }));
/** 9 screen points apart at ZOOM. */
const CLOSE_EVENTS = [0, 1, 2].map((index) =>
  buildEvent({ id: String(index + 1), ...LONDON, lng: LONDON.lng + index * 0.003 }),
);

function placeEvents(events: Event[], prominentIds: string[] = [], zoom = ZOOM) {
  return placeMarkers(createClusterIndex(events), { ...LONDON, zoom }, PHONE, prominentIds);
}

const listIds = (markers: MarkerPlacement[]) => markers.map(({ events }) => events.map(({ id }) => id));

function computeGap([first, second]: MarkerPlacement[]) {
  const { x, y } = computeScreenOffset(second!, { ...first!, zoom: ZOOM });
  return Math.hypot(x, y);
}

test('a prominent event leaves its cluster at a local zoom only', () => {
  expect(listIds(placeEvents(CLOSE_EVENTS, ['2']))).toEqual([['2'], ['1', '3']]);
  expect(listIds(placeEvents(CLOSE_EVENTS, ['2'], 6))).toEqual([['1', '2', '3']]);
});

test('a prominent pin keeps its position, and the rest of its cluster moves clear of it', () => {
  const markers = placeEvents(CLOSE_EVENTS, ['2']);
  expect(markers[0]!.lng).toBe(CLOSE_EVENTS[1]!.lng);
  expect(computeGap(markers)).toBeGreaterThanOrEqual(PIN_SPACING);
});

test('an event that is both home and selected has one pin', () => {
  expect(listIds(placeEvents(CLOSE_EVENTS, ['2', '2']))).toEqual([['2'], ['1', '3']]);
});

test('events at one venue are drawn side by side', () => {
  const markers = placeEvents(VENUE_EVENTS);
  expect(listIds(markers)).toEqual([['1'], ['2']]);
  expect(computeGap(markers)).toBeGreaterThanOrEqual(PIN_SPACING);
  expect(computeGap(markers)).toBeLessThan(1.1 * PIN_SPACING);
});

test('selecting an event at a shared venue moves no pin', () => {
  expect(placeEvents(VENUE_EVENTS, ['2'])).toEqual(placeEvents(VENUE_EVENTS));
});

test('a city where every venue has two events stays within the marker limit', () => {
  const events = generateCatalogue().flatMap((event) => [event, { ...event, id: `${event.id}-junior` }]);
  const markerCounts = [10, 11, 12, 13].map((zoom) => placeEvents(events, ['1', '21'], zoom).length);
  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(148);
});

test('findMarkerAt gives the pin under a position, and none that is further away', () => {
  expect(findMarkerAt(CLOSE_EVENTS, { ...LONDON, lng: LONDON.lng + 0.0035 }, ZOOM)?.id).toBe('2');
  expect(findMarkerAt(CLOSE_EVENTS, { ...LONDON, lng: LONDON.lng - 0.02 }, ZOOM)).toBeUndefined();
});
