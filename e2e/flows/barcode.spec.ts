import type { Page } from '@playwright/test';
import zxing from '@zxing/library';
import sharp from 'sharp';

import { expect, linkAthlete, openTab, test } from '../support/fixtures';

/** Decodes a screenshot of the barcode alone, so its own quiet zones must suffice. */
async function decodeBarcode(page: Page) {
  const screenshot = await page
    .getByRole('img', { name: /^Barcode for/ })
    .locator('svg')
    .screenshot();
  const { data, info } = await sharp(screenshot).greyscale().raw().toBuffer({ resolveWithObject: true });
  const source = new zxing.RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  return new zxing.Code128Reader()
    .decode(new zxing.BinaryBitmap(new zxing.HybridBinarizer(source)))
    .getText();
}

test.use({ colorScheme: 'dark', viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 });

test('the linked athlete’s barcode decodes in the dark theme', async ({ page }) => {
  await linkAthlete(page, 'A100');
  await openTab(page, 'Barcode');
  expect(await decodeBarcode(page)).toBe('A100');
});

for (const athleteId of ['A1', 'A1234567', 'A12345678', 'A987654321']) {
  test(`the barcode of ${athleteId} decodes`, async ({ page }) => {
    await page.goto(`/guest-barcode?athleteId=${athleteId}`);
    expect(await decodeBarcode(page)).toBe(athleteId);
  });
}
