import type { Page } from '@playwright/test';

import { captureScreen, scrollScreen } from '../support/capture';
import {
  expect,
  failRequests,
  getButton,
  linkAthlete,
  openTab,
  stallRequests,
  test,
} from '../support/fixtures';

async function openView(page: Page, view: 'Alphabet' | 'Bingo' | 'Milestones') {
  await openTab(page, view);
  const label = view === 'Milestones' ? /badge,/ : view === 'Bingo' ? /^Second 00/ : /^Letter A/;
  await expect(page.getByLabel(label).first()).toBeVisible();
}

async function openAchievements(page: Page, athleteId: string) {
  await linkAthlete(page, athleteId);
  await openTab(page, 'Achievements');
}

const ATHLETES = {
  '0-results': 'A200',
  '1-result': 'A101',
  '2-results': 'A102',
  '90-results': 'A500',
  '1000-results': 'A600',
  junior: 'A700',
  volunteer: 'A900',
};

for (const [name, athleteId] of Object.entries(ATHLETES)) {
  test(`Achievements with ${name}`, async ({ page }) => {
    await linkAthlete(page, athleteId);
    await expect(page.getByRole('button', { name: /milestone/ })).toBeVisible();
    await scrollScreen(page, 2000);
    await captureScreen(page, `achievements-${name}-home`);

    await openTab(page, 'Achievements');
    for (const view of ['Alphabet', 'Bingo', 'Milestones'] as const) {
      await openView(page, view);
      await captureScreen(page, `achievements-${name}-${view.toLowerCase()}`);
    }
  });
}

test('Challenge sheets and rules', async ({ page }) => {
  await openAchievements(page, 'A500');
  await getButton(page, /^Letter B/).click();
  await captureScreen(page, 'alphabet-filled-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, /^Letter ., not yet/)
    .first()
    .click();
  await captureScreen(page, 'alphabet-missing-sheet');
  await getButton(page, 'Close').click();
  await page.getByText('How the Alphabet works').click();
  await captureScreen(page, 'alphabet-rule');

  await openView(page, 'Bingo');
  await getButton(page, /newest$/).click();
  await captureScreen(page, 'bingo-sheet');
  await getButton(page, 'Close').click();
  await page.getByText('How Stopwatch Bingo works').click();
  await captureScreen(page, 'bingo-rule');
});

test('Achievements while loading', async ({ page }) => {
  await stallRequests(page, '/athletes/*/results');
  await openAchievements(page, 'A500');
  await captureScreen(page, 'achievements-loading');
});

test('Achievements after a failed request', async ({ page }) => {
  await failRequests(page, '/events', 500, 'internal_error');
  await failRequests(page, '/milestones', 500, 'internal_error');
  await openAchievements(page, 'A500');
  await openView(page, 'Alphabet');
  await captureScreen(page, 'alphabet-without-catalogue');

  await openTab(page, 'Milestones');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'milestones-error');
});
