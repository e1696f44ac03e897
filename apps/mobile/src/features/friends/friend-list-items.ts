import {
  formatDate,
  getYear,
  groupByEventDay,
  type CalendarDate,
  type Follow,
  type FriendSection,
  type HistorySummary,
} from '@saturday-five/shared';

import { isPendingFollow, type QueuedFollow } from './follow-queue';

/** A followed athlete, or the user, whose entry has no `follow`. */
export interface FriendEntry extends HistorySummary {
  athleteId: string;
  name: string;
  follow?: Follow;
}

type Row =
  { type: 'friend'; entry: FriendEntry; showsDate: boolean } | { type: 'queued'; entry: QueuedFollow };

export type FriendListItem = { key: string } & (
  { type: 'heading'; title: string } | (Row & { isFirst: boolean; isLast: boolean })
);

function buildSection(title: string, rows: Row[]): FriendListItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: title, title },
    ...rows.map((row, index) => ({
      ...row,
      key: row.type === 'friend' ? row.entry.athleteId : `queued/${row.entry.request.athleteId}`,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function getSectionTitle(section: FriendSection<FriendEntry>, today: CalendarDate): string {
  if (section.type !== 'day') return section.type === 'earlier' ? 'Earlier' : 'No results yet';
  return formatDate(section.date, getYear(section.date) === getYear(today) ? 'weekdayDayMonth' : 'long');
}

/** Queued follows come first, so that they are in view in a long list too. */
export function buildFriendListItems(
  entries: readonly FriendEntry[],
  queue: readonly QueuedFollow[],
  today: CalendarDate,
): FriendListItem[] {
  const queuedRows = queue
    .filter(({ request }) => !entries.some(({ follow }) => follow?.athleteId === request.athleteId))
    .map((entry) => ({ type: 'queued' as const, entry }));
  return [
    ...buildSection(
      'Couldn’t add',
      queuedRows.filter(({ entry }) => !isPendingFollow(entry)),
    ),
    ...buildSection(
      'Waiting to add',
      queuedRows.filter(({ entry }) => isPendingFollow(entry)),
    ),
    ...groupByEventDay(entries).flatMap((section) =>
      buildSection(
        getSectionTitle(section, today),
        section.entries.map((entry) => ({ type: 'friend', entry, showsDate: section.type === 'earlier' })),
      ),
    ),
  ];
}
