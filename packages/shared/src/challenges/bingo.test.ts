import { expect, test } from 'vitest';

import type { Result } from '../api';
import { buildWeeklyResults } from '../testing';
import { computeBingoProgress, estimateRemainingBingoRuns } from './bingo';
import { listFilledCells } from './cells';

function listFilledSeconds(fields: Partial<Result>[]) {
  return listFilledCells(computeBingoProgress(buildWeeklyResults(fields)).cells).map(({ second }) => second);
}

test('22:07 and 23:07 share cell 07, with the earlier result first', () => {
  const results = buildWeeklyResults([{ timeSeconds: 1327 }, { timeSeconds: 1387 }]);
  const { cells, filledCount } = computeBingoProgress(results);
  expect(cells[7]).toEqual({ second: 7, results });
  expect(filledCount).toBe(1);
});

test('1:07:45 fills 45 and 25:00 fills 00', () => {
  expect(listFilledSeconds([{ timeSeconds: 4065 }, { timeSeconds: 1500 }])).toEqual([45, 0]);
});

test('junior results and walks fill cells', () => {
  expect(
    listFilledSeconds([
      { timeSeconds: 570, isJunior: true },
      { timeSeconds: 3301, activityType: 'walk' },
    ]),
  ).toEqual([30, 1]);
});

test('an empty history has 60 empty cells', () => {
  const { cells, filledCount } = computeBingoProgress([]);
  expect([cells.length, filledCount]).toEqual([60, 0]);
});

test.each([
  [0, 281],
  [58, 90],
  [59, 60],
  [60, 0],
])('with %i cells filled, %i runs are expected to remain', (filledCount, expectedRunCount) => {
  expect(estimateRemainingBingoRuns(filledCount)).toBe(expectedRunCount);
});
