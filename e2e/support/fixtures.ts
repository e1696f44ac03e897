import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import { API_URL } from './environment';

export { expect };

/** Chromium logs these itself for each refused or failed request, which some tests cause on purpose. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

/** React's development build, used with E2E_USE_DEV, reports a native prop that victory-native sets. */
const VICTORY_PROP_LOG = /^React does not recognize .* accessibilityHint/;

/** A test fails when the app logs an error or throws. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (
        message.type() === 'error' &&
        ![NETWORK_LOG, VICTORY_PROP_LOG].some((log) => log.test(message.text()))
      )
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).last().click();

export async function submitAthleteNumber(page: Page, athleteId: string) {
  await page.getByRole('textbox', { name: 'Athlete number' }).fill(athleteId);
  await getButton(page, 'Continue').click();
}

/** Links through Welcome, which creates a new account, and waits for Home. */
export async function linkAthlete(page: Page, athleteId: string) {
  await page.goto('/');
  await submitAthleteNumber(page, athleteId);
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
}

export async function readSession(page: Page): Promise<{ token: string; userId: string }> {
  return JSON.parse(await page.evaluate(() => localStorage.getItem('secure/session.v1') ?? 'null'));
}

/** Calls the API as the page's account, to arrange data without the UI. */
export async function callApi(page: Page, method: string, path: string, data?: object) {
  const headers = { Authorization: `Bearer ${(await readSession(page)).token}` };
  const response = await page.request.fetch(API_URL + path, { method, headers, data });
  await expect(response).toBeOK();
  return response;
}

/** Calls one of the dev entry's routes that control the stand-in provider. */
export async function controlStandIn(
  request: APIRequestContext,
  method: string,
  path: string,
  data: object = {},
) {
  await expect(await request.fetch(`${API_URL}/dev${path}`, { method, data })).toBeOK();
}

/** Makes the matching API requests fail with a problem response. `path` is a glob. */
export function failRequests(page: Page, path: string, status: number, code: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(API_URL + path, (route) =>
    route.fulfill({ status, headers, json: { status, code, title: code } }),
  );
}

/** Leaves the matching API requests unanswered, to hold a loading state. */
export function stallRequests(page: Page, path: string) {
  return page.route(API_URL + path, () => {});
}

export function setPermission(page: Page, name: string, status: 'granted' | 'denied') {
  return page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    `preview.${name}`,
    status,
  ] as const);
}

/** Shows `content` to the preview's stand-in camera. */
export async function scanBarcode(page: Page, content: string) {
  await expect(getButton(page, 'Type it instead')).toBeVisible();
  await page.evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', text);
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, content);
}

/** Makes the API unreachable while the preview itself still loads. */
export function disconnectApi(page: Page) {
  return page.route(`${API_URL}/**`, (route) => route.abort());
}
