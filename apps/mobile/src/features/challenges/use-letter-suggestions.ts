import { findLetterEvents, isCellFilled, type AlphabetCell, type Event } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useAthlete } from '@/data';
import { useReferencePosition } from '@/features/location/use-reference-position';
import { useLinkedAthleteId } from '@/runtime';

/** The events that would fill the user's own missing letters. A friend's grid has no suggestions. */
export function useLetterSuggestions(
  athleteId: string,
  cells: readonly AlphabetCell[],
  events: readonly Event[],
) {
  const canSuggest = useLinkedAthleteId() === athleteId && events.length > 0;
  const isJuniorAthlete = useAthlete(athleteId).data?.isJunior ?? false;
  const reference = useReferencePosition();

  return useMemo(() => {
    if (!canSuggest) return undefined;
    const position = reference?.position ?? null;
    const listEvents = (letter: string, limit: number) =>
      findLetterEvents(events, letter, { position, isJuniorAthlete, limit });
    const missingLetters = position ? cells.filter((cell) => !isCellFilled(cell)) : [];
    const nearestEvents = missingLetters.flatMap(({ letter }) =>
      listEvents(letter, 1).map(({ event, distanceKm }) => ({ letter, event, distanceKm: distanceKm! })),
    );
    return { listEvents, nearestEvents, positionSource: reference?.source };
  }, [canSuggest, cells, events, isJuniorAthlete, reference]);
}
