import { formatAthleteName } from '@saturday-five/shared';
import { useEffect } from 'react';

import { useAthlete, useProfile } from '@/data';
import { useIsForeground, useIsOnline, useLinkedAthleteId, useRuntime } from '@/runtime';

import { renewTokenIfDue } from './session-actions';

/** Renews the token, and keeps the stored number and name equal to the account's. */
export function useSessionSync(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed renewal is tried again on the next return to the foreground; the token lasts 30 days.
    if (isForeground && isOnline) renewTokenIfDue(runtime).catch(() => {});
  }, [runtime, isForeground, isOnline]);

  const storedAthleteId = useLinkedAthleteId();
  const athleteId = useProfile().data?.linkedAthleteId ?? storedAthleteId;
  const { data: athlete } = useAthlete(athleteId);
  const loadedName = athlete && formatAthleteName(athlete);

  useEffect(() => {
    void runtime.session.updateSession((session) => ({
      athleteId,
      athleteName: loadedName ?? (session.athleteId === athleteId ? session.athleteName : athleteId),
    }));
  }, [runtime, athleteId, loadedName]);
}
