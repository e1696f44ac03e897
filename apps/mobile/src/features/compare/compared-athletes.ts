import { formatFollowName, type Follow } from '@saturday-five/shared';

export interface ComparedAthlete {
  athleteId: string;
  /** "You" for the user. */
  name: string;
  isOwn: boolean;
}

export type Pair<T> = readonly [T, T];

export function mapPair<T, U>(pair: Pair<T>, transform: (item: T, index: 0 | 1) => U): Pair<U> {
  return [transform(pair[0], 0), transform(pair[1], 1)];
}

/** The user, then their follows. */
export function listCandidates(linkedAthleteId: string, follows: readonly Follow[]): ComparedAthlete[] {
  return [
    { athleteId: linkedAthleteId, name: 'You', isOwn: true },
    ...follows.map((follow) => ({
      athleteId: follow.athleteId,
      name: formatFollowName(follow),
      isOwn: false,
    })),
  ];
}

/** Two distinct candidates. An id that is missing, repeated or not a candidate gives the earliest one left. */
export function resolvePair(
  candidates: readonly ComparedAthlete[],
  firstId?: string,
  secondId?: string,
): Pair<ComparedAthlete> | null {
  const requestedFirst = candidates.find(({ athleteId }) => athleteId === firstId);
  const requestedSecond = candidates.find(({ athleteId }) => athleteId === secondId && athleteId !== firstId);
  const first = requestedFirst ?? candidates.find((candidate) => candidate !== requestedSecond);
  const second = requestedSecond ?? candidates.find((candidate) => candidate !== first);
  return first && second ? [first, second] : null;
}

/** "You have" or "Sam O has". */
export function formatSubjectHas({ name, isOwn }: ComparedAthlete): string {
  return `${name} ${isOwn ? 'have' : 'has'}`;
}
