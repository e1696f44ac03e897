import { suggestComparison } from '@saturday-five/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  ListGroupItem,
  QueryFallback,
  Screen,
  SectionLabel,
  StaleBanner,
  Text,
  useContentPadding,
  useRefreshControl,
} from '@/components';
import { useAthlete, useFollows, useMilestones, useResults } from '@/data';
import { useLinkedAthleteId, useToday } from '@/runtime';
import { spacing } from '@/theme';

import { CompareCard } from './CompareCard';
import { useFollowQueue } from './follow-queue';
import { buildFriendListItems, type FriendListItem } from './friend-list-items';
import { openAddFriend } from './friend-routes';
import { FriendRow } from './FriendRow';
import { QueuedFollowRow } from './QueuedFollowRow';
import { useFriendEntries } from './use-friend-entries';
import { useRemoveFollow } from './use-remove-follow';

/** What follows the rows. Without a follow, it is the loading, error or empty state. */
function ListFooter({ hasRows }: { hasRows: boolean }) {
  const athleteId = useLinkedAthleteId();
  const homeEventId = useAthlete(athleteId).data?.homeEventId ?? null;
  const ownLatestResult = useResults(athleteId).data?.results[0];
  const query = useFollows();
  const follows = query.data?.follows;

  if (!follows) {
    return (
      <QueryFallback queries={[query]} errorTitle="Couldn’t load friends" skeletonHeights={[208, 140, 88]} />
    );
  }
  if (follows.length === 0) {
    return hasRows ? null : (
      <EmptyState
        icon="friends"
        title="Saturdays are better together"
        message="Follow friends and family to see their results next to yours."
      >
        <Button icon="addFriend" label="Add your first friend" onPress={openAddFriend} />
      </EmptyState>
    );
  }

  const suggestion =
    ownLatestResult && suggestComparison(follows, { isJunior: ownLatestResult.isJunior, homeEventId });
  return (
    <>
      {suggestion && <CompareCard athleteId={suggestion.athleteId} />}
      <Text variant="secondary" isCentered aria-hidden>
        Swipe left on a friend to remove them.
      </Text>
    </>
  );
}

export function FriendsScreen() {
  const followsQuery = useFollows();
  const ownResultsQuery = useResults(useLinkedAthleteId());
  const milestones = useMilestones().data?.milestones;
  const { mutate: removeFollow } = useRemoveFollow();
  const entries = useFriendEntries();
  const queue = useFollowQueue();
  const today = useToday();
  const items = useMemo(() => buildFriendListItems(entries, queue, today), [entries, queue, today]);
  const followCount = entries.filter(({ follow }) => follow).length;

  function renderItem({ item }: { item: FriendListItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{item.title}</SectionLabel>
        </View>
      );
    }
    return (
      <View style={item.isLast && styles.lastRow}>
        <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === 'queued' ? (
            <QueuedFollowRow entry={item.entry} />
          ) : (
            <FriendRow
              entry={item.entry}
              showsDate={item.showsDate}
              today={today}
              milestones={milestones}
              onRemove={removeFollow}
            />
          )}
        </ListGroupItem>
      </View>
    );
  }

  return (
    <Screen
      title="Friends"
      overline={followCount > 0 ? `Following ${followCount}` : 'Friends and family'}
      action={<IconButton icon="addFriend" label="Add friend" onPress={openAddFriend} />}
    >
      <FlashList
        testID="friend-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl([followsQuery, ownResultsQuery])}
        ListHeaderComponent={
          <StaleBanner
            query={followsQuery}
            providerStatus={followCount > 0 ? ownResultsQuery.data?.providerStatus : undefined}
            title="Results may be out of date"
          />
        }
        ListFooterComponent={<ListFooter hasRows={items.length > 0} />}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  footer: { gap: spacing.lg },
});
