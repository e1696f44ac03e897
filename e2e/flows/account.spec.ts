import type { Page } from '@playwright/test';

import { queryDatabase } from '../support/database';
import {
  callApi,
  expect,
  getButton,
  linkAthlete,
  openTab,
  readSession,
  submitAthleteNumber,
  test,
} from '../support/fixtures';

async function linkWithTwoFollows(page: Page) {
  await linkAthlete(page, 'A100');
  await callApi(page, 'POST', '/follows', { athleteId: 'A200' });
  await callApi(page, 'POST', '/follows', { athleteId: 'A300', nickname: 'Sammy' });
}

test('acceptance check 12: Delete my data returns to Welcome and removes the account’s rows', async ({
  page,
}) => {
  await linkWithTwoFollows(page);
  const { userId } = await readSession(page);
  const countRows = async (table: string) =>
    (await queryDatabase(`SELECT 1 FROM ${table} WHERE user_id = $1`, [userId])).length;
  expect(await countRows('follows')).toBe(2);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Continue')).toBeVisible();
  expect([await countRows('follows'), await countRows('user_profiles')]).toEqual([0, 0]);
});

test('linking again after sign-out restores the follows', async ({ page }) => {
  await linkWithTwoFollows(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await submitAthleteNumber(page, 'A100');
  await openTab(page, 'Friends');

  await expect(page.getByText('Sammy', { exact: true })).toBeVisible();
});

test('a second phone shares the follows through a code', async ({ page, browser }) => {
  await linkWithTwoFollows(page);
  await page.goto('/settings/another-phone');
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();

  const secondPhone = await browser.newPage();
  await secondPhone.goto('/');
  await getButton(secondPhone, 'I have a sign-in code').click();
  await secondPhone.getByRole('textbox', { name: 'Code' }).fill(code);
  await getButton(secondPhone, 'Sign in').click();
  await openTab(secondPhone, 'Friends');

  await expect(secondPhone.getByText('Sammy', { exact: true })).toBeVisible();
  await secondPhone.close();
});
