import type { Page } from '@playwright/test';

import { expect, getButton, linkAthlete, openTab, test } from '../support/fixtures';

/** Just below the filters. */
const EXPANDED_SHEET_TOP = 52;

async function dragPointer(page: Page, x: number, fromY: number, toY: number) {
  await page.mouse.move(x, fromY);
  await page.mouse.down();
  await page.mouse.move(x, toY, { steps: 12 });
  await page.mouse.up();
}

test('a runner finds a nearby event and makes it their home event', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Map');
  await getButton(page, /^Use my location/).click();

  await getButton(page, /^Kingston, 1\.6 km away/).click();
  await getButton(page, 'Event details').click();
  await getButton(page, 'Set as home event').click();
  await expect(page.getByText('Kingston is now your home event.')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Pin: Kingston, Home event/)).toBeVisible();
});

test('the sheet can be dragged open and lowered again from its header', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Map');
  const header = getButton(page, /^Near home\./);
  await header.hover();
  const getHeaderTop = async () => (await header.boundingBox())!.y;
  const restingTop = await getHeaderTop();

  await dragPointer(page, 60, restingTop + 30, 100);
  await expect(header).toHaveAttribute('aria-expanded', 'true');

  // Playwright retries a click on a moving element by scrolling to it, which would shift the whole sheet.
  await expect.poll(getHeaderTop).toBeCloseTo(EXPANDED_SHEET_TOP, 0);
  await page.mouse.click(60, EXPANDED_SHEET_TOP + 30);
  await expect.poll(getHeaderTop).toBeCloseTo(restingTop, -1);
});

test('selecting a row lowers the open sheet', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Map');
  const header = getButton(page, /^Near home\./);
  await header.click();
  await expect.poll(async () => (await header.boundingBox())?.y).toBeCloseTo(EXPANDED_SHEET_TOP, 0);

  await getButton(page, /^Kingston/).click();

  await expect(header).toHaveAttribute('aria-expanded', 'false');
});

test('a drag that starts on a pin pans the map and selects nothing', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Map');
  const pin = getButton(page, /^Pin: Bushy Park/);
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;

  await dragPointer(page, x + 22, y + 22, y + 122);

  await expect.poll(async () => (await pin.boundingBox())?.y).toBeGreaterThan(y + 50);
  await expect(getButton(page, 'Event details')).toBeHidden();
});
