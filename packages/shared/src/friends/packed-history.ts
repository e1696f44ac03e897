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

// Indexing and an object literal: destructuring and spreading are much slower in an interpreter.
function unpackResult(row: PackedResult, events: PackedEvent[], previous: Result | undefined): Result {
  const event = events[row[0]]!;
  const result = {
    id: `${previous?.athleteId}_${row[1]}_${event[0]}`,
    athleteId: previous?.athleteId,
    eventId: event[0],
    eventShortName: event[1],
    isJunior: event[2],
    runDate: row[1],
    runNumber: row[2],
    timeSeconds: row[3],
    position: row[4],
    genderPosition: row[5],
    ageGrade: row[6],
    ageCategory: previous?.ageCategory,
    isPB: previous?.isPB,
    activityType: previous?.activityType,
  } satisfies Record<keyof Result, unknown>;
  return Object.assign(result, row[7]) as Result;
}

function findOverrides(result: Result, implied: Result): Partial<Result> | undefined {
  let overrides: Partial<Result> | undefined;
  let field: keyof Result;
  for (field in implied) {
    if (result[field] !== implied[field]) overrides = { ...overrides, [field]: result[field] };
  }
  return overrides;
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
    const overrides = findOverrides(result, unpackResult(row, events, results[index - 1]));
    return overrides ? [...row, overrides] : row;
  });

  return { ...metadata, events, rows };
}

/** Does not validate: damaged input throws, or gives a value that fails zResultHistory. */
export function unpackHistory({ events, rows, ...metadata }: PackedHistory): ResultHistory {
  const results: Result[] = [];
  for (const row of rows) results.push(unpackResult(row, events, results.at(-1)));
  return { ...metadata, results };
}
