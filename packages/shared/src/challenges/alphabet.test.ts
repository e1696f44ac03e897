import { describe, expect, test } from 'vitest';

import { buildEvent, buildWeeklyResults } from '../testing';
import { computeAlphabetProgress } from './alphabet';
import { listFilledCells } from './cells';
import { findLetterEvents } from './letter-events';

const LETTERS_WITHOUT_X = [...'ABCDEFGHIJKLMNOPQRSTUVWYZ'];

const buildEvents = (names: string[]) => names.map((shortName) => buildEvent({ id: shortName, shortName }));
const buildResultsAt = (names: string[]) =>
  buildWeeklyResults(names.map((eventShortName) => ({ eventShortName })));

describe('computeAlphabetProgress', () => {
  test('a cell lists its results with the earliest first', () => {
    const results = buildResultsAt(['Bushy Park', 'Kingston', 'The Beacon']);
    const { cells, filledCount } = computeAlphabetProgress(results, []);
    expect(cells[1]).toEqual({ letter: 'B', isAvailable: true, results: [results[0], results[2]] });
    expect(filledCount).toBe(2);
  });

  test('X is unavailable when no event starts with it, and 25 letters complete the challenge', () => {
    const progress = computeAlphabetProgress(
      buildResultsAt(LETTERS_WITHOUT_X),
      buildEvents(LETTERS_WITHOUT_X),
    );
    expect(progress).toMatchObject({ filledCount: 25, availableCount: 25 });
    expect(progress.cells.filter((cell) => !cell.isAvailable).map((cell) => cell.letter)).toEqual(['X']);
  });

  test('a letter earned at a closed event stays filled and counts as available', () => {
    const progress = computeAlphabetProgress(buildResultsAt(['Xanadu', 'Albert']), buildEvents(['Albert']));
    expect(progress).toMatchObject({ filledCount: 2, availableCount: 2 });
  });

  test('a name that starts with a digit fills nothing and makes nothing available', () => {
    const progress = computeAlphabetProgress(
      buildResultsAt(['3 Rivers']),
      buildEvents(['3 Rivers', 'Albert']),
    );
    expect(progress).toMatchObject({ filledCount: 0, availableCount: 1 });
  });

  test('a junior result fills its letter', () => {
    const results = buildWeeklyResults([{ eventShortName: 'Savill juniors', isJunior: true }]);
    expect(computeAlphabetProgress(results, []).filledCount).toBe(1);
  });

  test('an empty catalogue does not complete the challenge', () => {
    expect(computeAlphabetProgress(buildResultsAt(['Albert']), []).availableCount).toBe(26);
  });

  test('listFilledCells ends with the letter that was filled last', () => {
    const { cells } = computeAlphabetProgress(buildResultsAt(['York', 'Albert', 'Yeovil']), []);
    expect(listFilledCells(cells).map(({ letter }) => letter)).toEqual(['Y', 'A']);
  });
});

describe('findLetterEvents', () => {
  const events = [
    buildEvent({ shortName: 'Osterley', lat: 53 }),
    buildEvent({ shortName: 'Örebro', lat: 59 }),
    buildEvent({ shortName: 'The Oaks', lat: 52 }),
    buildEvent({ shortName: 'Oak juniors', lat: 51.5, isJunior: true }),
    buildEvent({ shortName: 'Bushy Park' }),
  ];
  const listNames = (options: Partial<Parameters<typeof findLetterEvents>[2]>) =>
    findLetterEvents(events, 'O', {
      position: buildEvent(),
      isJuniorAthlete: false,
      limit: 2,
      ...options,
    }).map(({ event }) => event.shortName);

  test('gives an adult the nearest 5k events', () => {
    expect(listNames({})).toEqual(['The Oaks', 'Osterley']);
  });

  test('includes junior events for a junior', () => {
    expect(listNames({ isJuniorAthlete: true })).toEqual(['Oak juniors', 'The Oaks']);
  });

  test('orders by name without a position', () => {
    expect(listNames({ position: null })).toEqual(['Örebro', 'Osterley']);
  });
});
