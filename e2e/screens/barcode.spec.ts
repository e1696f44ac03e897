import { captureScreen } from '../support/capture';
import { callApi, expect, getButton, linkAthlete, openTab, test } from '../support/fixtures';

test('Barcode and its emergency contact', async ({ page, context }) => {
  await linkAthlete(page, 'A500');
  await openTab(page, 'Barcode');
  await captureScreen(page, 'barcode');

  await getButton(page, /^Emergency contact/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Chris');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'emergency-contact');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'discard-changes');
  await getButton(page, 'Keep editing').click();

  await page.getByRole('textbox', { name: 'Phone number' }).fill('07700 900123');
  await getButton(page, 'Save').click();
  await context.setOffline(true);
  await expect(page.getByText('Chris · 07700 900123')).toBeVisible();
  await captureScreen(page, 'barcode-offline');
});

test('Barcode with family', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await callApi(page, 'POST', '/follows', { athleteId: 'A700', isFamily: true });
  await callApi(page, 'POST', '/follows', { athleteId: 'A103', nickname: 'Granny Margaret', isFamily: true });
  await openTab(page, 'Barcode');
  await page.getByRole('checkbox', { name: 'Isla' }).click();
  await captureScreen(page, 'barcode-family');
});
