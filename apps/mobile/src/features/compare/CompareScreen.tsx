import { router } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState, QueryFallback, ScrollScreen, StaleBanner } from '@/components';
import { useFollows, useResults } from '@/data';
import { openAddFriend } from '@/features/friends/friend-routes';
import { useLinkedAthleteId } from '@/runtime';

import { AthletePickers } from './AthletePickers';
import { listCandidates, resolvePair, type ComparedAthlete, type Pair } from './compared-athletes';
import { ComparisonCards, type ComparisonChoices } from './ComparisonCards';

const HEADER = { title: 'Compare', hasBackButton: true };
const SKELETON_HEIGHTS = [44, 38, 350, 300];

interface PairScreenProps {
  candidates: readonly ComparedAthlete[];
  athletes: Pair<ComparedAthlete>;
}

function PairScreen({ candidates, athletes }: PairScreenProps) {
  // Held here so that the choices survive loading another athlete.
  const [choices, setChoices] = useState<ComparisonChoices>({});
  const firstQuery = useResults(athletes[0].athleteId);
  const secondQuery = useResults(athletes[1].athleteId);
  const queries = [firstQuery, secondQuery];
  const isFirstStale = firstQuery.isRefetchError || firstQuery.data?.providerStatus !== 'ok';
  const bannerQuery = isFirstStale ? firstQuery : secondQuery;

  return (
    <ScrollScreen {...HEADER} refreshedQueries={queries}>
      <AthletePickers
        candidates={candidates}
        athletes={athletes}
        onChange={(first, second) => router.setParams({ first, second })}
      />
      {firstQuery.data && secondQuery.data ? (
        <>
          <StaleBanner
            query={bannerQuery}
            providerStatus={bannerQuery.data?.providerStatus}
            title="Results may be out of date"
          />
          <ComparisonCards
            athletes={athletes}
            firstResults={firstQuery.data.results}
            secondResults={secondQuery.data.results}
            choices={choices}
            onChoicesChange={(changes) => setChoices({ ...choices, ...changes })}
          />
        </>
      ) : (
        <QueryFallback
          queries={queries}
          errorTitle="Couldn’t load results"
          skeletonHeights={SKELETON_HEIGHTS}
        />
      )}
    </ScrollScreen>
  );
}

interface CompareScreenProps {
  firstId?: string;
  secondId?: string;
}

export function CompareScreen({ firstId, secondId }: CompareScreenProps) {
  const followsQuery = useFollows();
  const candidates = listCandidates(useLinkedAthleteId(), followsQuery.data?.follows ?? []);
  const athletes = resolvePair(candidates, firstId, secondId);
  if (athletes) return <PairScreen candidates={candidates} athletes={athletes} />;

  return (
    <ScrollScreen {...HEADER} refreshedQueries={[followsQuery]}>
      {followsQuery.data ? (
        <EmptyState
          icon="compare"
          title="No one to compare yet"
          message="Follow a friend to see your trends side by side."
        >
          <Button icon="addFriend" label="Add a friend" onPress={openAddFriend} />
        </EmptyState>
      ) : (
        <QueryFallback
          queries={[followsQuery]}
          errorTitle="Couldn’t load your friends"
          skeletonHeights={SKELETON_HEIGHTS}
        />
      )}
    </ScrollScreen>
  );
}
