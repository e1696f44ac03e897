import type { Follow, Result, ResultHistory } from '../api';

/** What the follow list tells about a history. */
export type HistorySummary = Pick<Follow, 'latestResult' | 'runCount' | 'juniorRunCount'>;

/** `results` is newest first, as the API sends it. */
export function summariseHistory(results: readonly Result[]): HistorySummary {
  const juniorRunCount = results.filter(({ isJunior }) => isJunior).length;
  return { latestResult: results[0] ?? null, runCount: results.length - juniorRunCount, juniorRunCount };
}

/** Changes when a result is added or removed or the latest is corrected, but not with every sync. */
export function computeHistoryFingerprint({
  latestResult,
  runCount,
  juniorRunCount,
}: HistorySummary): string {
  return [runCount, juniorRunCount, latestResult?.id, latestResult?.timeSeconds].join('/');
}

/** True when the follow list shows that the server has another version of `history`. */
export function isHistoryOutdated(history: ResultHistory, follow: Follow): boolean {
  const { lastSyncedAt } = follow.athlete;
  return (
    (lastSyncedAt !== null && Date.parse(lastSyncedAt) > Date.parse(history.lastSyncedAt)) ||
    computeHistoryFingerprint(follow) !== computeHistoryFingerprint(summariseHistory(history.results))
  );
}
