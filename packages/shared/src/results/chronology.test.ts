import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sortOldestFirst } from './chronology';

test('sortOldestFirst gives one order for every permutation, also within one date', () => {
  const expected = [
    { id: 'c', runDate: '2019-12-28' },
    { id: 'a', runDate: '2020-01-01' },
    { id: 'b', runDate: '2020-01-01' },
    { id: 'd', runDate: '2020-01-04' },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(expected, { minLength: expected.length }), (shuffled) => {
      expect(sortOldestFirst(shuffled)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
