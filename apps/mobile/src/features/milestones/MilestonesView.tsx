import { ResultsFallback } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId } from '@/runtime';

import { MilestoneCard } from './MilestoneCard';
import { useMilestoneProgress } from './use-milestone-progress';

/** One card per category, for a ScrollScreen. */
export function MilestonesView({ athleteId }: { athleteId: string }) {
  const { progress, resultsQuery, athleteQuery, definitionsQuery } = useMilestoneProgress(athleteId);
  const isOwn = useLinkedAthleteId() === athleteId;
  if (!progress) {
    return (
      <ResultsFallback
        athleteId={athleteId}
        query={resultsQuery}
        otherQueries={[athleteQuery, definitionsQuery]}
        skeletonHeights={[220, 220, 220]}
      />
    );
  }
  return progress.map((categoryProgress) => (
    <MilestoneCard key={categoryProgress.category} progress={categoryProgress} isOwn={isOwn} />
  ));
}
