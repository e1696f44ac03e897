import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { expect, failRequests, getButton, linkAthlete, openTab, test } from '../support/fixtures';

async function openView(page: Page, view: 'Alphabet' | 'Bingo' | 'Milestones') {
  await openTab(page, view);
  const label = view === 'Milestones' ? /badge,/ : view === 'Bingo' ? /^Second 00/ : /^Letter A/;
  await expect(page.getByLabel(label).first()).toBeVisible();
}

async function openAchievements(page: Page, athleteId: string) {
  await linkAthlete(page, athleteId);
  await openTab(page, 'Achievements');
}

const CASES = [
  { name: '0-results', athleteId: 'A200', views: ['Alphabet', 'Bingo'] },
  { name: '1-result', athleteId: 'A101', views: ['Alphabet'] },
  { name: '2-results', athleteId: 'A102', views: ['Bingo'] },
  { name: '90-results', athleteId: 'A500', views: ['Alphabet', 'Bingo', 'Milestones'] },
  { name: '1000-results', athleteId: 'A600', views: ['Alphabet', 'Milestones'] },
  { name: 'junior', athleteId: 'A700', views: ['Milestones'] },
] as const;

for (const { name, athleteId, views } of CASES) {
  test(`Achievements with ${name}`, async ({ page }) => {
    await openAchievements(page, athleteId);
    for (const view of views) {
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

  await openView(page, 'Bingo');
  await page.getByText('How Stopwatch Bingo works').click();
  await captureScreen(page, 'bingo-rule');
});

test('Alphabet without the catalogue', async ({ page }) => {
  await failRequests(page, '/events', 500, 'internal_error');
  await openAchievements(page, 'A500');
  await openView(page, 'Alphabet');
  await captureScreen(page, 'alphabet-without-catalogue');
});
