import type { MilestoneInput } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useAthlete, useMilestones, useResults } from '@/data';

/** `input` is undefined until all three queries have data. */
export function useMilestoneInput(athleteId: string) {
  const resultsQuery = useResults(athleteId);
  const athleteQuery = useAthlete(athleteId);
  const definitionsQuery = useMilestones();
  const results = resultsQuery.data?.results;
  const athlete = athleteQuery.data;
  const definitions = definitionsQuery.data?.milestones;

  const input = useMemo<MilestoneInput | undefined>(
    () => results && athlete && definitions && { athlete, results, definitions },
    [athlete, results, definitions],
  );
  return { input, resultsQuery, athleteQuery, definitionsQuery };
}
