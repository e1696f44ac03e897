import { formatAthleteName, formatCount, formatFollowName } from '@saturday-five/shared';
import { useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { useFollowQueue } from '@/features/friends/follow-queue';
import { useRuntime, useSession } from '@/runtime';

export interface BarcodeOwner {
  athleteId: string;
  name: string;
  /** The label in the family switcher. */
  shortName: string;
  detail?: string;
}

function describeOwner(runCount: number, homeEventName?: string) {
  return [runCount > 0 && formatCount(runCount, 'run'), homeEventName].filter(Boolean).join(' · ');
}

/** The athlete, then their family. The first entry needs no query, so it is there on the first frame. */
export function useBarcodeOwners(athleteId: string): [BarcodeOwner, ...BarcodeOwner[]] {
  const { queries } = useRuntime();
  const session = useSession();
  const isLinked = session?.athleteId === athleteId;
  const athlete = useQuery({ ...queries.athlete(athleteId), enabled: isLinked }).data;
  const results = useQuery({ ...queries.results(athleteId), enabled: isLinked }).data?.results ?? [];
  const follows = useQuery({ ...queries.follows(), enabled: isLinked }).data?.follows ?? [];
  const queue = useFollowQueue();
  if (!isLinked) return [{ athleteId, name: athleteId, shortName: 'Me' }];

  const homeEventName = results.find(({ eventId }) => eventId === athlete?.homeEventId)?.eventShortName;
  const family = follows
    .filter(({ isFamily }) => isFamily)
    .map((follow) => ({
      athleteId: follow.athleteId,
      name: follow.athlete.firstName ? formatAthleteName(follow.athlete) : formatFollowName(follow),
      shortName: follow.nickname ?? (follow.athlete.firstName || follow.athleteId),
      detail: describeOwner(follow.runCount + follow.juniorRunCount),
    }));
  // A child added at the start line, with no signal, needs a barcode at the finish, even if
  // the server then cannot check the number.
  const queuedFamily = queue
    .filter(({ request, rejectionCode }) => request.isFamily && rejectionCode !== 'athlete_not_found')
    .map(({ request }) => {
      const name = request.nickname ?? request.athleteId;
      return { athleteId: request.athleteId, name, shortName: name };
    });
  return [
    {
      athleteId,
      name: session.athleteName,
      shortName: 'Me',
      detail: describeOwner(results.length, homeEventName),
    },
    ...uniqBy([...family, ...queuedFamily], 'athleteId'),
  ];
}
