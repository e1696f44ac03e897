import { captureScreen } from '../support/capture';
import { expect, getButton, linkAthlete, openTab, stallRequests, test } from '../support/fixtures';

test('Results and its filters', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await openTab(page, 'Results');
  await expect(page.getByTestId('result-row').first()).toBeVisible();
  await captureScreen(page, 'results');

  await getButton(page, 'All years').click();
  await captureScreen(page, 'results-year-filter');
  await page.getByRole('radio').last().click();

  await getButton(page, 'All events').click();
  await captureScreen(page, 'results-event-filter');
});

test('Results with long event names', async ({ page }) => {
  await linkAthlete(page, 'A600');
  await openTab(page, 'Results');
  await expect(page.getByTestId('result-row').first()).toBeVisible();
  await captureScreen(page, 'results-tourist');
});

test('Results without a run', async ({ page }) => {
  await linkAthlete(page, 'A200');
  await openTab(page, 'Results');
  await expect(page.getByRole('heading', { name: 'No runs yet' })).toBeVisible();
  await captureScreen(page, 'results-empty');
});

test('Results while loading', async ({ page }) => {
  await stallRequests(page, '/athletes/*/results');
  await linkAthlete(page, 'A500');
  await openTab(page, 'Results');
  await captureScreen(page, 'results-loading');
});

test('Results with filters that match nothing', async ({ page }) => {
  await linkAthlete(page, 'A600');
  await openTab(page, 'Results');
  await getButton(page, 'All years').click();
  await page.getByRole('radio').last().click();
  await getButton(page, 'All events').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Wimbledon');
  await page.getByRole('radio').first().click();
  await expect(page.getByText('No runs match')).toBeVisible();
  await captureScreen(page, 'results-filtered-empty');
});
