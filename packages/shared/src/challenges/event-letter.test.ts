import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getEventLetter } from './event-letter';

test.each([
  ['Bushy Park', 'B'],
  ['The Ponds', 'P'],
  ['the  Ponds', 'P'],
  ['The\u00A0Ponds', 'P'],
  ['The Tower', 'T'],
  ['Thetford', 'T'],
  ['Theisendammen', 'T'],
  ['The', 'T'],
  ['van Heekpark', 'V'],
  ['Żary', 'Z'],
  ['Örebro', 'O'],
  ['O\u0308rebro', 'O'],
  ['Ōtaki River', 'O'],
  ['Łódź', 'L'],
  ['Østerbro', 'O'],
  ['Æbelø', 'A'],
  ['The Ölands', 'O'],
  ['’s-Hertogenbosch', 'S'],
  [' Bushy Park', 'B'],
])('%s earns %s', (shortName, expectedLetter) => {
  expect(getEventLetter(shortName)).toBe(expectedLetter);
});

test.each(['3 Rivers', 'The 100 Acre Wood', '二子玉川', '[Closed]', ''])(
  '"%s" earns no letter',
  (shortName) => {
    expect(getEventLetter(shortName)).toBeNull();
  },
);

test('any name gives one of A to Z, or null', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => /^[A-Z]$/.test(getEventLetter(name) ?? 'A')),
    { seed: 1, numRuns: 2000 },
  );
});
