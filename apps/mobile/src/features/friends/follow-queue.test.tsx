import { FakeProblem } from '@dev/fake-server';
import { addFollow, countRequests, launchFollowingPhone, listFollowedIds } from '@test/friend-fixtures';
import { advanceTime, press, pressTab, screen, typeText } from '@test/test-phone';
import { fireEvent } from 'expo-router/testing-library';

import { RETRY_DELAY_MS } from './use-retrying-task';

const PENDING_STATUS = 'Will be added when you’re back online';

async function addFriend(athleteId: string) {
  await press('Add friend');
  await typeText('Athlete number', athleteId);
  await press('Follow');
}

/** An offline phone on the Friends tab, with `athleteIds` queued in order. */
async function launchWithQueue(athleteIds: string[], followedIds: string[] = []) {
  const phone = await launchFollowingPhone(followedIds);
  await phone.setOnline(false);
  for (const athleteId of athleteIds) await addFriend(athleteId);
  return phone;
}

type Phone = Awaited<ReturnType<typeof launchWithQueue>>;

/** Holds each POST /follows until the returned function is called. */
function holdFollowRequests({ server }: Phone) {
  const createFollow = server.routes['POST /follows']!;
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  server.routes['POST /follows'] = (request) => released.then(() => createFollow(request));
  return async () => {
    releaseRequests();
    await advanceTime();
  };
}

test('queued follows survive a restart and are replayed once, in order', async () => {
  const phone = await launchWithQueue(['A400', 'A200', 'A300']);
  await phone.launch('/friends');
  expect(screen.getAllByText(PENDING_STATUS)).toHaveLength(3);

  await phone.setOnline(true);
  expect(screen.queryByTestId('queued-follow-row')).toBeNull();
  expect(screen.getByText('Following 3')).toBeOnTheScreen();

  await phone.launch('/friends');
  await advanceTime(RETRY_DELAY_MS);
  expect(listFollowedIds(phone.account)).toEqual(['A400', 'A200', 'A300']);
  expect(countRequests(phone.server, 'POST /follows')).toBe(3);
});

test('a connection that drops and returns during the replay sends nothing twice', async () => {
  const phone = await launchWithQueue(['A400', 'A300']);
  const releaseRequests = holdFollowRequests(phone);
  for (const isOnline of [true, false, true]) await phone.setOnline(isOnline);
  await releaseRequests();

  expect(listFollowedIds(phone.account)).toEqual(['A400', 'A300']);
  expect(countRequests(phone.server, 'POST /follows')).toBe(2);
});

test('a replayed 409 is a success', async () => {
  const phone = await launchWithQueue(['A300']);
  addFollow(phone.account, 'A300');
  await phone.setOnline(true);

  expect(screen.getByRole('button', { name: /^Sam O/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Already following|Couldn’t add/)).toBeNull();
});

test('a rejection does not stop the queue, and is shown until it is dismissed', async () => {
  const phone = await launchWithQueue(['A999', 'A300']);
  await phone.setOnline(true);
  expect(listFollowedIds(phone.account)).toEqual(['A300']);
  expect(screen.getByText('Couldn’t add A999. No athlete found')).toBeOnTheScreen();

  await phone.launch('/friends');
  expect(screen.getByLabelText('A999, No athlete found')).toBeOnTheScreen();
  expect(countRequests(phone.server, 'POST /follows')).toBe(2);

  await press('Dismiss A999');
  await phone.launch('/friends');
  expect(screen.queryByTestId('queued-follow-row')).toBeNull();
});

test('a replay that the results website refuses can be followed anyway', async () => {
  const phone = await launchWithQueue(['A777']);
  phone.server.state.providerStatus = 'refused';
  await phone.setOnline(true);
  await press('Follow anyway');

  expect(listFollowedIds(phone.account)).toEqual(['A777']);
});

test.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
] as const)('a %i keeps the queue in order until a later attempt', async (status, code) => {
  const phone = await launchWithQueue(['A400', 'A300']);
  const createFollow = jest.fn(phone.server.routes['POST /follows']);
  phone.server.routes['POST /follows'] = createFollow.mockRejectedValueOnce(
    new FakeProblem(status, code) as never,
  );
  await phone.setOnline(true);
  expect(screen.getAllByText('Waiting for our server')).toHaveLength(2);

  await advanceTime(RETRY_DELAY_MS);
  expect(listFollowedIds(phone.account)).toEqual(['A400', 'A300']);
});

