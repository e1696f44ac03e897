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
  ScrollScreen,
  SectionLabel,
  StaleBanner,
  useContentPadding,
  useRefreshControl,
} from '@/components';
import { useFollows, useMilestones, useResults } from '@/data';
import { useLinkedAthleteId, useToday } from '@/runtime';
import { radius, spacing } from '@/theme';

import { useFollowQueue } from './follow-queue';
import { buildFriendListItems, type FriendListItem } from './friend-list-items';
import { openAddFriend } from './friend-routes';
import { FriendListFooter } from './FriendListFooter';
import { FriendRow } from './FriendRow';
import { QueuedFollowRow } from './QueuedFollowRow';
import { useFriendEntries } from './use-friend-entries';
import { useRemoveFollow } from './use-remove-follow';

function NoFriends() {
  return (
    <EmptyState
      icon="friends"
      title="Saturdays are better together"
      message="Follow friends and family to see their results next to yours."
    >
      <Button icon="addFriend" label="Add your first friend" onPress={openAddFriend} />
    </EmptyState>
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
  const follows = entries.flatMap(({ follow }) => follow ?? []);
  const refreshedQueries = [followsQuery, ownResultsQuery];
  const refreshControl = useRefreshControl(refreshedQueries);
  const contentPadding = useContentPadding();

  function renderItem({ item }: { item: FriendListItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{item.title}</SectionLabel>
        </View>
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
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

  const header = {
    title: 'Friends',
    overline: follows.length > 0 ? `Following ${follows.length}` : 'Friends and family',
    action: <IconButton icon="addFriend" label="Add friend" onPress={openAddFriend} />,
  };
  const staleBanner = (
    <StaleBanner
      query={followsQuery}
      providerStatus={follows.length > 0 ? ownResultsQuery.data?.providerStatus : undefined}
      title="Results may be out of date"
    />
  );
  const fallback = !followsQuery.data && (
    <QueryFallback
      queries={[followsQuery]}
      errorTitle="Couldn’t load friends"
      skeletonHeights={[208, 140, 88]}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollScreen {...header} refreshedQueries={refreshedQueries}>
        {staleBanner}
        {fallback || <NoFriends />}
      </ScrollScreen>
    );
  }
  return (
    <Screen {...header}>
      <FlashList
        testID="friend-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
        ListHeaderComponent={staleBanner}
        ListFooterComponent={fallback || <FriendListFooter follows={follows} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  // Clips a swiped row to the card's corners.
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
