import type { Page } from '@playwright/test';

import { expect, getButton, linkAthlete, test } from '../support/fixtures';

const MOVE_COUNT = 12;

/** Moves one finger from the middle of the chart, as real touch input that the browser can turn into a scroll. */
async function swipeChart(page: Page, deltaX: number, deltaY: number) {
  const box = (await page.getByRole('slider').boundingBox())!;
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width / 2 + deltaX * fraction, y: box.y + box.height / 2 + deltaY * fraction },
  ];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let move = 1; move <= MOVE_COUNT; move++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(move / MOVE_COUNT),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await linkAthlete(page, 'A500');
  await getButton(page, /^Progress\./).click();
  await expect(page.getByTestId('chart-canvas')).toBeVisible();
});

test('a sideways drag on the chart selects a result, and the readout opens it', async ({ page }) => {
  const readout = page.getByTestId('chart-readout');
  const initialText = await readout.textContent();

  await swipeChart(page, -80, 0);
  await expect(readout).not.toHaveText(initialText!);

  await readout.click();
  await expect(page).toHaveURL(/\/athletes\/A500\/results\//);
});

test('a vertical drag on the chart scrolls the screen and keeps the selection', async ({ page }) => {
  const readout = page.getByTestId('chart-readout');
  const initialText = await readout.textContent();

  await swipeChart(page, 0, -300);

  await expect(page.getByRole('tab', { name: '3 months' })).not.toBeInViewport();
  await expect(readout).toHaveText(initialText!);
});
