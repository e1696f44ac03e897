import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  /** Every query that the content needs. */
  queries: readonly UseQueryResult[];
  errorTitle: string;
  skeletonHeights: readonly number[];
  /** A further action for the error state. */
  children?: ReactNode;
}

/** Stands in for content whose queries have no data yet: the error if one failed, else a skeleton. */
export function QueryFallback({ queries, errorTitle, skeletonHeights, children }: QueryFallbackProps) {
  const failedQueries = queries.filter((query) => query.isLoadingError);
  if (!failedQueries[0]) return <Skeleton heights={skeletonHeights} />;
  return (
    <ErrorState
      title={errorTitle}
      error={failedQueries[0].error}
      onRetry={() => failedQueries.forEach((query) => void query.refetch())}
    >
      {children}
    </ErrorState>
  );
}
