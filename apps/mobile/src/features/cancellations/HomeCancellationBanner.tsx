import {
  findAlternativeEvents,
  formatCancellationDay,
  formatDistance,
  listUpcomingCancellations,
  type UpcomingCancellation,
} from '@saturday-five/shared';
import { useDeferredValue, useMemo } from 'react';

import { Banner } from '@/components';
import { useAthlete, useCancellations, useEvents } from '@/data';
import { openEvent } from '@/features/events/event-routes';
import { useLinkedAthleteId, useNow, useSettings } from '@/runtime';

import { describeReason } from './cancellation-text';
import { useUpcomingCancellations } from './use-upcoming-cancellations';

function CancelledHomeEvent({ cancellation }: { cancellation: UpcomingCancellation }) {
  const { eventId, eventShortName } = cancellation;
  const { distanceUnit } = useSettings();
  const { cancellations, freshness } = useUpcomingCancellations();
  // The banner is drawn first; the suggestion follows once the catalogue is read.
  const events = useEvents({ isEnabled: useDeferredValue(true, false) }).data?.events;

  const alternative = useMemo(() => {
    const homeEvent = events?.find(({ id }) => id === eventId);
    const cancelledIds = new Set(cancellations.map((other) => other.eventId));
    return events && homeEvent && findAlternativeEvents(events, homeEvent, cancelledIds, 1)[0];
  }, [cancellations, eventId, events]);

  const details = [
    describeReason(cancellation),
    alternative &&
      `Try ${alternative.event.shortName}, ${formatDistance(alternative.distanceKm, distanceUnit)} away`,
    freshness === 'outdated' && 'May be out of date',
  ];
  return (
    <Banner
      tone="error"
      icon="cancelled"
      title={`${eventShortName} is cancelled ${formatCancellationDay(cancellation)}`}
      message={details.filter(Boolean).join(' · ')}
      onPress={() => openEvent(eventId)}
    />
  );
}

/** Renders nothing, and leaves the catalogue unread, unless the home event is cancelled this week. */
export function HomeCancellationBanner() {
  const homeEventId = useAthlete(useLinkedAthleteId()).data?.homeEventId;
  const cancellations = useCancellations().data?.cancellations ?? [];
  const [cancellation] = listUpcomingCancellations(
    cancellations.filter(({ eventId }) => eventId === homeEventId),
    useNow(),
  );
  return cancellation ? <CancelledHomeEvent cancellation={cancellation} /> : null;
}
