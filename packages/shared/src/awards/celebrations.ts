import union from 'lodash/union';
import { z } from 'zod';

import type { CalendarDate } from '../api';
import { addDays } from '../format';
import type { MilestoneInput } from '../milestones';
import { getAwardKey, listAwards, type Award } from './awards';

/** A result can be published some days after its run, and so after the athlete was linked. */
const PUBLICATION_DELAY_DAYS = 7;

/** What a phone has already seen of one athlete. */
export const celebrationRecordSchema = z.object({
  /** Results before this date are history and are never celebrated. */
  cutoffDate: z.string(),
  historicalResultCount: z.number(),
  /** Of the results from cutoffDate on, including removed ones. */
  resultIds: z.array(z.string()),
  awardKeys: z.array(z.string()),
  volunteerCount: z.number(),
});

export type CelebrationRecord = z.infer<typeof celebrationRecordSchema>;

export interface CelebrationUpdate {
  newAwards: Award[];
  /** With this record, the same input has no new awards. */
  record: CelebrationRecord;
}

/** The awards to celebrate since `previous`. The first history seen, with no `previous`, has none. */
export function computeCelebrationUpdate(
  previous: CelebrationRecord | null,
  input: MilestoneInput,
  today: CalendarDate,
): CelebrationUpdate {
  const cutoffDate = previous?.cutoffDate ?? addDays(today, -PUBLICATION_DELAY_DAYS);
  const resultIds = input.results.filter(({ runDate }) => runDate >= cutoffDate).map(({ id }) => id);
  const awards = listAwards(input);
  const record = {
    cutoffDate,
    historicalResultCount: input.results.length - resultIds.length,
    resultIds: union(previous?.resultIds, resultIds),
    awardKeys: union(previous?.awardKeys, awards.map(getAwardKey)),
    volunteerCount: input.athlete.volunteerCount,
  };
  // Historical results arrive together with the recent ones in a first import or a delayed first sync.
  if (!previous || record.historicalResultCount > previous.historicalResultCount) {
    return { newAwards: [], record };
  }

  const newAwards = awards.filter((award) => {
    if (previous.awardKeys.includes(getAwardKey(award))) return false;
    // A volunteer medal. An import has no volunteer count, so a rise from 0 is the first sync after one.
    if (!award.result) return previous.volunteerCount > 0;
    return award.result.runDate >= cutoffDate && !previous.resultIds.includes(award.result.id);
  });
  return { newAwards, record };
}
