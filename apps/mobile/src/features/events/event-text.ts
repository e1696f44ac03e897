import {
  formatCancellationDay,
  formatCount,
  formatDuration,
  formatSpokenDuration,
  type Event,
  type EventStatus,
} from '@saturday-five/shared';

function listVisitFacts(
  { isHome, isUnvisited, visits }: EventStatus,
  formatTime: (seconds: number) => string,
) {
  return [
    isHome && 'Home event',
    isUnvisited && 'Not done yet',
    visits && formatCount(visits.runCount, 'run'),
    visits && `best ${formatTime(visits.bestSeconds)}`,
  ].filter(Boolean);
}

/** "Home event · 41 runs · best 24:51". Empty while the user's results are unknown. */
export function formatVisits(status: EventStatus): string {
  return listVisitFacts(status, formatDuration).join(' · ');
}

/** The sentence that screen readers speak for an event's row and pin. */
export function describeEvent(event: Event, status: EventStatus, distance?: string): string {
  const { cancellation, newLetter } = status;
  return [
    event.shortName,
    event.isJunior && 'junior event',
    distance && `${distance} away`,
    cancellation && `cancelled ${formatCancellationDay(cancellation)}`,
    ...listVisitFacts(status, formatSpokenDuration),
    newLetter && `new letter ${newLetter}`,
  ]
    .filter(Boolean)
    .join(', ');
}
