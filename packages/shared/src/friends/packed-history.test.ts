import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Result, ResultHistory } from '../api';
import { addDays } from '../format';
import { buildResult } from '../testing';
import { packHistory, unpackHistory } from './packed-history';

const buildHistory = (results: Result[]): ResultHistory => ({
  results,
  lastSyncedAt: '2027-01-09T11:00:00Z',
  providerStatus: 'ok',
});

const resultArbitrary = fc
  .record({
    athleteId: fc.constantFrom('A100', 'A300'),
    eventId: fc.constantFrom('1', '2', 'closed-żary'),
    eventShortName: fc.constantFrom('Bushy Park', 'Żary', ''),
    isJunior: fc.boolean(),
    runDate: fc.nat(3).map((weekCount) => addDays('2026-01-03', 7 * weekCount)),
    timeSeconds: fc.integer({ min: 400, max: 9000 }),
    genderPosition: fc.option(fc.nat(900)),
    ageGrade: fc.option(fc.nat(10_000).map((value) => value / 100)),
    ageCategory: fc.option(fc.constantFrom('VM40-44', 'JW10')),
    isPB: fc.boolean(),
    activityType: fc.constantFrom('run', 'walk', 'jog'),
    customId: fc.option(fc.string()),
  })
  .map(({ customId, ...fields }) =>
    buildResult({ ...fields, id: customId ?? `${fields.athleteId}_${fields.runDate}_${fields.eventId}` }),
  );

test('any history survives packing and JSON unchanged', () => {
  fc.assert(
    fc.property(fc.array(resultArbitrary, { maxLength: 20 }), (results) => {
      const history = buildHistory(results);
      expect(unpackHistory(JSON.parse(JSON.stringify(packHistory(history))))).toEqual(history);
    }),
    { seed: 5 },
  );
});

test('a regular’s history packs into under a sixth of its size', () => {
  const history = buildHistory(
    Array.from({ length: 500 }, (_, index) => {
      const runDate = addDays('2027-01-09', -7 * index);
      return buildResult({ runDate, id: `A100_${runDate}_1` });
    }),
  );

  expect(JSON.stringify(packHistory(history)).length).toBeLessThan(JSON.stringify(history).length / 6);
});
