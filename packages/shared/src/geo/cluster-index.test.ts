import fc from 'fast-check';
import range from 'lodash/range';
import { expect, test, vi } from 'vitest';

import { generateCatalogue } from '../testing';
import { computeScreenOffset, isInView } from './camera';
import { canSplitCluster, createClusterIndex } from './cluster-index';
import { CLUSTER_SPACING } from './cluster-level';
import { placeMarkers } from './markers';

vi.setConfig({ testTimeout: 60_000 });

const PHONE = { width: 430, height: 1200 };
const TABLET = { width: 1024, height: 1800 };
const LONDON = { lat: 51.5, lng: -0.12 };

const catalogue = generateCatalogue();
const index = createClusterIndex(catalogue);

const anyCamera = fc
  .tuple(fc.nat(catalogue.length - 1), fc.nat(200))
  .map(([eventIndex, zoom]) => ({ ...catalogue[eventIndex]!, zoom: zoom / 10 }));

test.each([PHONE, TABLET])('3,045 events give under 150 markers at any zoom in %o', (size) => {
  const markerCounts = catalogue
    .slice(0, 20)
    .flatMap((event) =>
      range(0, 21, 0.25).map((zoom) => placeMarkers(index, { ...event, zoom }, size, ['1', event.id]).length),
    );
  expect(Math.max(...markerCounts)).toBeLessThan(150);
  expect(Math.max(...markerCounts)).toBeGreaterThan(100);
});

test('each event in view belongs to exactly one marker', () => {
  fc.assert(
    fc.property(anyCamera, (camera) => {
      const markedEvents = placeMarkers(index, camera, PHONE, [camera.id]).flatMap(({ events }) => events);
      const markedSet = new Set(markedEvents);
      expect(markedSet.size).toBe(markedEvents.length);
      expect(catalogue.filter((event) => isInView(event, camera, PHONE) && !markedSet.has(event))).toEqual(
        [],
      );
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('clusters never overlap', () => {
  fc.assert(
    fc.property(anyCamera, (camera) => {
      const seeds = index.findClusters(camera, PHONE).map(([seed]) => seed);
      const gaps = seeds.flatMap((seed, seedIndex) =>
        seeds.slice(seedIndex + 1).map((other) => {
          const { x, y } = computeScreenOffset(other, { ...seed, zoom: camera.zoom });
          return Math.hypot(x, y);
        }),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(CLUSTER_SPACING * 0.96);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a pan leaves the clusters that stay in view unchanged', () => {
  const freshIndex = createClusterIndex(catalogue);
  const camera = { ...LONDON, zoom: 12 };
  const visibleClusters = structuredClone(
    freshIndex.findClusters(camera, PHONE).filter(([seed]) => isInView(seed, camera, PHONE)),
  );
  const pannedClusters = freshIndex.findClusters({ ...camera, lng: -0.1 }, PHONE);
  expect(visibleClusters.length).toBeGreaterThan(5);
  expect(pannedClusters).toEqual(expect.arrayContaining(visibleClusters));
});

test.each([179.99, -179.99])('events on both sides of longitude 180 cluster and split from %d', (lng) => {
  const [west, east] = [
    { lat: -17, lng: 179.98 },
    { lat: -17, lng: -179.98 },
  ];
  const datelineIndex = createClusterIndex(lng > 0 ? [west, east] : [east, west]);
  const getClusterSizes = (zoom: number) =>
    datelineIndex.findClusters({ lat: -17, lng, zoom }, PHONE).map((cluster) => cluster.length);
  expect(getClusterSizes(6)).toEqual([2]);
  expect(getClusterSizes(12)).toEqual([1, 1]);
});

test('an empty catalogue has no cluster', () => {
  expect(createClusterIndex([]).findClusters({ ...LONDON, zoom: 5 }, PHONE)).toEqual([]);
});

test('a cluster can be split unless its events share a venue', () => {
  expect(canSplitCluster([LONDON, { ...LONDON, lat: 51.5002 }])).toBe(false);
  expect(canSplitCluster([LONDON, { ...LONDON, lat: 51.502 }])).toBe(true);
});
