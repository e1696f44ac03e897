import {
  canSplitCluster,
  createClusterIndex,
  filterEvents,
  fitCluster,
  focusEvent,
  listMarkerEvents,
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

import { buildEventMarker, buildLocationMarker } from './build-markers';
import type { SheetPosition } from './MapSheet';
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
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('resting');
  // Several ids when the events share a venue.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const events = useMemo(() => filterEvents(catalogue, filters, history), [catalogue, filters, history]);
  const index = useMemo(() => createClusterIndex(events), [events]);
  const homeEvent = useMemo(() => catalogue.find(({ id }) => id === homeEventId), [catalogue, homeEventId]);
  const selectedEvents = useMemo(
    () => events.filter(({ id }) => selectedIds.includes(id)),
    [events, selectedIds],
  );
  const selectedEventId = selectedEvents.length === 1 ? selectedEvents[0]?.id : undefined;
  const mapCamera = useMapCamera({ events, position, homeEvent, visibleSize });
  const { camera, setCamera, takeControl } = mapCamera;

  const eventMarkers = useMemo(
    () =>
      listMarkerEvents(index, camera, markerArea, [homeEventId, selectedEventId]).map((cluster) =>
        buildEventMarker(cluster, context, selectedEventId),
      ),
    [camera, context, homeEventId, index, markerArea, selectedEventId],
  );

  function changeFilters(newFilters: EventFilter[]) {
    setFilters(newFilters);
    setSelectedIds([]);
    setCamera(revealNearestEvents(camera, filterEvents(catalogue, newFilters, history), visibleSize));
  }

  function showEvents(shownEvents: readonly [Event, ...Event[]]) {
    haptics.signalSelection();
    takeControl();
    setSelectedIds(shownEvents.map(({ id }) => id));
    setCamera(focusEvent(shownEvents[0], camera));
    setSheetPosition('resting');
    const names = shownEvents.map(({ shortName }) => shortName).join(' and ');
    AccessibilityInfo.announceForAccessibility(`${names} selected. Details are at the top of the list.`);
  }

  /** A second press on the selected event opens its details. */
  function pressEvent(event: Event) {
    if (event.id === selectedEventId) openEvent(event.id);
    else showEvents([event]);
  }

  function pressMarker(key: string) {
    const cluster = eventMarkers.find((marker) => marker.key === key)?.events;
    if (!cluster) return;
    if (cluster.length === 1) return pressEvent(cluster[0]);
    if (!canSplitCluster(cluster)) return showEvents(cluster);
    takeControl();
    setCamera(fitCluster(cluster, camera, visibleSize));
  }

  return {
    ...mapCamera,
    context,
    events,
    homeEvent,
    filters,
    changeFilters,
    sheetPosition,
    setSheetPosition,
    selectedEvents,
    selectedEventId,
    clearSelection: () => setSelectedIds([]),
    markers: position ? [buildLocationMarker(position), ...eventMarkers] : eventMarkers,
    pressEvent,
    pressMarker,
  };
}
