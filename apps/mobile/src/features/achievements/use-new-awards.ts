import {
  celebrationRecordSchema,
  computeCelebrationUpdate,
  type Award,
  type CelebrationRecord,
} from '@saturday-five/shared';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useMilestoneInput } from '@/features/milestones/use-milestone-input';
import { useAccountValue, useToday, type StoredValue } from '@/runtime';

const STORED_CELEBRATIONS: StoredValue<{ athleteId: string; record: CelebrationRecord } | null> = {
  key: 'celebrations.v1',
  schema: z.object({ athleteId: z.string(), record: celebrationRecordSchema }),
  defaultValue: null,
};

/**
 * Calls `onNewAwards` once for each batch of awards, after the batch is stored as seen. While
 * `onNewAwards` is undefined, a batch waits, also across restarts.
 */
export function useNewAwards(athleteId: string, onNewAwards: ((awards: Award[]) => void) | undefined) {
  const [stored, saveStored] = useAccountValue(STORED_CELEBRATIONS);
  const { input, resultsQuery, athleteQuery } = useMilestoneInput(athleteId);
  const today = useToday();
  const previous = stored?.athleteId === athleteId ? stored.record : null;
  // A cached history may be old, and what a refresh adds to it is no news to someone who has just linked.
  const isCurrent = !resultsQuery.isStale && !athleteQuery.isStale;
  const isReady = stored !== undefined && (previous !== null || isCurrent);

  const update = useMemo(
    () => (input && isReady ? computeCelebrationUpdate(previous, input, today) : undefined),
    [input, isReady, previous, today],
  );

  useEffect(() => {
    if (!update || isEqual(update.record, previous)) return;
    const hasNewAwards = update.newAwards.length > 0;
    if (hasNewAwards && !onNewAwards) return;
    saveStored({ athleteId, record: update.record }).then(
      () => hasNewAwards && onNewAwards?.(update.newAwards),
      // An award that cannot be stored as seen is not shown, or it would repeat on every launch.
      () => {},
    );
  }, [athleteId, onNewAwards, previous, saveStored, update]);
}
