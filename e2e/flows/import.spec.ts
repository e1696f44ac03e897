import { callApi, expect, getButton, linkAthlete, test } from '../support/fixtures';
import { chooseSavedPage } from '../support/import';

test('an import is visible to its own account only', async ({ page, browser }) => {
  const otherPage = await browser.newPage();
  await linkAthlete(otherPage, 'A200');
  await linkAthlete(page, 'A200');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Import my results').click();

  await getButton(page, 'Open results page').click();
  await getButton(page, 'Import').click();
  await expect(page.getByRole('heading', { name: '8 results imported' })).toBeVisible();
  await getButton(page, 'See results').click();
  await expect(page.getByTestId('result-row')).toHaveCount(8);

  const otherHistory = await callApi(otherPage, 'GET', '/athletes/A200/results');
  expect(await otherHistory.json()).toMatchObject({ results: [] });
  await otherPage.close();
});

test('a file that is not a results page is refused with the cause', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await page.goto('/import');

  await chooseSavedPage(page, '<html><body>Shopping list</body></html>');

  await expect(page.getByRole('alert')).toContainText('That isn’t the page with all your results');
});
