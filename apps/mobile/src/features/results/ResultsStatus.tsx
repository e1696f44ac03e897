import { isProviderError } from '@saturday-five/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button, EmptyState, QueryFallback, StaleBanner } from '@/components';
import { useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';

function ImportButton() {
  return (
    <Button
      variant="secondary"
      icon="download"
      label="Import my results"
      onPress={() => router.push('/import')}
    />
  );
}

interface ResultsFallbackProps {
  athleteId: string;
  query: UseQueryResult;
  /** Further queries that the content needs. */
  otherQueries?: readonly UseQueryResult[];
  skeletonHeights: readonly number[];
}

/** The loading and error states of any view of a history. */
export function ResultsFallback({
  athleteId,
  query,
  otherQueries = [],
  skeletonHeights,
}: ResultsFallbackProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
  return (
    <QueryFallback
      queries={[query, ...otherQueries]}
      errorTitle="Couldn’t load results"
      skeletonHeights={skeletonHeights}
    >
      {isOwn && isProviderError(query.error) && <ImportButton />}
    </QueryFallback>
  );
}

export function ResultsStaleBanner({ athleteId }: { athleteId: string }) {
  const query = useResults(athleteId);
  const isOwn = useLinkedAthleteId() === athleteId;
  return (
    <StaleBanner
      query={query}
      providerStatus={query.data?.providerStatus}
      title="Results may be out of date"
      providerAction={isOwn && <ImportButton />}
    />
  );
}

export function NoResults({ athleteId }: { athleteId: string }) {
  if (useLinkedAthleteId() !== athleteId) {
    return (
      <EmptyState icon="footprints" title="No runs yet" message="Their first result will appear here." />
    );
  }
  return (
    <EmptyState
      icon="footprints"
      title="No runs yet"
      message="Show your barcode at the finish and your result will appear here."
    >
      <Button icon="map" label="Find an event" onPress={() => router.navigate('/map')} />
    </EmptyState>
  );
}
