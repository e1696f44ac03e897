import { FakeProblem } from '@dev/fake-server';
import { buildEvent, buildResult } from '@saturday-five/shared/testing';
import { addAthlete, addFollow, buildServerResults, createFollowingPhone } from '@test/friend-fixtures';
import { advanceTime } from '@test/test-phone';
import { openQuery } from '@test/test-runtime';
import range from 'lodash/range';

import type { Runtime } from '@/runtime';
import { getHistoryRowKey } from '@/runtime/query-rows';
import { loadRuntime } from '@/runtime/runtime';

import { PREFETCH_INTERVAL_MS, prefetchHistories } from './prefetch-histories';

type Phone = Awaited<ReturnType<typeof createFollowingPhone>>;

/** Restarts, prefetches, and returns the athletes whose history was requested. */
async function runPrefetch({ server, services }: Phone, signal = new AbortController().signal) {
  const runtime = await loadRuntime(services);
  const { follows } = await runtime.api.listFollows();
  server.requests.length = 0;
  await Promise.all([
    prefetchHistories(runtime, follows, signal),
    jest.advanceTimersByTimeAsync((follows.length + 1) * PREFETCH_INTERVAL_MS),
  ]);
  return server.requests.map((request) => request.split('/')[2]);
}

async function restartOffline({ server, services }: Phone) {
  server.isReachable = false;
  return loadRuntime(services);
}

async function countResults(runtime: Runtime, athleteId: string) {
  return (await openQuery(runtime, runtime.queries.results(athleteId))).data?.results.length;
}

/** A phone that has stored a full catalogue, 1,000 own results and a list of 100 follows. */
async function createLargeAccount(resultCount: number, eventCount: number) {
  const phone = await createFollowingPhone();
  const { server, account } = phone;
  server.state.results = buildServerResults('A100', 1000, 1000);
  server.state.events = range(3045).map((id) =>
    buildEvent({ id: String(id), shortName: `Country Park ${id}` }),
  );
  const friendIds = range(100).map((index) => `A${1_000_000 + index}`);
  for (const id of friendIds) {
    const results = buildServerResults(id, resultCount, eventCount);
    addAthlete(server, { id, volunteerDates: results.slice(0, 100).map(({ runDate }) => runDate) }, results);
    addFollow(account, id);
  }
  const runtime = await loadRuntime(phone.services);
  await openQuery(runtime, runtime.queries.results('A100'));
  await openQuery(runtime, runtime.queries.events());
  await openQuery(runtime, runtime.queries.follows());
  return { ...phone, friendIds };
}

async function expectEssentialRows(runtime: Runtime) {
  expect(await countResults(runtime, 'A100')).toBe(1000);
  expect((await openQuery(runtime, runtime.queries.events())).data?.events).toHaveLength(3045);
  expect((await openQuery(runtime, runtime.queries.follows())).data?.follows).toHaveLength(100);
}

test('100 follows of 500 results, each at 500 events, all open offline', async () => {
  const phone = await createLargeAccount(500, 500);
  await runPrefetch(phone);
  const runtime = await restartOffline(phone);

  await expectEssentialRows(runtime);
  for (const athleteId of phone.friendIds) expect(await countResults(runtime, athleteId)).toBe(500);
});

test('past the budget, only the oldest friends’ histories are evicted, and are not fetched again', async () => {
  const phone = await createLargeAccount(1000, 500);
  await runPrefetch(phone);
  expect(await runPrefetch(phone)).toEqual([]);
  const runtime = await restartOffline(phone);

  await expectEssentialRows(runtime);
  expect(await countResults(runtime, phone.friendIds[0]!)).toBeUndefined();
  expect(await countResults(runtime, phone.friendIds[99]!)).toBe(1000);
  await expect(runtime.accountStorage.setItem('other', ' '.repeat(400_000))).resolves.toBeUndefined();
});

