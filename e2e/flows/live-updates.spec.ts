import { callApi, controlStandIn, expect, getButton, linkAthlete, test } from '../support/fixtures';

test('a 25th result and its badge appear in the open app with no user action', async ({ page, request }) => {
  await linkAthlete(page, 'A400');
  await expect(page.getByText('1 run to your 25')).toBeVisible();

  await controlStandIn(request, 'POST', '/athletes/A400/results', { timeSeconds: 1877 });

  await expect(getButton(page, /^Last result, .*31 minutes 17 seconds/)).toBeVisible();
  await expect(getButton(page, /^Well done\. 25 runs\. Milestone reached/)).toBeVisible();
  await expect(page.getByText('25 runs to your 50')).toBeVisible();
});

test('a new result raises a notification once the user has turned them on', async ({ page, request }) => {
  await linkAthlete(page, 'A1161');
  await getButton(page, 'Settings').click();
  const savedProfile = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'New results' }).click();
  await savedProfile;
  const notification = page.waitForEvent('console', (message) => message.text().includes('would notify'));

  await controlStandIn(request, 'POST', '/athletes/A1161/results', { timeSeconds: 3477 });

  expect((await notification).text()).toContain('Your result is in 57:57 at ');
});

test('deleting the account elsewhere returns the open app to Welcome', async ({ page }) => {
  await linkAthlete(page, 'A1162');

  await callApi(page, 'DELETE', '/me');

  await expect(page.getByRole('textbox', { name: 'Athlete number' })).toBeVisible();
});
