import type { Event } from '@saturday-five/shared';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { ListRow, SearchPicker, type Option } from '@/components';
import { describeError, useAthlete, useEvents, useProfile, useUpdateProfile } from '@/data';
import { useLinkedAthleteId, useShowToast } from '@/runtime';

interface HomeEventPickerProps {
  events: readonly Event[];
  onChange: (eventId: string | null) => void;
  onClose: () => void;
}

function HomeEventPicker({ events, onChange, onClose }: HomeEventPickerProps) {
  const chosenEventId = useProfile().data?.homeEventId ?? null;
  const options = useMemo((): Option<string | null>[] => {
    const sortedEvents = sortBy(events, [
      ({ id }) => id !== chosenEventId,
      ({ shortName }) => shortName.toLowerCase(),
    ]);
    return [
      { value: null, label: 'Automatic', detail: 'Where you run most' },
      ...sortedEvents.map(({ id, shortName, country }) => ({ value: id, label: shortName, detail: country })),
    ];
  }, [events, chosenEventId]);
  return (
    <SearchPicker
      title="Home event"
      options={options}
      value={chosenEventId}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

export function HomeEventRow() {
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  const eventsQuery = useEvents();
  const events = eventsQuery.data?.events;
  const homeEventId = useAthlete(useLinkedAthleteId()).data?.homeEventId;
  const updateProfile = useUpdateProfile();

  async function openPicker() {
    const { data, error } = events ? eventsQuery : await eventsQuery.refetch();
    if (data) setIsOpen(true);
    else showToast(`Couldn’t load the events. ${describeError(error)}`);
  }

  function saveHomeEvent(eventId: string | null) {
    updateProfile.mutate(
      { homeEventId: eventId },
      { onError: (error) => showToast(`Your home event wasn’t changed. ${describeError(error)}`) },
    );
  }

  const homeEventName = events && (events.find(({ id }) => id === homeEventId)?.shortName ?? 'Not set');
  return (
    <>
      <ListRow
        icon="home"
        title="Home event"
        value={updateProfile.isPending ? 'Saving…' : homeEventName}
        onPress={openPicker}
      />
      {isOpen && events && (
        <HomeEventPicker events={events} onChange={saveHomeEvent} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
