import type { ProviderStatus } from '@saturday-five/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError, describeProviderStatus } from '@/data/error-messages';
import { useIsOnline } from '@/runtime';

import { Banner } from './Banner';

interface StaleBannerProps {
  query: UseQueryResult;
  providerStatus?: ProviderStatus;
  title: string;
  /** Shown below the banner when the results website is the cause. */
  providerAction?: ReactNode;
}

/** Says why cached content could not be refreshed. Offline, the offline pill says so instead. */
export function StaleBanner({ query, providerStatus = 'ok', title, providerAction }: StaleBannerProps) {
  const isOnline = useIsOnline();
  if (!isOnline || (!query.isRefetchError && providerStatus === 'ok')) return null;
  const isProviderCause = !query.isRefetchError;
  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        title={title}
        message={isProviderCause ? describeProviderStatus(providerStatus) : describeError(query.error)}
        actionIcon="refresh"
        onPress={() => void query.refetch()}
      />
      {isProviderCause && providerAction}
    </>
  );
}