test('a cancelled follow is never sent', async () => {
  const phone = await launchWithQueue(['A400', 'A300']);
  await press('Cancel adding A400');
  await phone.setOnline(true);

  expect(listFollowedIds(phone.account)).toEqual(['A300']);
  expect(countRequests(phone.server, 'POST /follows')).toBe(1);
});

test('a follow that is cancelled while its request is under way is removed again', async () => {
  const phone = await launchWithQueue(['A300']);
  const releaseRequests = holdFollowRequests(phone);
  await phone.setOnline(true);
  await press('Cancel adding A300');
  await releaseRequests();

  expect(countRequests(phone.server, 'POST /follows')).toBe(1);
  expect(phone.account.follows).toEqual([]);
});

test.each([
  ['a followed number', 'A300', 'Already following'],
  ['a queued number', 'A400', 'Already following'],
  ['the user’s number', 'A100', /your own number/],
])('offline, %s is rejected at once', async (_, athleteId, message) => {
  await launchWithQueue(['A400', athleteId], ['A300']);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a follow that cannot be stored is not reported as queued', async () => {
  const phone = await launchWithQueue([]);
  phone.services.storage.limits.totalBytes = 0;
  await addFriend('A300');

  expect(screen.getByText('Couldn’t add them')).toBeOnTheScreen();
  expect(screen.getByLabelText('Athlete number')).toHaveDisplayValue('A300');
});

test('the queue survives an expired token', async () => {
  const phone = await launchWithQueue(['A300']);
  phone.server.state.tokens.clear();
  await phone.setOnline(true);
  expect(phone.account.follows).toEqual([]);

  await press('Continue');
  await advanceTime();
  expect(listFollowedIds(phone.account)).toEqual(['A300']);
});

test('the queue is not replayed into another account', async () => {
  const phone = await launchWithQueue(['A300']);
  phone.server.state.tokens.clear();
  await phone.setOnline(true);
  await typeText('Athlete number', 'A200');
  await press('Continue');
  await pressTab('Friends');
  await advanceTime(RETRY_DELAY_MS);

  expect(phone.server.state.accounts.map(listFollowedIds)).toEqual([[], []]);
  expect(screen.queryByTestId('queued-follow-row')).toBeNull();
});

test('a queued family member’s barcode is there before the follow is sent', async () => {
  await launchWithQueue([]);
  await press('Add friend');
  await typeText('Athlete number', 'A400');
  await typeText('Nickname', 'Pri');
  fireEvent(screen.getByRole('switch', { name: 'Family' }), 'valueChange', true);
  await press('Follow');

  await pressTab('Barcode');
  await press('Pri', 'checkbox');
  expect(screen.getByText('A400')).toBeOnTheScreen();
});

test('a queue in the first stored format is replayed', async () => {
  const phone = await launchWithQueue([]);
  phone.services.storage.items.set(
    `account/${phone.account.profile.userId}/follow-queue.v1`,
    '[{"request":{"athleteId":"A300","nickname":"Dad","isFamily":true,"allowUnverified":false}},' +
      '{"request":{"athleteId":"A999"},"rejectionCode":"athlete_not_found"}]',
  );
  await phone.launch('/friends');
  await phone.setOnline(true);

  expect(phone.account.follows).toMatchObject([{ athleteId: 'A300', nickname: 'Dad', isFamily: true }]);
  expect(screen.getByLabelText('A999, No athlete found')).toBeOnTheScreen();
});
