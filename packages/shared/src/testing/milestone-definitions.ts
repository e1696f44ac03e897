import type { MilestoneDef } from '../api';

/** The rows that the server's migrations seed. */
export const MILESTONE_DEFINITIONS: MilestoneDef[] = [
  ...(['run', 'walk', 'jog', 'volunteer'] as const).flatMap((category) =>
    [25, 50, 100, 250, 500, 1000].map((threshold) => ({ category, threshold })),
  ),
  ...[11, 21, 50, 100, 250].map((threshold) => ({ category: 'junior' as const, threshold })),
];
