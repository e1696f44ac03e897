import type { Result } from '../api';
import { sortOldestFirst } from './chronology';

export interface PersonalBestEntry {
  result: Result;
  /** Null for the first run of a series. */
  improvementSeconds: number | null;
}

/** Each run that lowered the best time of its series (5k or junior), oldest first. */
export function listPersonalBests(results: readonly Result[]): PersonalBestEntry[] {
  const entries: PersonalBestEntry[] = [];
  const bestSecondsByIsJunior = new Map<boolean, number>();
  for (const result of sortOldestFirst(results)) {
    if (result.activityType !== 'run') continue;
    const bestSeconds = bestSecondsByIsJunior.get(result.isJunior);
    if (bestSeconds !== undefined && result.timeSeconds >= bestSeconds) continue;
    entries.push({
      result,
      improvementSeconds: bestSeconds === undefined ? null : bestSeconds - result.timeSeconds,
    });
    bestSecondsByIsJunior.set(result.isJunior, result.timeSeconds);
  }
  return entries;
}
