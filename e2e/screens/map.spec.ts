import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import {
  expect,
  failRequests,
  getButton,
  linkAthlete,
  openTab,
  setPermission,
  test,
} from '../support/fixtures';

async function openMap(page: Page, athleteId = 'A500') {
  await linkAthlete(page, athleteId);
  await openTab(page, 'Map');
}

const getFirstRow = (page: Page) => page.getByTestId('event-row').first();

test('Map with a position', async ({ page }) => {
  await setPermission(page, 'location', 'granted');
  await openMap(page);
  await expect(getFirstRow(page)).toContainText('km');
  await captureScreen(page, 'map');

  // click() retries while the sheet is moving, and each retry scrolls the sheet's container out of position.
  await getButton(page, /^Nearest\./).dispatchEvent('click');
  await captureScreen(page, 'map-expanded');

  await page.getByRole('checkbox', { name: 'New letter' }).click();
  await getFirstRow(page).click();
  await captureScreen(page, 'map-selected');
});

test('Map before the permission', async ({ page }) => {
  await openMap(page);
  await expect(getButton(page, /^Use my location/)).toBeVisible();
  await captureScreen(page, 'map-location-prompt');

  await getButton(page, /^Pin: Bushy Park/).click();
  await captureScreen(page, 'map-cancelled');
});

test('Map zoomed out', async ({ page }) => {
  await setPermission(page, 'location', 'granted');
  await openMap(page);
  await expect(getFirstRow(page)).toContainText('km');
  await page.mouse.move(100, 200);
  await page.mouse.wheel(0, 3400);
  await captureScreen(page, 'map-clusters');
});

test('Map with location denied and no home event, offline', async ({ page, context }) => {
  await setPermission(page, 'location', 'denied');
  await openMap(page, 'A200');
  await expect(getFirstRow(page)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'map-denied');
});

test('Map after an error', async ({ page }) => {
  await failRequests(page, '/{events,cancellations}', 503, 'service_unavailable');
  await openMap(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'map-error');
});
