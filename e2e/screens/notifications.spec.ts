import { captureScreen, scrollScreen } from '../support/capture';
import {
  callApi,
  expect,
  failRequests,
  getButton,
  linkAthlete,
  setPermission,
  test,
} from '../support/fixtures';

test('Notifications that are blocked', async ({ page }) => {
  await setPermission(page, 'notifications', 'denied');
  await linkAthlete(page, 'A500');
  await getButton(page, 'Settings').click();
  await expect(getButton(page, /^Notifications are blocked/)).toBeVisible();
  await scrollScreen(page, 300);
  await captureScreen(page, 'notifications-blocked');
});

test('Notifications on a second phone, and a failed save', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await callApi(page, 'PUT', '/profile', { notifyResults: true });
  await getButton(page, 'Settings').click();
  await expect(getButton(page, /^Turn on for this phone/)).toBeVisible();
  await scrollScreen(page, 300);
  await captureScreen(page, 'notifications-second-phone');

  await getButton(page, /^Turn on for this phone/).click();
  await expect(page.getByRole('switch', { name: 'New results' })).toBeEnabled();
  await failRequests(page, '/profile', 503, 'service_unavailable');
  await page.getByRole('switch', { name: 'Home event cancelled' }).click();
  await captureScreen(page, 'notifications-failed-save');
});
