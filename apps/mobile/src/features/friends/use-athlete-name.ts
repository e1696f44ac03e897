import { formatAthleteName, formatFollowName } from '@saturday-five/shared';

import { useAthlete } from '@/data';

import { useFollow } from './use-follow';

/** The nickname, else the athlete's name, else the number. */
export function useAthleteName(athleteId: string): string {
  const follow = useFollow(athleteId);
  const { data: athlete } = useAthlete(athleteId);
  if (follow) return formatFollowName(follow);
  return athlete ? formatAthleteName(athlete) : athleteId;
}
