import {
  packHistory,
  PERSISTED_QUERY_SCHEMAS,
  unpackHistory,
  type ResultHistory,
} from '@saturday-five/shared';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedQuery } from '@tanstack/react-query-persist-client';

/** Part of each row's key. A change of format takes a new prefix, and a migration from the old one. */
export const QUERY_ROW_PREFIX = 'query.v1';

const ATHLETE_ROW_KEY = /^query\.v1-\["(?:results|athlete)","(A\d+)"\]$/;

export function getQuerySchema(queryKey: QueryKey) {
  return PERSISTED_QUERY_SCHEMAS[String(queryKey[0])];
}

export function isHistoryQuery(queryKey: QueryKey): queryKey is ['results', string] {
  return queryKey[0] === 'results';
}

export function getHistoryRowKey(athleteId: string): string {
  return `${QUERY_ROW_PREFIX}-${hashKey(['results', athleteId])}`;
}

/** The athlete whose history or details the row holds; undefined for any other row. */
export function getRowAthleteId(rowKey: string): string | undefined {
  return ATHLETE_ROW_KEY.exec(rowKey)?.[1];
}

export function serializeQuery(query: PersistedQuery): string {
  const { queryKey, state } = query;
  const data = isHistoryQuery(queryKey) ? packHistory(state.data as ResultHistory) : state.data;
  return JSON.stringify({ ...query, state: { ...state, data } });
}

/** Throws on a damaged row, which makes the persister discard it and fetch instead. */
export function deserializeQuery(json: string): PersistedQuery {
  const query = JSON.parse(json);
  const { queryKey, state } = query;
  const data = isHistoryQuery(queryKey) ? unpackHistory(state.data) : state.data;
  return { ...query, state: { ...state, data: getQuerySchema(queryKey)?.parse(data) } };
}
