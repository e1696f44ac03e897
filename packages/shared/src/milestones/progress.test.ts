import { describe, expect, test } from 'vitest';

import type { Athlete, MilestoneCategory, Result } from '../api';
import { buildAthlete, MILESTONE_DEFINITIONS, buildWeeklyResults } from '../testing';
import { computeMilestoneProgress, selectFeaturedMilestone } from './progress';

function computeProgress(results: Result[], athlete: Partial<Athlete> = {}) {
  const input = { athlete: buildAthlete(athlete), results, definitions: MILESTONE_DEFINITIONS };
  return computeMilestoneProgress(input, '2027-01-11');
}

function computeCategory(category: MilestoneCategory, results: Result[], athlete?: Partial<Athlete>) {
  return computeProgress(results, athlete).find((progress) => progress.category === category)!;
}

describe('computeMilestoneProgress', () => {
  test.each([
    [0, 25],
    [24, 25],
    [25, 50],
    [999, 1000],
    [1000, null],
    [1001, null],
  ])('after %i runs the next target is %s', (runCount, expectedThreshold) => {
    expect(computeCategory('run', buildWeeklyResults(runCount)).nextThreshold).toBe(expectedThreshold);
  });

  test('a medal has the result and date that reached it', () => {
    const results = buildWeeklyResults(26);
    expect(computeCategory('run', results).medals.slice(0, 2)).toEqual([
      { category: 'run', threshold: 25, isReached: true, reachedOn: '2027-01-02', result: results[24] },
      { category: 'run', threshold: 50, isReached: false, reachedOn: null, result: null },
    ]);
  });

  test('walks and jogs also count as runs, and junior results do not', () => {
    const results = buildWeeklyResults([
      {},
      { activityType: 'walk' },
      { activityType: 'jog' },
      { isJunior: true },
    ]);
    const counts = Object.fromEntries(
      computeProgress(results).map(({ category, count }) => [category, count]),
    );
    expect(counts).toEqual({ run: 3, walk: 1, jog: 1, junior: 1, volunteer: 0 });
  });

  test('25 volunteer credits without dates or results earn an undated medal', () => {
    const progress = computeCategory('volunteer', [], { volunteerCount: 25 });
    expect(progress).toMatchObject({ count: 25, nextThreshold: 50, estimatedDate: null });
    expect(progress.medals[0]).toMatchObject({ isReached: true, reachedOn: null });
  });

  test('volunteer dates give the medal its date and the next target an estimate', () => {
    const volunteerDates = buildWeeklyResults(49).map(({ runDate }) => runDate);
    const progress = computeCategory('volunteer', [], { volunteerCount: 49, volunteerDates });
    expect(progress.medals[0]?.reachedOn).toBe(volunteerDates[24]);
    expect(progress.estimatedDate).toBe('2027-01-16');
  });

  test('junior comes first for a junior athlete, with its own thresholds', () => {
    const [first] = computeProgress([], { isJunior: true });
    expect(first?.category).toBe('junior');
    expect(first?.medals.map(({ threshold }) => threshold)).toEqual([11, 21, 50, 100, 250]);
  });

  test('volunteer comes first for an athlete who only volunteers', () => {
    expect(computeProgress([], { volunteerCount: 1 })[0]?.category).toBe('volunteer');
  });

  test('there is no estimate beyond the last threshold', () => {
    expect(computeCategory('run', buildWeeklyResults(1000)).estimatedDate).toBeNull();
  });
});

describe('selectFeaturedMilestone', () => {
  const juniorResults = buildWeeklyResults([{ isJunior: true }]);
  test.each<[string, MilestoneCategory, Result[], Partial<Athlete>]>([
    ['a new athlete', 'run', [], {}],
    ['a new junior', 'junior', [], { isJunior: true }],
    ['a runner who volunteers', 'run', buildWeeklyResults(3), { volunteerCount: 24 }],
    ['a volunteer without results', 'volunteer', [], { volunteerCount: 1 }],
    [
      'a junior with both distances',
      'junior',
      buildWeeklyResults([{}, { isJunior: true }]),
      { isJunior: true },
    ],
    ['a junior with only 5k results', 'run', buildWeeklyResults(3), { isJunior: true }],
    ['an adult with only junior results', 'run', juniorResults, {}],
    ['a volunteer with every run medal', 'volunteer', buildWeeklyResults(1000), { volunteerCount: 3 }],
    ['a runner with every run medal', 'run', buildWeeklyResults(1000), {}],
  ])('%s sees the %s milestone', (_, expectedCategory, results, athlete) => {
    expect(selectFeaturedMilestone(computeProgress(results, athlete)).category).toBe(expectedCategory);
  });
});
