import { ScrollScreen } from '@/components';
import { useResults } from '@/data';
import { useAthleteName } from '@/features/friends/use-athlete-name';
import { ResultsStaleBanner } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId } from '@/runtime';

import { ProgressView } from './ProgressView';

export function ProgressScreen({ athleteId }: { athleteId: string }) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const name = useAthleteName(athleteId);
  return (
    <ScrollScreen
      hasBackButton
      title="Progress"
      overline={isOwn ? undefined : name}
      refreshedQueries={[useResults(athleteId)]}
    >
      <ResultsStaleBanner athleteId={athleteId} />
      <ProgressView athleteId={athleteId} />
    </ScrollScreen>
  );
}
