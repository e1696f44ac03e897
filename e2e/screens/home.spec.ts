import { captureScreen } from '../support/capture';
import {
  disconnectApi,
  expect,
  failRequests,
  getButton,
  linkAthlete,
  stallRequests,
  test,
} from '../support/fixtures';

for (const [athleteId, name] of [
  ['A500', 'home'],
  ['A101', 'home-first-run'],
  ['A600', 'home-tourist'],
  ['A700', 'home-junior'],
  ['A200', 'home-empty'],
  ['A900', 'home-volunteer'],
] as const) {
  test(name, async ({ page }) => {
    await linkAthlete(page, athleteId);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await captureScreen(page, name);
  });
}

test('Home while loading', async ({ page }) => {
  await stallRequests(page, '/athletes/*/results');
  await linkAthlete(page, 'A103');
  await captureScreen(page, 'home-loading');
});

test('Home when the provider refuses and nothing is stored', async ({ page }) => {
  await failRequests(page, '/athletes/*/results', 503, 'provider_refused');
  await linkAthlete(page, 'A103');
  await expect(getButton(page, 'Import my results')).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('Home with stale results, then offline', async ({ page, context }) => {
  await linkAthlete(page, 'A103');
  await expect(getButton(page, /^Last result/)).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('results')));
  await disconnectApi(page);
  await page.clock.install({ time: Date.now() + 2 * 60 * 60 * 1000 });
  await page.reload();
  await expect(page.getByText('Results may be out of date')).toBeVisible();
  await captureScreen(page, 'home-stale');

  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});
