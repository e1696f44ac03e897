import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { MilestoneDef, Result } from '../api';
import { addDays } from '../format';
import { buildAthlete, buildFollow, buildResult } from '../testing';
import { findLatestResultMilestone, formatInitials, groupByEventDay, suggestComparison } from './friend-list';

const buildEntry = (name: string, result: Partial<Result> | null) => ({
  name,
  latestResult: result && buildResult(result),
});

function listGroups(entries: ReturnType<typeof buildEntry>[]) {
  return groupByEventDay(entries).map((section) => [
    section.type === 'day' ? section.date : section.type,
    ...section.entries.map(({ name }) => name),
  ]);
}

describe('groupByEventDay', () => {
  test('gives the latest day by time, then earlier results by date, then athletes without one', () => {
    expect(
      listGroups([
        buildEntry('New', null),
        buildEntry('Lapsed', { runDate: '2019-05-04' }),
        buildEntry('Mum', { runDate: '2027-01-09', timeSeconds: 4065 }),
        buildEntry('Jo', { runDate: '2027-01-02' }),
        buildEntry('Sam', { runDate: '2027-01-09', timeSeconds: 999 }),
      ]),
    ).toEqual([
      ['2027-01-09', 'Sam', 'Mum'],
      ['earlier', 'Jo', 'Lapsed'],
      ['no_results', 'New'],
    ]);
  });

  test('keeps Saturday’s section after a junior’s Sunday', () => {
    expect(
      listGroups([
        buildEntry('Sam', { runDate: '2027-01-09' }),
        buildEntry('Jo', { runDate: '2027-01-10', isJunior: true }),
      ]),
    ).toEqual([
      ['2027-01-10', 'Jo'],
      ['2027-01-09', 'Sam'],
    ]);
  });

  test('does not order a 2k time among the 5k times', () => {
    expect(
      listGroups([
        buildEntry('Jo', { timeSeconds: 570, isJunior: true }),
        buildEntry('Sam', { timeSeconds: 1680 }),
      ]),
    ).toEqual([['2026-01-03', 'Sam', 'Jo']]);
  });

  test('lists every entry exactly once', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.nat(15))), (dayOffsets) => {
        const entries = dayOffsets.map((offset, index) =>
          buildEntry(String(index), offset === null ? null : { runDate: addDays('2026-12-25', offset) }),
        );
        const names = listGroups(entries).flatMap((group) => group.slice(1));
        expect(names.sort()).toEqual(entries.map(({ name }) => name).sort());
      }),
      { seed: 5 },
    );
  });
});

test.each([
  ['Sam O', 'SO'],
  ['Mum', 'M'],
  ['Sam Lee O', 'SO'],
  ['łukasz Z\u0307', 'ŁŻ'],
  ['🏃 (Dad)', 'D'],
  ['太郎 山', '太山'],
  ['A300', 'A'],
  ['🐢', '🐢'],
])('formatInitials(%j) is %j', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});

test.each([
  { isJunior: false, runCount: 25, juniorRunCount: 0, expected: 25 },
  { isJunior: false, runCount: 26, juniorRunCount: 11, expected: undefined },
  { isJunior: false, runCount: 11, juniorRunCount: 0, expected: undefined },
  { isJunior: true, runCount: 25, juniorRunCount: 11, expected: 11 },
  { isJunior: true, runCount: 25, juniorRunCount: 25, expected: undefined },
])('findLatestResultMilestone %j', ({ isJunior, expected, ...counts }) => {
  const milestones: MilestoneDef[] = [
    { category: 'run', threshold: 25 },
    { category: 'junior', threshold: 11 },
  ];
  const summary = { latestResult: buildResult({ isJunior }), ...counts };
  expect(findLatestResultMilestone(summary, milestones)).toBe(expected);
});

describe('suggestComparison', () => {
  const own = { isJunior: false, homeEventId: '1' };
  const buildFriend = (id: string, homeEventId: string, result: Partial<Result> | null) =>
    buildFollow({ athlete: buildAthlete({ id, homeEventId }), latestResult: result && buildResult(result) });

  test('prefers the same series, then the same home event', () => {
    const follows = [
      buildFriend('A1', '1', { isJunior: true }),
      buildFriend('A2', '2', { runDate: '2027-01-09' }),
      buildFriend('A3', '1', {}),
    ];
    expect(suggestComparison(follows, own)?.athleteId).toBe('A3');
  });

  test('suggests nobody who has no result', () => {
    expect(suggestComparison([buildFriend('A1', '1', null)], own)).toBeUndefined();
  });
});
