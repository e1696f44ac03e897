import { formatCount } from '@saturday-five/shared';
import { router } from 'expo-router';

import { Button, EmptyState, navigateBack, ScrollScreen } from '@/components';
import { useLinkedAthleteId } from '@/runtime';

interface ImportSuccessProps {
  athleteId: string;
  resultCount: number;
}

export function ImportSuccess({ athleteId, resultCount }: ImportSuccessProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const openResults = () =>
    isOwn
      ? router.dismissTo('/results')
      : router.replace({ pathname: '/athletes/[id]', params: { id: athleteId } });

  return (
    <ScrollScreen title="Import results" hasBackButton>
      {resultCount > 0 ? (
        <EmptyState
          icon="check"
          title={`${formatCount(resultCount, 'result')} imported`}
          message="Trends, milestones and challenges are up to date. Import again whenever a run is missing."
        >
          <Button label="See results" icon="results" onPress={openResults} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="footprints"
          title="No runs on that page yet"
          message="It’s the right page. Import it again after the first run."
        >
          <Button label="Done" onPress={navigateBack} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
