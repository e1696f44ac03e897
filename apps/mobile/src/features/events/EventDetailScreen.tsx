import { getEventStatus, type EventContext, type EventDetail } from '@saturday-five/shared';

import {
  Banner,
  Button,
  EmptyState,
  navigateBack,
  PagedList,
  QueryFallback,
  ScrollScreen,
  StaleBanner,
} from '@/components';
import { useCancellations, useResults } from '@/data';
import { ResultRow } from '@/features/results/ResultRow';
import { useLinkedAthleteId } from '@/runtime';

import { EventCancellations } from './EventCancellations';
import { EventFacts } from './EventFacts';
import { EventSummaryCard } from './EventSummaryCard';
import { SetHomeEventButton } from './SetHomeEventButton';
import { useEventContext } from './use-event-context';
import { useEventDetail } from './use-event-detail';

function EventContent({ event, context }: { event: EventDetail; context: EventContext }) {
  const status = getEventStatus(event, context);
  const allResults = useResults(useLinkedAthleteId()).data?.results ?? [];
  const results = allResults.filter(({ eventId }) => eventId === event.id);

  return (
    <>
      {!event.isActive && (
        <Banner
          tone="neutral"
          icon="info"
          title="This event has closed"
          message="Runs here still count towards milestones and challenges."
        />
      )}
      <EventCancellations event={event} context={context} />
      <EventSummaryCard event={event} status={status} results={results} />
      <EventFacts event={event} />
      <SetHomeEventButton event={event} isHome={status.isHome} />
      <PagedList
        title="Your runs here"
        items={results}
        renderRow={(result) => <ResultRow key={result.id} result={result} showsYear />}
      />
    </>
  );
}

export function EventDetailScreen({ eventId }: { eventId: string }) {
  const { query, event, isMissing } = useEventDetail(eventId);
  const context = useEventContext();
  const isHome = context.homeEventId === eventId;

  function renderContent() {
    if (event) return <EventContent event={event} context={context} />;
    if (isMissing) {
      return (
        <EmptyState
          icon="search"
          title="Event not found"
          message="It may have been merged with another event."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      );
    }
    return (
      <QueryFallback
        queries={[query]}
        errorTitle="Couldn’t load this event"
        skeletonHeights={[190, 110, 240]}
      />
    );
  }

  return (
    <ScrollScreen
      hasBackButton
      overline={isHome ? 'Your home event' : event && (event.isJunior ? 'Junior 2k event' : '5k event')}
      title={event?.shortName ?? 'Event'}
      refreshedQueries={[query, useCancellations()]}
    >
      <StaleBanner query={query} title="These details may be out of date" />
      {renderContent()}
    </ScrollScreen>
  );
}
