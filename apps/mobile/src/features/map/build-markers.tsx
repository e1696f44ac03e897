import {
  formatCount,
  getEventStatus,
  getPinKind,
  type Cluster,
  type Coordinates,
  type Event,
  type EventContext,
  type MarkerPlacement,
} from '@saturday-five/shared';

import { describeEvent } from '@/features/events/event-text';
import type { MapMarker } from '@/services';

import { ClusterPin, EventPin, LocationDot, LocationHalo } from './Pins';

const Z_INDEXES = { locationHalo: 1, event: 2, prominent: 3, selected: 4, locationDot: 5 };

export const LOCATION_DOT_KEY = 'location-dot';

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
  placement: MarkerPlacement,
  context: EventContext,
  selectedEventId: string | undefined,
): MapMarker & MarkerPlacement {
  const { events } = placement;
  const [event] = events;
  const marker =
    events.length === 1
      ? buildPinMarker(event, context, event.id === selectedEventId)
      : buildClusterMarker(events, context);
  return { ...marker, ...placement };
}

/** Only the small dot lies above the pins: it is never hidden, and it takes few of their taps. */
export function buildLocationMarkers(position: Coordinates): MapMarker[] {
  return [
    {
      ...position,
      key: 'location-halo',
      label: 'Your location',
      zIndex: Z_INDEXES.locationHalo,
      content: <LocationHalo />,
    },
    { ...position, key: LOCATION_DOT_KEY, zIndex: Z_INDEXES.locationDot, content: <LocationDot /> },
  ];
}
