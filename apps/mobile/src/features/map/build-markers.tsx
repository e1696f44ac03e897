import {
  formatCount,
  getEventStatus,
  getPinKind,
  type Cluster,
  type Coordinates,
  type Event,
  type EventContext,
} from '@saturday-five/shared';

import { describeEvent } from '@/features/events/event-text';
import type { MapMarker } from '@/services';

import { ClusterPin, EventPin, LocationDot } from './Pins';

const Z_INDEXES = { location: 1, event: 2, prominent: 3, selected: 4 };

export interface EventMarker extends MapMarker {
  events: Cluster<Event>;
}

function buildPinMarker(event: Event, context: EventContext, isSelected: boolean) {
  const status = getEventStatus(event, context);
  const pin = { kind: getPinKind(status), isJunior: event.isJunior, isSelected, newLetter: status.newLetter };
  const restingZIndex = status.isHome ? Z_INDEXES.prominent : Z_INDEXES.event;
  const zIndex = isSelected ? Z_INDEXES.selected : restingZIndex;
  return {
    key: ['pin', event.id, zIndex, ...Object.values(pin)].join('/'),
    label: `Pin: ${describeEvent(event, status)}`,
    zIndex,
    content: <EventPin {...pin} />,
  };
}

function buildClusterMarker(events: Cluster<Event>, { cancellationsByEventId }: EventContext) {
  const cancelledCount = events.filter(({ id }) => cancellationsByEventId.has(id)).length;
  const area = `${formatCount(events.length, 'event')} around ${events[0].shortName}`;
  return {
    key: ['cluster', events[0].id, events.length, cancelledCount > 0].join('/'),
    label: cancelledCount > 0 ? `${area}, ${cancelledCount} cancelled` : area,
    zIndex: Z_INDEXES.event,
    content: <ClusterPin eventCount={events.length} hasCancellation={cancelledCount > 0} />,
  };
}

export function buildEventMarker(
  events: Cluster<Event>,
  context: EventContext,
  selectedEventId: string | undefined,
): EventMarker {
  const [event] = events;
  const marker =
    events.length === 1
      ? buildPinMarker(event, context, event.id === selectedEventId)
      : buildClusterMarker(events, context);
  return { ...marker, lat: event.lat, lng: event.lng, events };
}

/** It lies below the pins, so that it never takes a tap meant for the event where the user stands. */
export function buildLocationMarker(position: Coordinates): MapMarker {
  return {
    ...position,
    key: 'location',
    label: 'Your location',
    zIndex: Z_INDEXES.location,
    content: <LocationDot />,
  };
}
