import { useAthlete, useResults } from '@/data';
import { CompareCard } from '@/features/friends/CompareCard';
import { useFollow } from '@/features/friends/use-follow';
import { openResult } from '@/features/results/result-routes';
import { ResultHeroCard } from '@/features/results/ResultHeroCard';
import { ResultsFallback } from '@/features/results/ResultsStatus';

import { FollowControls } from './FollowControls';
import { ProfileSummary } from './ProfileSummary';

export function ProfileOverview({ athleteId }: { athleteId: string }) {
  const follow = useFollow(athleteId);
  const athleteQuery = useAthlete(athleteId);
  const resultsQuery = useResults(athleteId);
  const results = resultsQuery.data?.results;
  const latestResult = results?.[0];

  return (
    <>
      {results && athleteQuery.data ? (
        <ProfileSummary athlete={athleteQuery.data} results={results} />
      ) : (
        <ResultsFallback
          athleteId={athleteId}
          query={resultsQuery}
          otherQueries={[athleteQuery]}
          skeletonHeights={[164, 222]}
        />
      )}
      {latestResult && (
        <>
          <ResultHeroCard
            isLatest
            result={latestResult}
            results={results}
            onPress={() => openResult(latestResult)}
          />
          <CompareCard athleteId={athleteId} />
        </>
      )}
      {follow && <FollowControls follow={follow} />}
    </>
  );
}
