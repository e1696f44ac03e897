import type { Result } from '../api';
import { compareResultsByDate } from '../results/chronology';

export interface ChallengeCell {
  /** Every result that matches the cell, oldest first. The first one filled it. */
  results: Result[];
}

export type FilledCell<Cell extends ChallengeCell> = Cell & { results: [Result, ...Result[]] };

export function isCellFilled<Cell extends ChallengeCell>(cell: Cell): cell is FilledCell<Cell> {
  return cell.results.length > 0;
}

/** The filled cells, in the order in which they were filled. */
export function listFilledCells<Cell extends ChallengeCell>(cells: readonly Cell[]): FilledCell<Cell>[] {
  return cells
    .filter(isCellFilled)
    .sort((left, right) => compareResultsByDate(left.results[0], right.results[0]));
}
