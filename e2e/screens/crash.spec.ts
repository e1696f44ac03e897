// The shared fixture fails a test on a logged error, which this one causes on purpose.
import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { getButton, linkAthlete } from '../support/fixtures';

test('The crash screen', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await getButton(page, 'Settings').click();
  // The home event picker normalises names while it renders.
  await page.evaluate(() => {
    String.prototype.normalize = () => {
      throw new Error('Injected failure');
    };
  });
  await getButton(page, /^Home event/).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
