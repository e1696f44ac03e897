import { formatAthleteName } from '@saturday-five/shared';

import { ScrollScreen } from '@/components';
import { useAthlete, useResults } from '@/data';
import { ResultsStaleBanner } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId } from '@/runtime';

import { ProgressView } from './ProgressView';

export function ProgressScreen({ athleteId }: { athleteId: string }) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const athlete = useAthlete(athleteId).data;
  return (
    <ScrollScreen
      hasBackButton
      title="Progress"
      overline={athlete && !isOwn ? formatAthleteName(athlete) : undefined}
      refreshedQueries={[useResults(athleteId)]}
    >
      <ResultsStaleBanner athleteId={athleteId} />
      <ProgressView athleteId={athleteId} />
    </ScrollScreen>
  );
}
