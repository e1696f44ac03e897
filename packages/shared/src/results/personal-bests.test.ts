import { expect, test } from 'vitest';

import type { Result } from '../api';
import { addDays } from '../format';
import { buildResult } from '../testing';
import { listPersonalBests } from './personal-bests';

function listTimesAndImprovements(...weeklyResults: Partial<Result>[]) {
  const results = weeklyResults.map((fields, index) =>
    buildResult({ runDate: addDays('2026-01-03', index * 7), ...fields }),
  );
  return listPersonalBests(results).map(({ result, improvementSeconds }) => [
    result.timeSeconds,
    improvementSeconds,
  ]);
}

test('lists each time that lowered the best, and not a tie', () => {
  expect(
    listTimesAndImprovements(
      { timeSeconds: 1510 },
      { timeSeconds: 1600 },
      { timeSeconds: 1445 },
      { timeSeconds: 1445 },
    ),
  ).toEqual([
    [1510, null],
    [1445, 65],
  ]);
});

test('ignores walks and jogs', () => {
  expect(listTimesAndImprovements({ timeSeconds: 1510 }, { timeSeconds: 1400, activityType: 'jog' })).toEqual(
    [[1510, null]],
  );
});

test('keeps the junior series apart from the 5k series', () => {
  expect(listTimesAndImprovements({ timeSeconds: 570, isJunior: true }, { timeSeconds: 1680 })).toEqual([
    [570, null],
    [1680, null],
  ]);
});
