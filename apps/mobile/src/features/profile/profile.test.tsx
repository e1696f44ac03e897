import { getSaturday } from '@dev/fake-server';
import { buildResult } from '@saturday-five/shared/testing';
import {
  addAthlete,
  addFollow,
  buildServerResults,
  countRequests,
  createFollowingPhone,
  launchFollowingPhone,
  listFollowedIds,
} from '@test/friend-fixtures';
import { advanceTime, press, pressTab, screen, typeText } from '@test/test-phone';
import { fireEvent } from 'expo-router/testing-library';

import { PREFETCH_INTERVAL_MS } from '@/features/friends/prefetch-histories';

const MINUTE_MS = 60_000;

async function setFamily(isFamily: boolean) {
  fireEvent(screen.getByRole('switch', { name: 'Family' }), 'valueChange', isFamily);
  await advanceTime();
}

test('a row opens the friend’s summary and results', async () => {
  await launchFollowingPhone(['A300']);
  await press(/^Sam O/);
  expect(
    screen.getByLabelText(/^Sam O, Usually at Kingston, runs: 2, 5k PB: 22 minutes 41/),
  ).toBeOnTheScreen();

  await pressTab('Results');
  expect(screen.getAllByTestId('result-row')).toHaveLength(2);
});

test('a friend’s result cannot be marked as a walk', async () => {
  await launchFollowingPhone(['A300'], '/athletes/A300');
  await press(/^Last result, Kingston/);

  expect(screen.getByText('22:41')).toBeOnTheScreen();
  expect(screen.queryByText('Walk')).toBeNull();
});

test('the profile links to Compare', async () => {
  await launchFollowingPhone(['A300'], '/athletes/A300');
  await press(/^Compare/);

  expect(screen).toHavePathname('/compare');
  expect(screen).toHaveSearchParams(expect.objectContaining({ first: 'A100', second: 'A300' }));
});

test('a friend who was never opened is readable offline after a restart', async () => {
  const phone = await createFollowingPhone(['A500']);
  addAthlete(phone.server, { id: 'A500', firstName: 'Hannah' }, buildServerResults('A500', 30));
  await phone.launch('/');
  await advanceTime(PREFETCH_INTERVAL_MS);
  await phone.setOnline(false);
  await phone.launch('/athletes/A500');
  expect(screen.getByLabelText(/^Hannah E, runs: 30/)).toBeOnTheScreen();

  await pressTab('Progress');
  expect(screen.getByText('Runs each year')).toBeOnTheScreen();

  await pressTab('Achievements');
  await pressTab('Milestones');
  expect(screen.getByLabelText(/^30 runs\..*50/)).toBeOnTheScreen();
});

test('a stored history that is older than the follow list refreshes when opened', async () => {
  const phone = await launchFollowingPhone(['A300']);
  phone.server.state.results.push(
    buildResult({ athleteId: 'A300', runDate: getSaturday(5), eventShortName: 'York' }),
  );
  // Adding a friend refetches the list, minutes after the history was stored.
  await press('Add friend');
  await typeText('Athlete number', 'A400');
  await press('Follow');
  await phone.launch('/athletes/A300');

  expect(screen.getByLabelText(/^Sam O.*runs: 3/)).toBeOnTheScreen();
});

test('a stored history that matches the follow list opens without a request', async () => {
  const phone = await launchFollowingPhone(['A300']);
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await phone.launch('/athletes/A300');
  await advanceTime(2 * PREFETCH_INTERVAL_MS);

  expect(screen.getByLabelText(/^Sam O.*runs: 2/)).toBeOnTheScreen();
  expect(countRequests(phone.server, 'GET /athletes/A300/results')).toBe(1);
});

test.each([
  ['Dad', /^Dad, family/],
  ['  ', /^Sam O, family/],
])('the nickname %j is saved, and the family mark stays', async (text, expectedLabel) => {
  const phone = await createFollowingPhone();
  addFollow(phone.account, 'A300', { nickname: 'Sammy', isFamily: true });
  await phone.launch('/friends');
  await press(/^Sammy/);
  await press('Nickname, Sammy');
  await typeText('Nickname', text);
  await press('Save');
  await press('Back');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a nickname that fails to save stays in the form', async () => {
  const phone = await launchFollowingPhone(['A300'], '/athletes/A300/nickname');
  await phone.setOnline(false);
  await typeText('Nickname', 'Dad');
  await press('Save');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Dad');
});

test('the Barcode tab switches to a family member offline, after a restart', async () => {
  const phone = await launchFollowingPhone(['A300', 'A400'], '/athletes/A300');
  await setFamily(true);
  await phone.setOnline(false);
  jest.setSystemTime(Date.now() + 7 * 24 * 60 * MINUTE_MS);
  await phone.launch('/barcode');
  expect(screen.queryByRole('checkbox', { name: 'Priya' })).toBeNull();

  await press('Sam', 'checkbox');
  expect(screen.getByText('A300')).toBeOnTheScreen();
  await press('Me', 'checkbox');
  expect(screen.getByText('A100')).toBeOnTheScreen();
});

test('a family mark that fails to save is switched back', async () => {
  const phone = await launchFollowingPhone(['A300'], '/athletes/A300');
  await phone.setOnline(false);
  await setFamily(true);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Family' })).not.toBeChecked();
});

test('Remove friend returns to the list and offers Undo', async () => {
  const { account } = await launchFollowingPhone(['A300']);
  await press(/^Sam O/);
  await press('Remove friend');
  expect(screen).toHavePathname('/friends');
  expect(account.follows).toEqual([]);

  await press('Undo');
  expect(listFollowedIds(account)).toEqual(['A300']);
});

test('an unverified friend’s profile says why it has no results, and can still be managed', async () => {
  const phone = await createFollowingPhone(['A777']);
  addAthlete(phone.server, { id: 'A777', firstName: '', lastNameInitial: '', lastSyncedAt: null });
  phone.server.state.providerStatus = 'refused';
  await phone.launch('/athletes/A777');

  expect(screen.getByText('The results website isn’t letting us fetch results right now.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Family' })).toBeOnTheScreen();
  expect(screen.queryByText('Import my results')).toBeNull();
});

test('a link to the user’s own profile opens Results', async () => {
  await launchFollowingPhone([], '/athletes/a0100');

  expect(screen).toHavePathname('/results');
});
