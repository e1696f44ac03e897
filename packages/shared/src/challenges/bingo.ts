import type { Result } from '../api';
import { sortOldestFirst } from '../results/chronology';
import { isCellFilled, type ChallengeCell } from './cells';

export const BINGO_CELL_COUNT = 60;

export interface BingoCell extends ChallengeCell {
  second: number;
}

export interface BingoProgress {
  /** Indexed by second. */
  cells: BingoCell[];
  filledCount: number;
}

export function computeBingoProgress(results: readonly Result[]): BingoProgress {
  const cells: BingoCell[] = [];
  for (let second = 0; second < BINGO_CELL_COUNT; second++) cells.push({ second, results: [] });
  for (const result of sortOldestFirst(results)) {
    cells[result.timeSeconds % BINGO_CELL_COUNT]!.results.push(result);
  }
  return { cells, filledCount: cells.filter(isCellFilled).length };
}

/** The coupon collector's expectation: with k cells empty, the next one takes 60 / k runs on average. */
export function estimateRemainingBingoRuns(filledCount: number): number {
  let runCount = 0;
  for (let emptyCount = BINGO_CELL_COUNT - filledCount; emptyCount > 0; emptyCount--) {
    runCount += BINGO_CELL_COUNT / emptyCount;
  }
  return Math.round(runCount);
}
