import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import type { Result } from '../api';
import { computeAlphabetProgress, computeBingoProgress } from '../challenges';
import { addDays } from '../format';
import { computeMilestoneProgress } from '../milestones';
import { buildAthlete, buildEvent, buildResult, MILESTONE_DEFINITIONS } from '../testing';
import { listAwards } from './awards';
import { computeCelebrationUpdate } from './celebrations';

vi.setConfig({ testTimeout: 60_000 });

const TODAY = '2027-01-11';
const PARAMETERS = { seed: 20_270_109 };
const EVENT_NAMES = ['Bushy Park', 'The Beacon', 'Łódź', 'van Heekpark', '3 Rivers', 'Savill juniors'];
const EVENTS = EVENT_NAMES.map((shortName, index) => buildEvent({ id: String(index), shortName }));

// Few dates and times, so that ties are common.
const resultArbitrary = fc
  .record({
    event: fc.constantFrom(...EVENTS),
    runDate: fc.integer({ min: -2, max: 30 }).map((weekCount) => addDays('2027-01-09', -7 * weekCount)),
    timeSeconds: fc.integer({ min: 1490, max: 1570 }),
    activityType: fc.constantFrom('run', 'run', 'walk', 'jog'),
  })
  .map(({ event: { id, shortName }, ...fields }) =>
    buildResult({
      ...fields,
      eventId: id,
      eventShortName: shortName,
      isJunior: shortName.endsWith('juniors'),
    }),
  );
const historyArbitrary = fc.uniqueArray(resultArbitrary, {
  selector: ({ id }) => id,
  maxLength: 70,
  size: 'max',
});

const shuffle = <T>(items: T[]) => fc.shuffledSubarray(items, { minLength: items.length });
const buildInput = (results: Result[], definitions = MILESTONE_DEFINITIONS) => ({
  athlete: buildAthlete(),
  results,
  definitions,
});

test('the order of results, events and definitions changes no answer', () => {
  const inputsArbitrary = historyArbitrary.chain((results) =>
    fc.tuple(fc.constant(results), shuffle(results), shuffle(EVENTS), shuffle(MILESTONE_DEFINITIONS)),
  );
  const computeAnswers = (results: Result[], events = EVENTS, definitions = MILESTONE_DEFINITIONS) => [
    computeAlphabetProgress(results, events),
    computeBingoProgress(results),
    computeMilestoneProgress(buildInput(results, definitions), TODAY),
    listAwards(buildInput(results, definitions)),
  ];
  fc.assert(
    fc.property(inputsArbitrary, ([results, ...shuffled]) => {
      expect(computeAnswers(...shuffled)).toEqual(computeAnswers(results));
    }),
    { ...PARAMETERS, numRuns: 50 },
  );
});

test('the Alphabet never passes 100%, whichever events have closed', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.subarray(EVENTS), (results, events) => {
      const { filledCount, availableCount } = computeAlphabetProgress(results, events);
      expect(filledCount).toBeLessThanOrEqual(availableCount);
    }),
    PARAMETERS,
  );
});

test('after any change of history, the new record leaves nothing to celebrate or store', () => {
  fc.assert(
    fc.property(historyArbitrary, historyArbitrary, (firstResults, secondResults) => {
      const first = computeCelebrationUpdate(null, buildInput(firstResults), TODAY);
      const { record } = computeCelebrationUpdate(first.record, buildInput(secondResults), TODAY);
      expect(computeCelebrationUpdate(record, buildInput(secondResults), TODAY)).toEqual({
        newAwards: [],
        record,
      });
    }),
    PARAMETERS,
  );
});
