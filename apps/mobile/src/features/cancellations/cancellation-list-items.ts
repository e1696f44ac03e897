import {
  formatFollowName,
  groupCancellations,
  type Follow,
  type UpcomingCancellation,
} from '@saturday-five/shared';

export type CancellationListItem =
  | { type: 'heading'; key: string; title: string }
  | {
      type: 'row';
      key: string;
      cancellation: UpcomingCancellation;
      owners: string | undefined;
      isFirst: boolean;
      isLast: boolean;
    };

const MAX_NAME_COUNT = 2;

function describeOwners(eventId: string, homeEventId: string | null, follows: readonly Follow[]) {
  if (eventId === homeEventId) return 'Your home event';
  const names = follows.filter(({ athlete }) => athlete.homeEventId === eventId).map(formatFollowName);
  if (names.length === 0) return undefined;
  return names.length > MAX_NAME_COUNT
    ? `Home of ${names[0]} and ${names.length - 1} others`
    : `Home of ${names.join(' and ')}`;
}

export function buildCancellationListItems(
  cancellations: readonly UpcomingCancellation[],
  homeEventId: string | null,
  homeCountry: string | undefined,
  follows: readonly Follow[],
): CancellationListItem[] {
  const followedEventIds = follows.flatMap(({ athlete }) => athlete.homeEventId ?? []);
  const { personal, countries } = groupCancellations(cancellations, {
    homeEventId,
    followedEventIds,
    homeCountry,
  });

  function buildSection(title: string, rows: readonly UpcomingCancellation[]): CancellationListItem[] {
    if (rows.length === 0) return [];
    return [
      { type: 'heading', key: title, title },
      ...rows.map((cancellation, index) => ({
        type: 'row' as const,
        key: cancellation.id,
        cancellation,
        owners: describeOwners(cancellation.eventId, homeEventId, follows),
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  }

  return [
    ...buildSection('You and your friends', personal),
    ...countries.flatMap((group) =>
      buildSection(`${group.country || 'Elsewhere'} · ${group.cancellations.length}`, group.cancellations),
    ),
  ];
}
