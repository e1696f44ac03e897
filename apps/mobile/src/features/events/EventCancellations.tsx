import {
  findAlternativeEvents,
  formatDate,
  getEventStatus,
  type EventContext,
  type EventDetail,
} from '@saturday-five/shared';

import { Banner, ListGroup, SectionLabel } from '@/components';
import { useEvents } from '@/data';
import { describeReason } from '@/features/cancellations/cancellation-text';
import {
  useCancellationFreshness,
  useUpcomingCancellations,
} from '@/features/cancellations/use-upcoming-cancellations';

import { openEvent } from './event-routes';
import { EventRow } from './EventRow';

const ALTERNATIVE_COUNT = 3;

/** An event's cancellations this week and where to run instead. Renders nothing when it has none. */
export function EventCancellations({ event, context }: { event: EventDetail; context: EventContext }) {
  const cancellations = useUpcomingCancellations();
  const freshness = useCancellationFreshness();
  const events = useEvents().data?.events ?? [];
  const ownCancellations = cancellations.filter(({ eventId }) => eventId === event.id);
  if (ownCancellations.length === 0) return null;

  const { lat, lng } = event;
  const alternatives =
    lat === null || lng === null
      ? []
      : findAlternativeEvents(
          events,
          { ...event, lat, lng },
          context.cancellationsByEventId,
          ALTERNATIVE_COUNT,
        );
  return (
    <>
      {ownCancellations.map((cancellation) => (
        <Banner
          key={cancellation.id}
          tone="error"
          icon="cancelled"
          title={`Cancelled on ${formatDate(cancellation.date, 'weekdayDayMonth')}`}
          message={describeReason(cancellation) + (freshness === 'outdated' ? ' · May be out of date' : '')}
        />
      ))}
      {alternatives.length > 0 && (
        <>
          <SectionLabel>Nearby instead</SectionLabel>
          <ListGroup>
            {alternatives.map((alternative) => (
              <EventRow
                key={alternative.event.id}
                {...alternative}
                status={getEventStatus(alternative.event, context)}
                onPress={() => openEvent(alternative.event.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
