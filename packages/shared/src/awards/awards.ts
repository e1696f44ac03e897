import type { Result } from '../api';
import { computeAlphabetProgress, computeBingoProgress, listFilledCells } from '../challenges';
import { listReachedMedals, type Medal, type MilestoneInput } from '../milestones';
import { listPersonalBests, type PersonalBestEntry } from '../results/personal-bests';

/** `filledCount` is the challenge's count once this cell was filled. */
export type Award =
  | ({ kind: 'milestone' } & Medal)
  | ({ kind: 'personalBest' } & PersonalBestEntry)
  | { kind: 'letter'; letter: string; filledCount: number; result: Result }
  | { kind: 'second'; second: number; filledCount: number; result: Result };

/** Everything that a history has earned: the rarest kind first, and the newest first within a kind. */
export function listAwards(input: MilestoneInput): Award[] {
  const { results } = input;
  const seconds = listFilledCells(computeBingoProgress(results).cells).map(
    ({ second, results: [result] }, index): Award => ({
      kind: 'second',
      second,
      filledCount: index + 1,
      result,
    }),
  );
  const letters = listFilledCells(computeAlphabetProgress(results, []).cells).map(
    ({ letter, results: [result] }, index): Award => ({
      kind: 'letter',
      letter,
      filledCount: index + 1,
      result,
    }),
  );
  const personalBests = listPersonalBests(results).map((entry): Award => ({
    kind: 'personalBest',
    ...entry,
  }));
  const milestones = listReachedMedals(input).map((medal): Award => ({ kind: 'milestone', ...medal }));
  return [...seconds, ...letters, ...personalBests, ...milestones].reverse();
}

/** Identifies an award across corrections of its result's time or event. */
export function getAwardKey(award: Award): string {
  switch (award.kind) {
    case 'milestone':
      return `milestone:${award.category}:${award.threshold}`;
    case 'personalBest':
      return `personalBest:${award.result.isJunior ? 'junior' : '5k'}:${award.result.runDate}`;
    case 'letter':
      return `letter:${award.letter}`;
    case 'second':
      return `second:${award.second}`;
  }
}
