import { computeDistanceKm, getEventStatus } from '@saturday-five/shared';

import { Banner, Button, Skeleton, StaleBanner } from '@/components';
import { describeError, useAthlete, useEvents } from '@/data';
import { LocationPrompt } from '@/features/location/LocationPrompt';
import type { DeviceLocation } from '@/features/location/use-device-location';
import { useLinkedAthleteId } from '@/runtime';

import { NearestList } from './NearestList';
import { SelectedEventCard } from './SelectedEventCard';
import type { EventMap } from './use-event-map';

/** The resting sheet is too short for a full-size empty state, so each state is a banner with its action. */
export function MapSheetContent({ map, location }: { map: EventMap; location: DeviceLocation }) {
  const query = useEvents();
  const isJuniorAthlete = useAthlete(useLinkedAthleteId()).data?.isJunior ?? false;
  const { position } = location;
  const { selectedEvent } = map;

  if (query.isPending) return <Skeleton heights={[56, 56, 56, 56]} />;
  if (!query.data?.events.length) {
    return (
      <>
        <Banner
          tone="warning"
          icon="warning"
          title={query.error ? 'Couldn’t load events' : 'No events yet'}
          message={
            query.error ? describeError(query.error) : 'Our server is still getting the list of events.'
          }
        />
        <Button label="Retry" icon="refresh" isLoading={query.isFetching} onPress={query.refetch} />
      </>
    );
  }
  if (map.events.length === 0) {
    return (
      <>
        <Banner
          tone="neutral"
          icon="filter"
          title="No events match"
          message="Nothing fits all of those filters."
        />
        <Button label="Clear filters" onPress={() => map.changeFilters([])} />
      </>
    );
  }

  function requestLocation() {
    map.releaseControl();
    return location.requestLocation();
  }

  return (
    <>
      {selectedEvent && (
        <SelectedEventCard
          event={selectedEvent}
          status={getEventStatus(selectedEvent, map.context)}
          distanceKm={position && computeDistanceKm(position, selectedEvent)}
          onClose={map.clearSelection}
        />
      )}
      <LocationPrompt location={{ ...location, requestLocation }} />
      <StaleBanner query={query} title="Events may be out of date" />
      <NearestList
        events={map.events}
        origin={position ?? map.homeEvent ?? map.camera}
        showsDistances={position !== null}
        context={map.context}
        selectedEventId={selectedEvent?.id}
        prefersJunior={map.homeEvent?.isJunior ?? isJuniorAthlete}
        onSelect={map.pressEvent}
      />
    </>
  );
}
