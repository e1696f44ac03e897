import {
  createClusterIndex,
  filterEvents,
  findMarkerAt,
  fitCluster,
  focusEvent,
  placeMarkers,
  revealNearestEvents,
  type Coordinates,
  type Event,
  type EventFilter,
  type Size,
} from '@saturday-five/shared';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { openEvent } from '@/features/events/event-routes';
import { useEventContext } from '@/features/events/use-event-context';
import { useServices } from '@/runtime';

import { buildEventMarker, buildLocationMarkers, LOCATION_DOT_KEY } from './build-markers';
import { useMapCamera } from './use-map-camera';

interface EventMapOptions {
  catalogue: readonly Event[];
  position: Coordinates | null;
  visibleSize: Size;
  markerArea: Size;
}

export type EventMap = ReturnType<typeof useEventMap>;

/** The state that the map and its sheet share: filters, camera, markers and selection. */
export function useEventMap({ catalogue, position, visibleSize, markerArea }: EventMapOptions) {
  const { haptics } = useServices();
  const context = useEventContext();
  const { history, homeEventId } = context;
  const [filters, setFilters] = useState<EventFilter[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const events = useMemo(() => filterEvents(catalogue, filters, history), [catalogue, filters, history]);
  const index = useMemo(() => createClusterIndex(events), [events]);
  const homeEvent = useMemo(() => catalogue.find(({ id }) => id === homeEventId), [catalogue, homeEventId]);
  const selectedEvent = useMemo(() => events.find(({ id }) => id === selectedId), [events, selectedId]);
  const selectedEventId = selectedEvent?.id;

  const mapCamera = useMapCamera({ events, position, homeEvent, visibleSize });
  const { camera, setCamera, takeControl } = mapCamera;

  const eventMarkers = useMemo(
    () =>
      placeMarkers(index, camera, markerArea, [homeEventId, selectedEventId]).map((placement) =>
        buildEventMarker(placement, context, selectedEventId),
      ),
    [camera, context, homeEventId, index, markerArea, selectedEventId],
  );

  function changeFilters(newFilters: EventFilter[]) {
    setFilters(newFilters);
    setSelectedId(null);
    setCamera(revealNearestEvents(camera, filterEvents(catalogue, newFilters, history), visibleSize));
  }

  /** A second press on the selected event opens its details. */
  function pressEvent(event: Event) {
    if (event.id === selectedEventId) return openEvent(event.id);
    haptics.signalSelection();
    takeControl();
    setSelectedId(event.id);
    setCamera(focusEvent(event, camera));
    AccessibilityInfo.announceForAccessibility(
      `${event.shortName} selected. Details are at the top of the list.`,
    );
  }

  /** A press on the location dot goes to the pin under it. */
  function pressMarker(key: string) {
    const marker =
      key === LOCATION_DOT_KEY && position
        ? findMarkerAt(eventMarkers, position, camera.zoom)
        : eventMarkers.find((eventMarker) => eventMarker.key === key);
    if (!marker) return;
    if (marker.events.length === 1) return pressEvent(marker.events[0]);
    takeControl();
    setCamera(fitCluster(marker.events, camera, visibleSize));
  }

  return {
    ...mapCamera,
    context,
    events,
    homeEvent,
    filters,
    changeFilters,
    selectedEvent,
    clearSelection: () => setSelectedId(null),
    markers: position ? [...buildLocationMarkers(position), ...eventMarkers] : eventMarkers,
    pressEvent,
    pressMarker,
  };
}
