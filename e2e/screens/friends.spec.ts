import type { Page } from '@playwright/test';

import { captureScreen, scrollScreen } from '../support/capture';
import {
  callApi,
  expect,
  failRequests,
  getButton,
  linkAthlete,
  openTab,
  stallRequests,
  test,
} from '../support/fixtures';
import { addFriend, dragRowLeft, getFriendRow } from '../support/friends';

async function openFriends(page: Page, follows: object[]) {
  await linkAthlete(page, 'A500');
  for (const follow of follows) await callApi(page, 'POST', '/follows', follow);
  await openTab(page, 'Friends');
  await expect(page.getByText(`Following ${follows.length}`, { exact: true })).toBeVisible();
}

test('Friends and a swipe', async ({ page }) => {
  await openFriends(page, [
    { athleteId: 'A300' },
    { athleteId: 'A103', nickname: 'Mum', isFamily: true },
    { athleteId: 'A700', isFamily: true },
    { athleteId: 'A600', nickname: 'Uncle Christopher from the running club' },
    { athleteId: 'A900' },
  ]);
  await captureScreen(page, 'friends');

  await dragRowLeft(page, getFriendRow(page, 'Mum'));
  await page.mouse.up();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await scrollScreen(page, 600);
  await captureScreen(page, 'friends-removed');
});

test('Friends with queued follows', async ({ page, context }) => {
  await openFriends(page, [{ athleteId: 'A300' }]);
  await context.setOffline(true);
  await addFriend(page, 'A99999');
  await failRequests(page, '/follows', 503, 'provider_refused');
  await context.setOffline(false);
  await expect(getButton(page, 'Follow anyway')).toBeVisible();
  await page.unrouteAll();

  await context.setOffline(true);
  await addFriend(page, 'A400');
  await expect(getButton(page, 'Cancel adding A400')).toBeVisible();
  await captureScreen(page, 'friends-queue');
});

test('Friends without a follow, and Add friend', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await openTab(page, 'Friends');
  await expect(getButton(page, 'Add your first friend')).toBeVisible();
  await captureScreen(page, 'friends-empty');

  await addFriend(page, 'A99999');
  await expect(page.getByText('No athlete found')).toBeVisible();
  await captureScreen(page, 'add-friend');

  await failRequests(page, '/follows', 503, 'provider_refused');
  await page.getByRole('switch', { name: 'Family' }).click();
  await getButton(page, 'Follow').click();
  await expect(getButton(page, 'Follow anyway')).toBeVisible();
  await captureScreen(page, 'add-friend-refused');
});

test('Friends while loading', async ({ page }) => {
  await stallRequests(page, '/follows');
  await linkAthlete(page, 'A500');
  await openTab(page, 'Friends');
  await captureScreen(page, 'friends-loading');
});

test('Friends after a failure', async ({ page }) => {
  await failRequests(page, '/follows', 503, 'service_unavailable');
  await linkAthlete(page, 'A500');
  await openTab(page, 'Friends');
  await expect(page.getByText('Couldn’t load friends')).toBeVisible();
  await captureScreen(page, 'friends-error');
});

test('A friend’s profile', async ({ page }) => {
  await openFriends(page, [{ athleteId: 'A300', nickname: 'Dad', isFamily: true }]);
  await getFriendRow(page, 'Dad').click();
  await expect(page.getByText('Volunteered', { exact: true })).toBeVisible();
  await captureScreen(page, 'profile');
  await scrollScreen(page, 900);
  await captureScreen(page, 'profile-controls');

  await getButton(page, 'Nickname, Dad').click();
  await captureScreen(page, 'nickname');
  await getButton(page, 'Back').click();

  for (const tab of ['Results', 'Progress', 'Achievements']) {
    await openTab(page, tab);
    await captureScreen(page, `profile-${tab.toLowerCase()}`);
  }
});
