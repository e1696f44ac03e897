import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import {
  callApi,
  expect,
  failRequests,
  getButton,
  linkAthlete,
  stallRequests,
  test,
} from '../support/fixtures';
import { chooseSavedPage } from '../support/import';

async function openImport(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Import my results').click();
}

async function openBrowser(page: Page, state: 'loading' | 'failed' | '') {
  await page.evaluate((value) => localStorage.setItem('preview.browser', value), state);
  await getButton(page, 'Open results page').click();
}

test.beforeEach(({ page }) => linkAthlete(page, 'A200'));

test('Import from the browser', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import');

  await openBrowser(page, 'loading');
  await captureScreen(page, 'import-browser-loading');
  await getButton(page, 'Close page').click();

  await openBrowser(page, 'failed');
  await captureScreen(page, 'import-browser-failed');
  await getButton(page, 'Close page').click();

  await openBrowser(page, '');
  await captureScreen(page, 'import-browser');

  await failRequests(page, '/athletes/*/imports', 422, 'import_wrong_page');
  await getButton(page, 'Import').click();
  await captureScreen(page, 'import-browser-error');

  await page.unrouteAll();
  await getButton(page, 'Import').click();
  await expect(getButton(page, 'See results')).toBeVisible();
  await captureScreen(page, 'import-success');
});

test('Import from a file', async ({ page }) => {
  await callApi(page, 'POST', '/follows', { athleteId: 'A700', isFamily: true });
  await openImport(page);
  await page.getByRole('checkbox', { name: 'Isla' }).click();
  await captureScreen(page, 'import-family');

  await chooseSavedPage(page, 'x'.repeat(6_000_000));
  await captureScreen(page, 'import-file-error');

  await chooseSavedPage(page, '<html><body><div><h2>Isla SAMPLE (A700)</h2></div></body></html>');
  await expect(page.getByRole('heading', { name: 'Already up to date' })).toBeVisible();
  await captureScreen(page, 'import-up-to-date');

  await getButton(page, 'Back').last().click();
  await getButton(page, 'Import my results').click();
  await chooseSavedPage(page, '<html><body><div><h2>Sam SAMPLE (A200)</h2></div></body></html>');
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'import-no-runs');

  await getButton(page, 'Done').click();
  await getButton(page, 'Import my results').click();
  await stallRequests(page, '/athletes/*/imports');
  await chooseSavedPage(page, '<html></html>');
  await captureScreen(page, 'import-uploading');
});
