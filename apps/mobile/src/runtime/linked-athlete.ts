import { createContext, use } from 'react';

export const LinkedAthleteIdContext = createContext<string | null>(null);

/** The signed-in user's athlete number. Available to every route in the (account) group. */
export function useLinkedAthleteId(): string {
  const athleteId = use(LinkedAthleteIdContext);
  if (!athleteId) throw new Error('useLinkedAthleteId requires a route in the (account) group');
  return athleteId;
}
