import { captureScreen, scrollScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { callApi, expect, failRequests, getButton, linkAthlete, openTab, test } from '../support/fixtures';

test('Result Detail and a failed mark', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await getButton(page, /^Last result/).click();
  await expect(page.getByText('What this run earned')).toBeVisible();
  await captureScreen(page, 'result-detail');

  await failRequests(page, '/athletes/*/results/*/activity-type', 500, 'internal_error');
  await openTab(page, 'Walk');
  await expect(getButton(page, /^Not saved as a walk/)).toBeVisible();
  await scrollScreen(page, 2000);
  await captureScreen(page, 'result-detail-mark-failed');
});

test('Result Detail of a friend’s milestone', async ({ page }) => {
  await linkAthlete(page, 'A100');
  const { results } = await (await callApi(page, 'GET', '/athletes/A103/results')).json();
  await page.goto(`/athletes/A103/results/${results[0].id}`);
  await expect(page.getByText('250 runs')).toBeVisible();
  await captureScreen(page, 'result-detail-friend');
});

test('Celebration of a new result', async ({ page }) => {
  await linkAthlete(page, 'A400');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('celebrations.v1')));

  // Only this page sees the 25th result, so other screenshots of A400 keep their 24.
  const history = await (await callApi(page, 'GET', '/athletes/A400/results')).json();
  const runDate = new Date().toISOString().slice(0, 10);
  const newResult = {
    ...history.results[0],
    id: 'new',
    runDate,
    eventShortName: 'Zuiderpark',
    timeSeconds: 1259,
    isPB: true,
  };
  await page.route(`${API_URL}/athletes/A400/results`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...history, results: [newResult, ...history.results] },
    }),
  );
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('results'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await expect(getButton(page, /^Well done/)).toBeVisible();
  await captureScreen(page, 'celebration');
});
