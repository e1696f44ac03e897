import { FakeProblem } from '@dev/fake-server';
import { countRequests, createFollowingPhone } from '@test/friend-fixtures';
import storedRows from '@test/fixtures/stored-rows.v1.json';
import { openQuery } from '@test/test-runtime';

import { getHistoryRowKey } from './query-rows';
import { loadRuntime } from './runtime';

const MINUTE_MS = 60_000;
const RESULTS_REQUEST = 'GET /athletes/A100/results';

/** A phone that has stored the history of A100. `openResults` opens it after a restart. */
async function createPhoneWithHistory() {
  const phone = await createFollowingPhone();
  async function openResults() {
    const runtime = await loadRuntime(phone.services);
    return openQuery(runtime, runtime.queries.results('A100'));
  }
  const { data: history } = await openResults();
  const rowKey = `account/${phone.account.profile.userId}/${getHistoryRowKey('A100')}`;
  return { ...phone, openResults, history, rowKey };
}

test.each([
  [59, 1],
  [61, 2],
])('a history opened after %i minutes has been fetched %i times', async (minuteCount, expectedCount) => {
  const { server, openResults } = await createPhoneWithHistory();
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  await openResults();

  expect(countRequests(server, RESULTS_REQUEST)).toBe(expectedCount);
});

test('a history stored a month ago opens offline', async () => {
  const { server, openResults, history } = await createPhoneWithHistory();
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * MINUTE_MS);
  server.isReachable = false;

  expect(history?.results).toHaveLength(3);
  expect((await openResults()).data).toEqual(history);
});

test('a failed refetch keeps the stored history for the next launch too', async () => {
  const { server, openResults, history } = await createPhoneWithHistory();
  jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
  server.routes['GET /athletes/:id/results'] = () => Promise.reject(new FakeProblem(500, 'internal_error'));

  expect(await openResults()).toMatchObject({ isRefetchError: true, data: history });
  expect(await openResults()).toMatchObject({ isRefetchError: true, data: history });
});

test.each<[string, (row: string) => string]>([
  ['truncated JSON', (row) => row.slice(0, 90)],
  ['null', () => 'null'],
  ['an empty object', () => '{}'],
  ['no results', (row) => row.replace('"rows"', '"other"')],
  ['a missing event', (row) => row.replace('"rows":[[0', '"rows":[[99')],
  ['a field of the wrong type', (row) => row.replace('1445', '"24:05"')],
  ['an unknown query key', (row) => row.replace('"queryKey":["results"', '"queryKey":["other"')],
])('a row with %s is replaced from the server', async (_, corruptRow) => {
  const { server, services, openResults, history, rowKey } = await createPhoneWithHistory();
  services.storage.items.set(rowKey, corruptRow(services.storage.items.get(rowKey)!));

  expect((await openResults()).data).toEqual(history);
  expect((await openResults()).data).toEqual(history);
  expect(countRequests(server, RESULTS_REQUEST)).toBe(2);
});

test('a row that is too large to read is fetched instead', async () => {
  const { server, services, openResults, history, rowKey } = await createPhoneWithHistory();
  await services.storage.setItem(rowKey, ' '.repeat(services.storage.limits.rowBytes + 1));

  expect((await openResults()).data).toEqual(history);
  expect(countRequests(server, RESULTS_REQUEST)).toBe(2);
});

test('with a full store, new data is shown and the stored data is kept', async () => {
  const { server, services, openResults, history } = await createPhoneWithHistory();
  services.storage.limits.totalBytes = 0;
  server.state.results = [];
  jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
  expect((await openResults()).data?.results).toEqual([]);

  server.isReachable = false;
  expect((await openResults()).data).toEqual(history);
});

// The fixture is what released versions have on users' phones. Add to it, but never regenerate it.
test('rows in the first stored format open offline', async () => {
  const { server, services } = await createFollowingPhone();
  server.isReachable = false;
  const runtime = await loadRuntime(services);
  const { accountStorage, queries, queryStorage } = runtime;
  for (const [key, row] of Object.entries(storedRows)) await accountStorage.setItem(key, JSON.stringify(row));

  expect((await openQuery(runtime, queries.results('A300'))).data?.results).toMatchObject([
    { id: 'A300_2027-01-09_3', eventShortName: 'Kingston', timeSeconds: 1361, isPB: true, ageGrade: 61.4 },
    { id: 'A300_2027-01-02_1', eventShortName: 'Bushy Park', timeSeconds: 1380, isPB: false, position: 30 },
  ]);
  expect((await openQuery(runtime, queries.follows())).data?.follows).toMatchObject([{ nickname: 'Dad' }]);
  expect((await openQuery(runtime, queries.athlete('A100'))).data?.firstName).toBe('Alex');
  expect((await openQuery(runtime, queries.profile())).data?.linkedAthleteId).toBe('A100');
  expect((await openQuery(runtime, queries.milestones())).data?.milestones).toHaveLength(1);
  expect((await openQuery(runtime, queries.events())).data?.events).toHaveLength(1);
  expect((await openQuery(runtime, queries.event('1'))).data?.shortName).toBe('Bushy Park');
  expect((await openQuery(runtime, queries.cancellations())).data?.cancellations).toHaveLength(1);
  expect([...(await queryStorage.readFingerprints()).keys()]).toEqual(['A300']);
});
