import type { Page } from '@playwright/test';

import { queryDatabase } from '../support/database';
import { expect, getButton, linkAthlete, openTab, readSession, test } from '../support/fixtures';
import { addFriend, dragRowLeft, getFriendRow } from '../support/friends';

async function queryFollows(page: Page) {
  const { userId } = await readSession(page);
  return queryDatabase('SELECT athlete_id, added_at FROM follows WHERE user_id = $1 ORDER BY added_at', [
    userId,
  ]);
}

const queryFollowedIds = async (page: Page) => (await queryFollows(page)).map((row) => row.athlete_id);

test.beforeEach(async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Friends');
  await addFriend(page, 'A300');
  await expect(getFriendRow(page, 'Tom B')).toBeVisible();
});

test('acceptance check 8: adding A300 again says "Already following" and changes nothing', async ({
  page,
}) => {
  const expectedFollows = await queryFollows(page);
  expect(expectedFollows).toMatchObject([{ athlete_id: 'A300' }]);

  await addFriend(page, 'A300');
  await expect(page.getByText('Already following')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getFriendRow(page, 'Tom B')).toHaveCount(1);
  await expect(page.getByText('Following 1', { exact: true })).toBeVisible();
  expect(await queryFollows(page)).toEqual(expectedFollows);
});

test('a swipe removes a follow, and Undo restores it', async ({ page }) => {
  await dragRowLeft(page, getFriendRow(page, 'Tom B'));
  await page.mouse.up();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Friends', exact: true })).toBeVisible();
  expect(await queryFollowedIds(page)).toEqual([]);

  await getButton(page, 'Undo').click();
  await expect(getFriendRow(page, 'Tom B')).toBeVisible();
  expect(await queryFollowedIds(page)).toEqual(['A300']);
});

test('follows added offline reach the database in order on reconnect', async ({ page, context }) => {
  await context.setOffline(true);
  for (const athleteId of ['A500', 'A400']) {
    await addFriend(page, athleteId);
    await expect(getButton(page, `Cancel adding ${athleteId}`)).toBeVisible();
  }
  await context.setOffline(false);

  await expect(page.getByText('Following 3', { exact: true })).toBeVisible();
  expect(await queryFollowedIds(page)).toEqual(['A300', 'A500', 'A400']);
});
