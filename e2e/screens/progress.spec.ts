import type { Page } from '@playwright/test';

import { captureScreen, scrollScreen } from '../support/capture';
import { expect, getButton, linkAthlete, openTab, stallRequests, test } from '../support/fixtures';

async function openProgress(page: Page, athleteId: string) {
  await linkAthlete(page, athleteId);
  await openTab(page, 'Results');
  await getButton(page, 'Progress').click();
  await expect(page.getByRole('heading', { name: 'Progress' })).toBeVisible();
}

test('Progress with 90 results', async ({ page }) => {
  await openProgress(page, 'A500');
  await captureScreen(page, 'progress');

  await openTab(page, '3 months');
  await page.getByRole('checkbox', { name: 'Age grade' }).click();
  await captureScreen(page, 'progress-age-grade');

  await page.getByRole('checkbox', { name: 'Time' }).click();
  await scrollScreen(page, 3000);
  await captureScreen(page, 'progress-records');
});

test('Progress with 1,000 results', async ({ page }) => {
  await openProgress(page, 'A600');
  await openTab(page, 'All');
  await captureScreen(page, 'progress-tourist');
  await scrollScreen(page, 560);
  await captureScreen(page, 'progress-tourist-statistics');
});

for (const [athleteId, name] of [
  ['A200', 'no-results'],
  ['A101', 'one-result'],
  ['A102', 'two-results'],
  ['A800', 'mixed'],
] as const) {
  test(`Progress: ${name}`, async ({ page }) => {
    await openProgress(page, athleteId);
    await captureScreen(page, `progress-${name}`);
  });
}

test('Progress with too few results at an event', async ({ page }) => {
  await openProgress(page, 'A500');
  await page.getByRole('button', { name: 'All events' }).last().click();
  await page
    .getByRole('radio', { name: /, 1 run$/ })
    .first()
    .click();
  await expect(getButton(page, 'Show all events')).toBeVisible();
  await captureScreen(page, 'progress-filter-hint');
});

test('Progress while loading', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await stallRequests(page, '/athletes/A300/results');
  await page.goto('/athletes/A300/progress');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'progress-loading');
});
