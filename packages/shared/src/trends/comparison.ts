import sortedUniq from 'lodash/sortedUniq';

import type { Result } from '../api';
import { sortOldestFirst } from '../results/chronology';
import { findMainSeries, listSeries, type Series } from './series';
import type { RunPoint } from './trend';

export interface SharedRun {
  left: Result;
  right: Result;
}

/** The results of both athletes at one event on one date, newest first. */
export function findSharedRuns(left: readonly Result[], right: readonly Result[]): SharedRun[] {
  const getKey = ({ runDate, eventId }: Result) => `${runDate}/${eventId}`;
  const rightByKey = new Map(right.map((result) => [getKey(result), result]));
  return sortOldestFirst(left)
    .reverse()
    .flatMap((result) => {
      const match = rightByKey.get(getKey(result));
      return match ? [{ left: result, right: match }] : [];
    });
}

/** The series in which both athletes have a result. */
export function listCommonSeries(left: readonly Result[], right: readonly Result[]): Series[] {
  const rightSeries = listSeries(right);
  return listSeries(left).filter((series) => rightSeries.includes(series));
}

/** The main series of `left` if `right` has it too, else the one they share, else null. */
export function findMainCommonSeries(left: readonly Result[], right: readonly Result[]): Series | null {
  const commonSeries = listCommonSeries(left, right);
  return commonSeries.length > 1 ? findMainSeries(left) : (commonSeries[0] ?? null);
}

export interface AveragePair {
  dayNumber: number;
  /** Each athlete's latest run on or before the day. Null before their first. */
  left: RunPoint | null;
  right: RunPoint | null;
}

/** Both rolling averages on each day that either athlete ran, oldest first. */
export function pairAverages(left: readonly RunPoint[], right: readonly RunPoint[]): AveragePair[] {
  const dayNumbers = [...left, ...right].map(({ dayNumber }) => dayNumber).sort((a, b) => a - b);
  let leftCount = 0;
  let rightCount = 0;
  return sortedUniq(dayNumbers).map((dayNumber) => {
    while (leftCount < left.length && left[leftCount]!.dayNumber <= dayNumber) leftCount++;
    while (rightCount < right.length && right[rightCount]!.dayNumber <= dayNumber) rightCount++;
    return { dayNumber, left: left[leftCount - 1] ?? null, right: right[rightCount - 1] ?? null };
  });
}
