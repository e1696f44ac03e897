import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { toSearchKey } from '../format';
import type { UpcomingCancellation } from './window';

export interface CancellationGroups {
  /** The home event, then followed athletes' home events. */
  personal: UpcomingCancellation[];
  countries: { country: string; cancellations: UpcomingCancellation[] }[];
}

interface PersonalEvents {
  homeEventId: string | null;
  followedEventIds: readonly string[];
  /** Listed before the other countries. */
  homeCountry?: string;
}

/** Within a group, cancellations are ordered by date and then by name. */
export function groupCancellations(
  cancellations: readonly UpcomingCancellation[],
  { homeEventId, followedEventIds, homeCountry }: PersonalEvents,
): CancellationGroups {
  const sorted = sortBy(cancellations, [
    ({ eventId }) => eventId !== homeEventId,
    ({ date }) => date,
    ({ eventShortName }) => toSearchKey(eventShortName),
  ]);
  const isPersonal = ({ eventId }: UpcomingCancellation) =>
    eventId === homeEventId || followedEventIds.includes(eventId);
  const others = sorted.filter((cancellation) => !isPersonal(cancellation));
  const countries = Object.entries(groupBy(others, 'country')).map(([country, countryCancellations]) => ({
    country,
    cancellations: countryCancellations,
  }));
  return {
    personal: sorted.filter(isPersonal),
    countries: sortBy(countries, [({ country }) => country !== homeCountry, ({ country }) => country]),
  };
}
