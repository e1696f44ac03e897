import { captureScreen, scrollScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { disconnectApi, expect, getButton, linkAthlete, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await linkAthlete(page, 'A500');
  await getButton(page, 'Settings').click();
});

test('Settings and its sheets', async ({ page }) => {
  await expect(getButton(page, 'Home event, Bushy Park')).toBeVisible();
  await captureScreen(page, 'settings');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'settings-end');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();

  await disconnectApi(page);
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText(/hasn’t been deleted/)).toBeVisible();
  await captureScreen(page, 'settings-delete-failed');
});

for (const [row, name] of [
  [/^Home event/, 'settings-home-event'],
  ['Change athlete', 'settings-change-athlete'],
  ['Use on another phone', 'settings-another-phone'],
  ['About and privacy', 'settings-about'],
] as const) {
  test(name, async ({ page }) => {
    await getButton(page, row).click();
    await captureScreen(page, name);
  });
}

test('Recovery email', async ({ page }) => {
  const email = `hannah.${Date.now()}@example.com`;
  await getButton(page, /^Recovery email/).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'recovery-email-code');

  const { messages } = await (await page.request.get(`${API_URL}/dev/mail`)).json();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(messages.at(-1).body.match(/[0-9A-Z]{4}-[0-9A-Z]{4}/)[0]);
  await getButton(page, 'Verify').click();
  await getButton(page, `Recovery email, ${email}`).click();
  await captureScreen(page, 'recovery-email-verified');
});
