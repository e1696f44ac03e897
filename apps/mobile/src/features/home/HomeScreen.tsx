import { formatDate } from '@saturday-five/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { IconButton, ScrollScreen } from '@/components';
import { useAthlete, useCancellations, useResults } from '@/data';
import { HomeCancellationBanner } from '@/features/cancellations/HomeCancellationBanner';
import { ChallengeTiles } from '@/features/challenges/ChallengeTiles';
import { consumeImportRequest } from '@/features/import/import-after-sign-in';
import { NextMilestoneCard } from '@/features/milestones/NextMilestoneCard';
import { TrendCard } from '@/features/progress/TrendCard';
import { openResult } from '@/features/results/result-routes';
import { ResultHeroCard } from '@/features/results/ResultHeroCard';
import { NoResults, ResultsFallback, ResultsStaleBanner } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId, useToday } from '@/runtime';

function HomeCards({ athleteId }: { athleteId: string }) {
  const query = useResults(athleteId);
  if (!query.data)
    return <ResultsFallback athleteId={athleteId} query={query} skeletonHeights={[230, 104, 76, 84]} />;

  const { results } = query.data;
  const [latestResult] = results;
  if (!latestResult) {
    return (
      <>
        <NoResults athleteId={athleteId} />
        <NextMilestoneCard athleteId={athleteId} />
      </>
    );
  }
  return (
    <>
      <ResultHeroCard
        isLatest
        result={latestResult}
        results={results}
        onPress={() => openResult(latestResult)}
      />
      <NextMilestoneCard athleteId={athleteId} />
      <TrendCard athleteId={athleteId} />
      <ChallengeTiles athleteId={athleteId} />
    </>
  );
}

export function HomeScreen() {
  const athleteId = useLinkedAthleteId();
  const athleteQuery = useAthlete(athleteId);
  const firstName = athleteQuery.data?.firstName;

  useEffect(() => {
    if (consumeImportRequest()) router.push('/import');
  }, []);

  return (
    <ScrollScreen
      overline={formatDate(useToday(), 'weekdayDayMonth')}
      title={firstName ? `Hello, ${firstName}` : 'Hello'}
      action={<IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />}
      refreshedQueries={[athleteQuery, useResults(athleteId), useCancellations()]}
    >
      <HomeCancellationBanner />
      <ResultsStaleBanner athleteId={athleteId} />
      <HomeCards athleteId={athleteId} />
    </ScrollScreen>
  );
}
