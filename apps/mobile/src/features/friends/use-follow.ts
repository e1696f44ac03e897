import type { Follow } from '@saturday-five/shared';

import { useFollows } from '@/data';

export function useFollow(athleteId: string): Follow | undefined {
  return useFollows().data?.follows.find((follow) => follow.athleteId === athleteId);
}
