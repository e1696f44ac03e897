import type { Event, Result } from '../api';
import { sortOldestFirst } from '../results/chronology';
import { isCellFilled, type ChallengeCell } from './cells';
import { getEventLetter } from './event-letter';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export interface AlphabetCell extends ChallengeCell {
  letter: string;
  /** False when the cell is empty and no event of the catalogue can fill it. */
  isAvailable: boolean;
}

export interface AlphabetProgress {
  /** A to Z. */
  cells: AlphabetCell[];
  filledCount: number;
  availableCount: number;
}

type ItemsByLetter<Item> = Partial<Record<string, Item[]>>;

function groupByLetter<Key extends string, Item extends Record<Key, string>>(
  items: readonly Item[],
  nameKey: Key,
): ItemsByLetter<Item> {
  const itemsByLetter: ItemsByLetter<Item> = {};
  // An indexed loop without a callback, because an interpreter pays for each iterator step and call.
  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    const letter = getEventLetter(item[nameKey]);
    if (letter) (itemsByLetter[letter] ??= []).push(item);
  }
  return itemsByLetter;
}

const catalogueIndexes = new WeakMap<readonly Event[], ItemsByLetter<Event>>();

/** Cached per catalogue array, which the query cache keeps stable and nothing mutates. */
export function groupEventsByLetter(events: readonly Event[]): ItemsByLetter<Event> {
  const eventsByLetter = catalogueIndexes.get(events) ?? groupByLetter(events, 'shortName');
  catalogueIndexes.set(events, eventsByLetter);
  return eventsByLetter;
}

/** An empty `events` means that the catalogue is not known, so no letter is unavailable. */
export function computeAlphabetProgress(
  results: readonly Result[],
  events: readonly Event[],
): AlphabetProgress {
  const resultsByLetter = groupByLetter(sortOldestFirst(results), 'eventShortName');
  const eventsByLetter = groupEventsByLetter(events);
  const cells = LETTERS.map((letter) => ({
    letter,
    results: resultsByLetter[letter] ?? [],
    isAvailable: events.length === 0 || letter in resultsByLetter || letter in eventsByLetter,
  }));
  return {
    cells,
    filledCount: cells.filter(isCellFilled).length,
    availableCount: cells.filter((cell) => cell.isAvailable).length,
  };
}
