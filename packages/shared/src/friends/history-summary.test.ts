import { expect, test } from 'vitest';

import type { ResultHistory } from '../api';
import { buildAthlete, buildFollow, buildResult } from '../testing';
import { isHistoryOutdated, summariseHistory } from './history-summary';

const latestResult = buildResult({ runDate: '2027-01-09' });
const history: ResultHistory = {
  results: [latestResult, buildResult({ runDate: '2027-01-03', isJunior: true })],
  lastSyncedAt: '2027-01-09T11:00:00Z',
  providerStatus: 'ok',
};
const buildSyncedAthlete = (lastSyncedAt: string | null) => buildAthlete({ lastSyncedAt });
const matchingFollow = buildFollow({
  ...summariseHistory(history.results),
  athlete: buildSyncedAthlete(history.lastSyncedAt),
});

test('a summary counts the two series separately', () => {
  expect(summariseHistory(history.results)).toEqual({ latestResult, runCount: 1, juniorRunCount: 1 });
});

test.each([
  ['the same results', {}, false],
  ['an earlier sync', { athlete: buildSyncedAthlete('2027-01-09T10:00:00Z') }, false],
  ['no sync', { athlete: buildSyncedAthlete(null) }, false],
  ['a later sync', { athlete: buildSyncedAthlete('2027-01-09T11:00:00.5Z') }, true],
  ['another run', { runCount: 2 }, true],
  ['another junior run', { juniorRunCount: 2 }, true],
  ['a corrected time', { latestResult: { ...latestResult, timeSeconds: 1 } }, true],
  ['another latest result', { latestResult: buildResult({ runDate: '2027-01-16' }) }, true],
])('isHistoryOutdated for a follow with %s', (_, changes, expected) => {
  expect(isHistoryOutdated(history, { ...matchingFollow, ...changes })).toBe(expected);
});
