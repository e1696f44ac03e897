import { captureScreen } from '../support/capture';
import {
  expect,
  failRequests,
  getButton,
  linkAthlete,
  scanBarcode,
  setPermission,
  submitAthleteNumber,
  test,
} from '../support/fixtures';

test('Welcome and its errors', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'welcome');

  await submitAthleteNumber(page, '123');
  await captureScreen(page, 'welcome-invalid');

  await submitAthleteNumber(page, 'A999999');
  await expect(page.getByText('No athlete found')).toBeVisible();
  await captureScreen(page, 'welcome-unknown');

  await failRequests(page, '/auth/link', 503, 'provider_refused');
  await submitAthleteNumber(page, 'A1234567');
  await expect(getButton(page, 'Import my results')).toBeVisible();
  await captureScreen(page, 'welcome-provider-refused');
});

test('Welcome after the session has ended', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await failRequests(page, '/**', 401, 'unauthorized');
  await page.goto('/events/1');
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen(page, 'welcome-expired');
});

test('Scan', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Scan barcode').click();
  await scanBarcode(page, 'P0308');
  await expect(page.getByText(/finish token/)).toBeVisible();
  await captureScreen(page, 'scan');
});

test('Scan without camera permission', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');
  await page.goto('/');
  await getButton(page, 'Scan barcode').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'scan-denied');
});

test('Sign in with a code', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I have a sign-in code').click();
  await captureScreen(page, 'sign-in-code');
  await getButton(page, 'Email me a code').click();
  await captureScreen(page, 'sign-in-email');
});

test('An unknown link', async ({ page }) => {
  await page.goto('/nowhere');
  await expect(getButton(page, 'Go to Home')).toBeVisible();
  await captureScreen(page, 'not-found');
});
