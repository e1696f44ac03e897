import {
  findAlternativeEvents,
  formatCancellationDay,
  formatDistance,
  type UpcomingCancellation,
} from '@saturday-five/shared';
import { useDeferredValue, useMemo } from 'react';

import { Banner } from '@/components';
import { useAthlete, useEvents } from '@/data';
import { openEvent } from '@/features/events/event-routes';
import { useLinkedAthleteId, useSettings } from '@/runtime';

import { describeReason } from './cancellation-text';
import { useCancellationFreshness, useUpcomingCancellations } from './use-upcoming-cancellations';

function CancelledHomeEvent({ cancellation }: { cancellation: UpcomingCancellation }) {
  const { eventId, eventShortName } = cancellation;
  const { distanceUnit } = useSettings();
  const cancellations = useUpcomingCancellations();
  const freshness = useCancellationFreshness();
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
  const cancellation = useUpcomingCancellations().find(({ eventId }) => eventId === homeEventId);
  return cancellation ? <CancelledHomeEvent cancellation={cancellation} /> : null;
}
