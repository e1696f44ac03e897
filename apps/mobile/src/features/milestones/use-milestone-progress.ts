import { computeMilestoneProgress } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useToday } from '@/runtime';

import { useMilestoneInput } from './use-milestone-input';

export function useMilestoneProgress(athleteId: string) {
  const { input, ...queries } = useMilestoneInput(athleteId);
  const today = useToday();
  const progress = useMemo(() => input && computeMilestoneProgress(input, today), [input, today]);
  return { progress, ...queries };
}
