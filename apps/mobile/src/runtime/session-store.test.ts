import { createMemoryStorage } from '@test/fakes/storage';

import { loadSessionStore } from './session-store';

const SESSION = {
  token: 'token',
  tokenIssuedAt: 0,
  userId: 'user',
  athleteId: 'A100',
  athleteName: 'Alex E',
};

test('a token that is rejected during sign-out does not bring the session back', async () => {
  const storage = createMemoryStorage();
  const store = await loadSessionStore(storage);
  await store.saveSession(SESSION);

  await Promise.all([store.saveSession(null), store.expireToken('token')]);

  expect(store.getSession()).toBeNull();
  expect(storage.items.size).toBe(0);
});

test('the rejection of a replaced token keeps the current one', async () => {
  const store = await loadSessionStore(createMemoryStorage());
  await store.saveSession(SESSION);

  await store.expireToken('earlier-token');

  expect(store.getSession()).toEqual(SESSION);
});
