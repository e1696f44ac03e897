import { formatCount, formatTimestamp } from '@saturday-five/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ListGroupItem,
  QueryFallback,
  Screen,
  SectionLabel,
  StaleBanner,
  Text,
  useContentPadding,
  useRefreshControl,
} from '@/components';
import { useAthlete, useCancellations, useEvents, useFollows } from '@/data';
import { useIsOnline, useLinkedAthleteId, useNow } from '@/runtime';
import { spacing } from '@/theme';

import { buildCancellationListItems, type CancellationListItem } from './cancellation-list-items';
import { CancellationRow } from './CancellationRow';
import { useCancellationFreshness, useUpcomingCancellations } from './use-upcoming-cancellations';

const UNCHECKED_TITLE = 'Couldn’t check cancellations';
const OUTDATED_TITLE = 'This list may be out of date';

function renderItem({ item }: { item: CancellationListItem }) {
  return item.type === 'heading' ? (
    <View style={styles.heading}>
      <SectionLabel>{item.title}</SectionLabel>
    </View>
  ) : (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <CancellationRow cancellation={item.cancellation} owners={item.owners} />
    </ListGroupItem>
  );
}

function ListStatus({ eventCount }: { eventCount: number }) {
  const query = useCancellations();
  const freshness = useCancellationFreshness();
  const now = useNow();
  const isOnline = useIsOnline();
  const fetchedAt = query.data?.fetchedAt;
  if (!fetchedAt) return null;
  const providerStatus = query.data?.providerStatus;
  const hasKnownCause = isOnline && (query.isRefetchError || providerStatus !== 'ok');
  const checked = `Last checked ${formatTimestamp(fetchedAt, now)}`;
  return (
    <View style={styles.status}>
      <Text variant="secondary">
        {eventCount ? `${formatCount(eventCount, 'event')} · ${checked}` : checked}
      </Text>
      <StaleBanner query={query} providerStatus={providerStatus} title={OUTDATED_TITLE} />
      {freshness === 'outdated' && !hasKnownCause && (
        <Banner
          tone="warning"
          icon="clock"
          title={OUTDATED_TITLE}
          message="It’s over 6 hours old. Check the event’s own page before you set off."
        />
      )}
    </View>
  );
}

/** Only a recent, successful check may say that nothing is cancelled. */
function EmptyList() {
  const query = useCancellations();
  const freshness = useCancellationFreshness();
  if (!query.data) {
    return <QueryFallback queries={[query]} errorTitle={UNCHECKED_TITLE} skeletonHeights={[18, 96, 280]} />;
  }
  if (freshness === 'current' && query.data.providerStatus === 'ok' && !query.isRefetchError) {
    return (
      <EmptyState
        icon="success"
        title="Nothing is cancelled"
        message="No event has listed a cancellation for the next 7 days."
      />
    );
  }
  return (
    <EmptyState
      icon="warning"
      tone="warning"
      title={UNCHECKED_TITLE}
      message="We don’t have the latest list. Check the event’s own page before you set off."
    >
      <Button label="Retry" icon="refresh" isLoading={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}

export function CancellationsScreen() {
  const query = useCancellations();
  const cancellations = useUpcomingCancellations();
  const eventCount = new Set(cancellations.map(({ eventId }) => eventId)).size;
  const homeEventId = useAthlete(useLinkedAthleteId()).data?.homeEventId ?? null;
  const follows = useFollows().data?.follows;
  const events = useEvents().data?.events;
  const items = useMemo(() => {
    const homeCountry = events?.find(({ id }) => id === homeEventId)?.country;
    return buildCancellationListItems(cancellations, homeEventId, homeCountry, follows ?? []);
  }, [cancellations, events, follows, homeEventId]);

  return (
    <Screen hasBackButton overline="Next 7 days" title="Cancellations">
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl([query])}
        ListHeaderComponent={<ListStatus eventCount={eventCount} />}
        ListEmptyComponent={<EmptyList />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
