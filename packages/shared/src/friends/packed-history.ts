import pickBy from 'lodash/pickBy';

import type { Result, ResultHistory } from '../api';

type PackedEvent = [eventId: string, eventShortName: string, isJunior: boolean];

type PackedColumns = [
  eventIndex: number,
  runDate: string,
  runNumber: number,
  timeSeconds: number,
  position: number,
  genderPosition: number | null,
  ageGrade: number | null,
];

/** `overrides` holds each field that differs from what the columns and the previous result imply. */
type PackedResult = [...PackedColumns, overrides?: Partial<Result>];

/** The stored form of a history, about a sixth of the size of its API form. */
export interface PackedHistory extends Omit<ResultHistory, 'results'> {
  events: PackedEvent[];
  rows: PackedResult[];
}

function unpackResult(row: PackedResult, events: PackedEvent[], previous: Result | undefined): Result {
  const [eventIndex, runDate, runNumber, timeSeconds, position, genderPosition, ageGrade, overrides] = row;
  const [eventId, eventShortName, isJunior] = events[eventIndex]!;
  return {
    ...previous!,
    id: `${previous?.athleteId}_${runDate}_${eventId}`,
    eventId,
    eventShortName,
    isJunior,
    runDate,
    runNumber,
    timeSeconds,
    position,
    genderPosition,
    ageGrade,
    ...overrides,
  };
}

export function packHistory({ results, ...metadata }: ResultHistory): PackedHistory {
  const events: PackedEvent[] = [];
  const eventIndexById = new Map<string, number>();

  const rows = results.map((result, index): PackedResult => {
    const { eventId, runDate, runNumber, timeSeconds, position, genderPosition, ageGrade } = result;
    if (!eventIndexById.has(eventId)) {
      eventIndexById.set(eventId, events.length);
      events.push([eventId, result.eventShortName, result.isJunior]);
    }
    const eventIndex = eventIndexById.get(eventId)!;
    const row: PackedColumns = [
      eventIndex,
      runDate,
      runNumber,
      timeSeconds,
      position,
      genderPosition,
      ageGrade,
    ];
    const implied = unpackResult(row, events, results[index - 1]);
    const overrides = pickBy(result, (value, field) => value !== implied[field as keyof Result]);
    return Object.keys(overrides).length > 0 ? [...row, overrides] : row;
  });

  return { ...metadata, events, rows };
}

/** Does not validate: damaged input throws, or gives a value that fails zResultHistory. */
export function unpackHistory({ events, rows, ...metadata }: PackedHistory): ResultHistory {
  const results: Result[] = [];
  for (const row of rows) results.push(unpackResult(row, events, results.at(-1)));
  return { ...metadata, results };
}