test('in a full store, a friend’s history is evicted for the user’s own', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  const { storage } = phone.services;
  await runPrefetch(phone);
  storage.limits.totalBytes = storage.getUsedBytes();
  await countResults(await loadRuntime(phone.services), 'A100');
  const runtime = await restartOffline(phone);

  expect(await countResults(runtime, 'A100')).toBe(3);
  expect(await countResults(runtime, 'A300')).toBeUndefined();
  expect(await countResults(runtime, 'A400')).toBe(0);
});

test('a friend who becomes the linked athlete is no longer evicted', async () => {
  const phone = await createFollowingPhone(['A300']);
  await runPrefetch(phone);
  const runtime = await loadRuntime(phone.services);
  await runtime.session.saveSession({ ...runtime.session.getSession()!, athleteId: 'A300' });
  phone.services.storage.limits.totalBytes = phone.services.storage.getUsedBytes();
  await openQuery(runtime, runtime.queries.events());

  expect(await countResults(await restartOffline(phone), 'A300')).toBe(2);
});

test('only changed histories are fetched again', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  expect(await runPrefetch(phone)).toEqual(['A300', 'A400']);

  for (const athlete of phone.server.state.athletes) athlete.lastSyncedAt = new Date().toISOString();
  phone.server.state.results.push(buildResult({ athleteId: 'A400' }));
  expect(await runPrefetch(phone)).toEqual(['A400']);
});

test('startup reads no friend’s history', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  await runPrefetch(phone);
  phone.server.state.results.push(buildResult({ athleteId: 'A400' }));
  const getItem = jest.spyOn(phone.services.storage, 'getItem');
  await phone.launch('/');
  await advanceTime(3 * PREFETCH_INTERVAL_MS);

  const historyKeys = getItem.mock.calls.map(([key]) => key).filter((key) => key.includes('"results"'));
  expect(historyKeys).toEqual([expect.stringContaining('A100')]);
});

test('a former friend’s history is removed', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  await runPrefetch(phone);
  phone.account.follows.shift();
  await runPrefetch(phone);

  expect([...phone.services.storage.items.values()].join()).not.toContain('A300');
});

test('a corrupt history is fetched again once it has been noticed', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  await runPrefetch(phone);
  const runtime = await restartOffline(phone);
  await runtime.accountStorage.setItem(getHistoryRowKey('A300'), '{');
  expect(await countResults(runtime, 'A300')).toBeUndefined();

  phone.server.isReachable = true;
  expect(await runPrefetch(phone)).toEqual(['A300']);
});

test('a corrupt index is rebuilt', async () => {
  const phone = await createFollowingPhone(['A300']);
  await runPrefetch(phone);
  await (await loadRuntime(phone.services)).accountStorage.setItem('history-index.v1', '[1]');

  expect(await runPrefetch(phone)).toEqual(['A300']);
  expect(await runPrefetch(phone)).toEqual([]);
});

test('an unverified athlete is skipped', async () => {
  const phone = await createFollowingPhone(['A777', 'A300']);
  addAthlete(phone.server, { id: 'A777', lastSyncedAt: null });

  expect(await runPrefetch(phone)).toEqual(['A300']);
});

test('a server failure stops the prefetch at the first request', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  phone.server.routes['GET /athletes/:id/results'] = () =>
    Promise.reject(new FakeProblem(500, 'internal_error'));

  await expect(runPrefetch(phone)).rejects.toMatchObject({ code: 'internal_error' });
  expect(phone.server.requests).toHaveLength(1);
});

test('a response that arrives after the prefetch has stopped is not stored', async () => {
  const phone = await createFollowingPhone(['A300', 'A400']);
  const controller = new AbortController();
  const listResults = phone.server.routes['GET /athletes/:id/results']!;
  phone.server.routes['GET /athletes/:id/results'] = (request) => {
    controller.abort();
    return listResults(request);
  };

  expect(await runPrefetch(phone, controller.signal)).toEqual(['A300']);
  expect(await countResults(await restartOffline(phone), 'A300')).toBeUndefined();
});
