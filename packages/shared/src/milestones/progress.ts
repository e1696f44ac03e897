import type { Athlete, CalendarDate, MilestoneCategory, MilestoneDef, Result } from '../api';
import { sortOldestFirst } from '../results/chronology';
import { estimateMilestoneDate } from './estimate';

export interface MilestoneInput {
  athlete: Pick<Athlete, 'isJunior' | 'volunteerCount' | 'volunteerDates'>;
  results: readonly Result[];
  definitions: readonly MilestoneDef[];
}

export interface Medal extends MilestoneDef {
  isReached: boolean;
  /** Also null for a volunteer medal when the provider gives only a total. */
  reachedOn: CalendarDate | null;
  /** The result that reached the threshold. Null for a volunteer medal. */
  result: Result | null;
}

export interface MilestoneProgress {
  category: MilestoneCategory;
  count: number;
  /** Lowest threshold first. */
  medals: Medal[];
  /** Null beyond the last threshold. */
  nextThreshold: number | null;
  estimatedDate: CalendarDate | null;
}

function orderCategories({ athlete, results }: MilestoneInput): MilestoneCategory[] {
  if (athlete.isJunior) return ['junior', 'run', 'volunteer', 'walk', 'jog'];
  if (results.length === 0 && athlete.volunteerCount > 0)
    return ['volunteer', 'run', 'walk', 'jog', 'junior'];
  return ['run', 'volunteer', 'walk', 'jog', 'junior'];
}

function tallyCategories(input: MilestoneInput) {
  const { athlete, results, definitions } = input;
  const resultsByCategory: Record<MilestoneCategory, Result[]> = {
    run: [],
    walk: [],
    jog: [],
    junior: [],
    volunteer: [],
  };
  for (const result of sortOldestFirst(results)) {
    resultsByCategory[result.isJunior ? 'junior' : 'run'].push(result);
    if (result.activityType !== 'run') resultsByCategory[result.activityType].push(result);
  }

  return orderCategories(input).map((category) => {
    const countedResults = resultsByCategory[category];
    const isVolunteer = category === 'volunteer';
    const dates = isVolunteer ? athlete.volunteerDates : countedResults.map((result) => result.runDate);
    const count = isVolunteer ? athlete.volunteerCount : dates.length;
    const medals = definitions
      .filter((definition) => definition.category === category)
      .sort((left, right) => left.threshold - right.threshold)
      .map(({ threshold }): Medal => {
        const reachedOn = dates[threshold - 1] ?? null;
        const result = countedResults[threshold - 1] ?? null;
        return { category, threshold, isReached: count >= threshold, reachedOn, result };
      });
    return { category, dates, count, medals };
  });
}

export function listReachedMedals(input: MilestoneInput): Medal[] {
  return tallyCategories(input).flatMap(({ medals }) => medals.filter((medal) => medal.isReached));
}

/** Every category, in display order. */
export function computeMilestoneProgress(input: MilestoneInput, today: CalendarDate): MilestoneProgress[] {
  return tallyCategories(input).map(({ category, dates, count, medals }) => {
    const nextThreshold = medals.find((medal) => !medal.isReached)?.threshold ?? null;
    const estimatedDate =
      nextThreshold === null
        ? null
        : estimateMilestoneDate({ category, dates, remainingCount: nextThreshold - count, today });
    return { category, count, medals, nextThreshold, estimatedDate };
  });
}

/** The one category that Home shows: the first that is started and has a target left. */
export function selectFeaturedMilestone(progress: readonly MilestoneProgress[]): MilestoneProgress {
  // Junior is first for a junior athlete; an adult can no longer add to it.
  const started = progress.filter(
    ({ category, count }, index) =>
      count > 0 && (index === 0 || category === 'run' || category === 'volunteer'),
  );
  return started.find(({ nextThreshold }) => nextThreshold !== null) ?? started[0] ?? progress[0]!;
}
