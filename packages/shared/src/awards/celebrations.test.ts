import { expect, test } from 'vitest';

import type { Result } from '../api';
import { buildAthlete, buildResult, MILESTONE_DEFINITIONS, buildWeeklyResults } from '../testing';
import { getAwardKey } from './awards';
import { computeCelebrationUpdate, type CelebrationRecord } from './celebrations';

const HISTORY = buildWeeklyResults(24);
const NEW_RESULT = buildResult({
  runDate: '2027-01-16',
  eventShortName: 'York',
  eventId: '7',
  timeSeconds: 1445,
});

/** Returns a function that takes each sync in turn and gives the keys of the awards it celebrates. */
function linkAthlete(firstResults: Result[], firstVolunteerCount = 0) {
  let record: CelebrationRecord | null = null;
  function syncHistory(results: Result[], volunteerCount = firstVolunteerCount) {
    const input = { athlete: buildAthlete({ volunteerCount }), results, definitions: MILESTONE_DEFINITIONS };
    const update = computeCelebrationUpdate(record, input, '2027-01-11');
    record = update.record;
    return update.newAwards.map(getAwardKey);
  }
  expect(syncHistory(firstResults)).toEqual([]);
  return syncHistory;
}

test('a new result celebrates its milestone, PB, letter and second, rarest first', () => {
  expect(linkAthlete(HISTORY)([...HISTORY, NEW_RESULT])).toEqual([
    'milestone:run:25',
    'personalBest:5k:2027-01-16',
    'letter:Y',
    'second:5',
  ]);
});

test('a new athlete’s first result is celebrated', () => {
  expect(linkAthlete([])([NEW_RESULT])).toEqual(['personalBest:5k:2027-01-16', 'letter:Y', 'second:5']);
});

test('a new result that earns nothing is not celebrated', () => {
  const history = buildWeeklyResults(3);
  expect(linkAthlete(history)([...history, buildResult({ runDate: '2027-01-16' })])).toEqual([]);
});

test.each<[string, Result[]]>([
  ['is synced again', [NEW_RESULT]],
  ['has its time corrected', [{ ...NEW_RESULT, timeSeconds: 1399 }]],
  ['gets a new id from a merged event', [{ ...NEW_RESULT, id: 'merged' }]],
  ['is marked as a walk', [{ ...NEW_RESULT, activityType: 'walk' }]],
])('a celebrated result that %s is not celebrated again', (_, changedResults) => {
  const syncHistory = linkAthlete(HISTORY);
  syncHistory([...HISTORY, NEW_RESULT]);
  expect(syncHistory([...HISTORY, ...changedResults])).toEqual([]);
});

test('a result that is removed and restored is not celebrated again', () => {
  const syncHistory = linkAthlete(HISTORY);
  syncHistory([...HISTORY, NEW_RESULT]);
  syncHistory(HISTORY);
  expect(syncHistory([...HISTORY, NEW_RESULT])).toEqual([]);
});

test('a run that becomes the PB when a faster one is marked as a jog is not celebrated', () => {
  const [faster, slower] = buildWeeklyResults([{ timeSeconds: 1400 }, { timeSeconds: 1460 }]);
  expect(linkAthlete([faster!, slower!])([{ ...faster!, activityType: 'jog' }, slower!])).toEqual([]);
});

test('marking the 25th walk is not celebrated', () => {
  const history = buildWeeklyResults(25);
  expect(linkAthlete(history)(history.map((result) => ({ ...result, activityType: 'walk' })))).toEqual([]);
});

test('an import of older results celebrates nothing, and the next result is celebrated', () => {
  const imported = [...HISTORY, NEW_RESULT];
  const syncHistory = linkAthlete([]);
  expect(syncHistory(imported)).toEqual([]);
  expect(syncHistory([...imported, buildResult({ runDate: '2027-01-23', timeSeconds: 1509 })])).toEqual([
    'second:9',
  ]);
});

test('a second result on one date is celebrated', () => {
  const history = buildWeeklyResults(2);
  const result = buildResult({ runDate: '2027-01-09', eventId: '3', eventShortName: 'Kingston' });
  expect(linkAthlete(history)([...history, result])).toEqual(['letter:K']);
});

test('the 25th volunteer credit is celebrated', () => {
  expect(linkAthlete([], 24)([], 25)).toEqual(['milestone:volunteer:25']);
});

test('the volunteer total of the first sync after an import is not celebrated', () => {
  expect(linkAthlete(HISTORY, 0)(HISTORY, 540)).toEqual([]);
});
