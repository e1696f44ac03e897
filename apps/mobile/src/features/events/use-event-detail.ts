import { hasErrorCode, type EventDetail } from '@saturday-five/shared';

import { useEvent, useEvents, useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';

/** The server's detail, or until it arrives (and offline) what the cached catalogue and results know. */
export function useEventDetail(eventId: string) {
  const query = useEvent(eventId);
  const events = useEvents().data?.events;
  const results = useResults(useLinkedAthleteId()).data?.results;

  function buildCachedDetail(): EventDetail | undefined {
    const listedEvent = events?.find(({ id }) => id === eventId);
    if (listedEvent) return { ...listedEvent, isActive: true, courseNote: null, pageUrl: null };

    // An event that is in the history but not in the catalogue is closed.
    const result = results?.find((candidate) => candidate.eventId === eventId);
    if (!result || !events?.length) return undefined;
    return {
      id: eventId,
      name: result.eventShortName,
      shortName: result.eventShortName,
      isJunior: result.isJunior,
      isActive: false,
      country: '',
      location: '',
      lat: null,
      lng: null,
      startTime: null,
      timeZone: null,
      courseNote: null,
      pageUrl: null,
    };
  }

  return {
    query,
    event: query.data ?? buildCachedDetail(),
    isMissing: hasErrorCode(query.error, 'not_found'),
  };
}
