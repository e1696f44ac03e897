import {
  BINGO_CELL_COUNT,
  formatCount,
  formatDuration,
  padTwoDigits,
  type Award,
} from '@saturday-five/shared';

import { formatCategoryCount } from '@/features/milestones/milestone-text';

/** Worded to suit the user's own award and a friend's alike. */
export function describeAward(award: Award): { title: string; detail: string } {
  switch (award.kind) {
    case 'milestone':
      return { title: formatCategoryCount(award.category, award.threshold), detail: 'Milestone reached' };
    case 'personalBest': {
      const { result, improvementSeconds } = award;
      const time = formatDuration(result.timeSeconds);
      if (improvementSeconds === null) {
        return {
          title: result.isJunior ? 'First junior run' : 'First 5k run',
          detail: `Set the time to beat: ${time}`,
        };
      }
      return {
        title: result.isJunior ? 'New junior PB' : 'New PB',
        detail: `Down from ${formatDuration(result.timeSeconds + improvementSeconds)} to ${time}`,
      };
    }
    case 'letter':
      return {
        title: `Letter ${award.letter}`,
        detail: `Took the Alphabet to ${formatCount(award.filledCount, 'letter')}`,
      };
    case 'second':
      return {
        title: `Bingo second ${padTwoDigits(award.second)}`,
        detail:
          award.filledCount === BINGO_CELL_COUNT
            ? 'Completed Stopwatch Bingo'
            : `Took Stopwatch Bingo to ${award.filledCount}/${BINGO_CELL_COUNT}`,
      };
  }
}
