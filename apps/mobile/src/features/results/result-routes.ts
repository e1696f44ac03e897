import type { Result } from '@saturday-five/shared';
import { router } from 'expo-router';

export function openResult({ athleteId, id }: Pick<Result, 'athleteId' | 'id'>): void {
  router.push({ pathname: '/athletes/[id]/results/[resultId]', params: { id: athleteId, resultId: id } });
}

export function openProgress(athleteId: string): void {
  router.push({ pathname: '/athletes/[id]/progress', params: { id: athleteId } });
}
