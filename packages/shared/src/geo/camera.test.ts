import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateCatalogue } from '../testing';
import { anyPosition } from '../testing/geo';
import { fitCluster, fitSurroundings, focusEvent, isInView, revealNearestEvents } from './camera';
import { canSplitCluster, createClusterIndex } from './cluster-index';
import { computeDistanceKm, findNearestEvents } from './distance';
import { projectPosition, unprojectPoint } from './projection';

const SIZE = { width: 390, height: 330 };
const LONDON = { lat: 51.5, lng: -0.12 };
const catalogue = generateCatalogue();

test('unprojectPoint inverts projectPosition', () => {
  fc.assert(
    fc.property(anyPosition, (position) => {
      fc.pre(Math.abs(position.lat) < 85);
      expect(computeDistanceKm(unprojectPoint(projectPosition(position)), position)).toBeLessThan(0.001);
    }),
    { seed: 6 },
  );
});

test('the first view of a city is centred on the user and shows the ten nearest events', () => {
  const camera = fitSurroundings(LONDON, catalogue, SIZE);
  expect(camera).toMatchObject(LONDON);
  expect(findNearestEvents(catalogue, LONDON, 10).every(({ event }) => isInView(event, camera, SIZE))).toBe(
    true,
  );
});

test('the first view of a remote area widens to its single nearest event', () => {
  const [nearEvent, farEvent] = [
    { lat: -24, lng: 135 },
    { lat: -34, lng: 138 },
  ];
  const camera = fitSurroundings({ lat: -23, lng: 133 }, [farEvent, nearEvent], SIZE);
  expect([isInView(nearEvent, camera, SIZE), isInView(farEvent, camera, SIZE)]).toEqual([true, false]);
});

test.each([[[]], [[LONDON]]])('the first view has a finite zoom among the events %j', (events) => {
  expect(fitSurroundings(LONDON, events, SIZE)).toEqual({ ...LONDON, zoom: 13 });
});

test('revealNearestEvents moves the camera only when no event is in view', () => {
  const camera = { ...LONDON, zoom: 12 };
  const york = { lat: 53.94, lng: -1.1 };
  expect(revealNearestEvents(camera, [york, LONDON], SIZE)).toBe(camera);
  expect(revealNearestEvents(camera, [], SIZE)).toBe(camera);
  expect(isInView(york, revealNearestEvents(camera, [york], SIZE), SIZE)).toBe(true);
});

test('a cluster across longitude 180 is framed there, not at longitude 0', () => {
  const events = [
    { lat: -17, lng: 179.9 },
    { lat: -17, lng: -179.7 },
  ];
  const camera = fitCluster(events, { lat: -17, lng: 179, zoom: 4 }, SIZE);
  expect(camera.lng).toBeCloseTo(-179.9);
  expect(camera.zoom).toBeGreaterThan(9);
});

test('a tap on a cluster zooms in and keeps its events in view', () => {
  const index = createClusterIndex(catalogue);
  fc.assert(
    fc.property(fc.nat(catalogue.length - 1), fc.integer({ min: 3, max: 10 }), (eventIndex, zoom) => {
      const camera = { ...catalogue[eventIndex]!, zoom };
      const cluster = index.findClusters(camera, SIZE).find(canSplitCluster);
      fc.pre(cluster !== undefined);
      const fittedCamera = fitCluster(cluster, camera, SIZE);
      expect(fittedCamera.zoom).toBeGreaterThanOrEqual(zoom + 1);
      expect(cluster.filter((event) => !isInView(event, fittedCamera, SIZE))).toEqual([]);
    }),
    { seed: 7 },
  );
});

test.each([
  [4, 12],
  [11, 11],
  [15, 15],
])('focusing an event from zoom %d gives zoom %d', (zoom, expectedZoom) => {
  expect(focusEvent(LONDON, { lat: 0, lng: 0, zoom })).toEqual({ ...LONDON, zoom: expectedZoom });
});
