import { isProviderError } from '@saturday-five/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button, EmptyState, QueryFallback, StaleBanner } from '@/components';
import { useResults } from '@/data';
import { useFollow } from '@/features/friends/use-follow';
import { useHasRecentImport } from '@/features/import/recent-imports';
import { useLinkedAthleteId } from '@/runtime';

/** Renders nothing for an athlete who is neither the user nor family. */
function ImportButton({ athleteId }: { athleteId: string }) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const isFamily = useFollow(athleteId)?.isFamily;
  if (!isOwn && !isFamily) return null;
  return (
    <Button
      variant="secondary"
      icon="download"
      label={isOwn ? 'Import my results' : 'Import their results'}
      onPress={() => router.push({ pathname: '/import', params: { athleteId } })}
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
  return (
    <QueryFallback
      queries={[query, ...otherQueries]}
      errorTitle="Couldn’t load results"
      skeletonHeights={skeletonHeights}
    >
      {isProviderError(query.error) && <ImportButton athleteId={athleteId} />}
    </QueryFallback>
  );
}

export function ResultsStaleBanner({ athleteId }: { athleteId: string }) {
  const query = useResults(athleteId);
  const hasRecentImport = useHasRecentImport(athleteId);
  return (
    <StaleBanner
      query={query}
      providerStatus={hasRecentImport ? 'ok' : query.data?.providerStatus}
      title="Results may be out of date"
      providerAction={<ImportButton athleteId={athleteId} />}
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
