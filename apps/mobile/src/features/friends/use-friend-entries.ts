import { formatFollowName, summariseHistory } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useFollows, useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';

import type { FriendEntry } from './friend-list-items';
import { useAthleteName } from './use-athlete-name';
import { useRemovingAthleteIds } from './use-remove-follow';

/** The user and the followed athletes. Empty without a follow. */
export function useFriendEntries(): FriendEntry[] {
  const athleteId = useLinkedAthleteId();
  const name = useAthleteName(athleteId);
  const ownResults = useResults(athleteId).data?.results;
  const follows = useFollows().data?.follows;
  const removingIds = useRemovingAthleteIds();

  return useMemo(() => {
    const friends = (follows ?? [])
      .filter((follow) => !removingIds.includes(follow.athleteId))
      .map((follow) => ({ ...follow, name: formatFollowName(follow), follow }));
    if (friends.length === 0 || !ownResults) return friends;
    return [{ athleteId, name, ...summariseHistory(ownResults) }, ...friends];
  }, [athleteId, name, ownResults, follows, removingIds]);
}
