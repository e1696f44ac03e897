import type { Page } from '@playwright/test';

import { captureScreen, scrollScreen } from '../support/capture';
import { callApi, expect, getButton, linkAthlete, openTab, test } from '../support/fixtures';

async function openCompare(page: Page, athleteId: string, followedIds: string[]) {
  await linkAthlete(page, athleteId);
  for (const followedId of followedIds) await callApi(page, 'POST', '/follows', { athleteId: followedId });
  await page.goto(`/compare?second=${followedIds[0]}`);
}

async function pickSecondRunner(page: Page, athleteId: string) {
  await getButton(page, /^Second runner/).click();
  await page.getByRole('radio', { name: new RegExp(`${athleteId}$`) }).click();
}

test('Compare', async ({ page }) => {
  await openCompare(page, 'A500', ['A300', 'A600']);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'compare');

  await pickSecondRunner(page, 'A600');
  await openTab(page, 'All');
  await captureScreen(page, 'compare-tourist');

  await pickSecondRunner(page, 'A300');
  await scrollScreen(page, 500);
  await captureScreen(page, 'compare-statistics');
});

test('Compare without a chart', async ({ page }) => {
  await openCompare(page, 'A500', ['A700', 'A101']);
  await expect(page.getByRole('heading', { name: 'Different distances' })).toBeVisible();
  await captureScreen(page, 'compare-different-distances');

  await pickSecondRunner(page, 'A101');
  await expect(page.getByRole('heading', { name: 'No trend yet' })).toBeVisible();
  await captureScreen(page, 'compare-one-result');
});

test('Compare without a follow', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await page.goto('/compare');
  await expect(getButton(page, 'Add a friend')).toBeVisible();
  await captureScreen(page, 'compare-empty');
});
