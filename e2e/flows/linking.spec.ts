import { disconnectApi, expect, getButton, linkAthlete, openTab, test } from '../support/fixtures';

test('acceptance check 2: linking A100 shows the newest result on Home and 3 rows in Results', async ({
  page,
}) => {
  await linkAthlete(page, 'A100');
  await expect(getButton(page, /^Last result/)).toContainText('24:05');

  await openTab(page, 'Results');
  await expect(page.getByTestId('result-row')).toHaveCount(3);
});

test('acceptance check 4: only the earlier 24:05 is flagged PB', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Results');

  await expect(page.getByTestId('result-row')).toHaveText([/%24:05$/, /%PB24:05$/, /%25:10$/]);
});

test('a restart without the server shows the stored results', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await expect(getButton(page, /^Last result/)).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('results')));

  await disconnectApi(page);
  await page.goto('/results');

  await expect(page.getByTestId('result-row')).toHaveCount(3);
});
