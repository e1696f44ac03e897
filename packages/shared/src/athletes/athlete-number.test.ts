import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseAthleteNumber, parseScannedAthleteNumber } from './athlete-number';

describe('parseAthleteNumber', () => {
  test.each(['A123', 'a123', '  A123\n', 'A 123', 'A000123', 'Ａ１２３'])('parses %j as A123', (input) => {
    expect(parseAthleteNumber(input)).toEqual({ athleteId: 'A123' });
  });

  test.each(['123', 'A', 'A1234567890', 'B123', 'A12x', 'A-1'])('rejects the format of %j', (input) => {
    expect(parseAthleteNumber(input)).toEqual({ error: 'invalid_format' });
  });

  test('reports blank input as empty', () => {
    expect(parseAthleteNumber('  ')).toEqual({ error: 'empty' });
  });

  test('maps every zero padding of a number to one athlete id', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.nat(9), (number, width) => {
        expect(parseAthleteNumber(`a${String(number).padStart(width, '0')}`).athleteId).toBe(`A${number}`);
      }),
      { seed: 1 },
    );
  });
});

describe('parseScannedAthleteNumber', () => {
  test('prefixes an all-digit value', () => {
    expect(parseScannedAthleteNumber('123')).toEqual({ athleteId: 'A123' });
  });

  test('recognises a finish token', () => {
    expect(parseScannedAthleteNumber('P0308')).toEqual({ error: 'finish_token' });
  });

  test('rejects other content', () => {
    expect(parseScannedAthleteNumber('https://example.com/123')).toEqual({ error: 'invalid_format' });
  });
});
