import type { Page } from '@playwright/test';

import { captureScreen, scrollScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { callApi, expect, getButton, linkAthlete, openTab, setPermission, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;

/** Replaces fields of the real cancellations response. */
function changeCancellations(page: Page, changes: object) {
  return page.route(`${API_URL}/cancellations`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

test('Event Detail of the cancelled home event', async ({ page }) => {
  await linkAthlete(page, 'A500');
  await getButton(page, /^Bushy Park is cancelled/).click();
  await expect(page.getByRole('heading', { name: 'Nearby instead' })).toBeVisible();
  await captureScreen(page, 'event-cancelled');

  await scrollScreen(page, 700);
  await captureScreen(page, 'event-history');
});

test('Event Detail of an event with a new letter', async ({ page }) => {
  await setPermission(page, 'location', 'granted');
  await linkAthlete(page, 'A500');
  await openTab(page, 'Map');
  await page.getByRole('checkbox', { name: 'New letter' }).click();
  await page.getByTestId('event-row').first().click();
  await getButton(page, 'Event details').click();
  await captureScreen(page, 'event-new-letter');
});

test('Event Detail of a closed event', async ({ page }) => {
  await linkAthlete(page, 'A600');
  const { results } = await (await callApi(page, 'GET', '/athletes/A600/results')).json();
  const { events } = await (await callApi(page, 'GET', '/events')).json();
  const activeIds = new Set(events.map(({ id }: { id: string }) => id));
  const { eventId } = results.find((result: { eventId: string }) => !activeIds.has(result.eventId));

  await page.goto(`/events/${encodeURIComponent(eventId)}`);
  await expect(page.getByText('This event has closed')).toBeVisible();
  await captureScreen(page, 'event-closed');
});

const CANCELLATION_STATES = {
  cancellations: {},
  'cancellations-outdated': { fetchedAt: new Date(Date.now() - 20 * HOUR_MS).toISOString() },
  'cancellations-empty': { cancellations: [] },
  'cancellations-unchecked': { cancellations: [], fetchedAt: null, providerStatus: 'refused' },
};

for (const [name, changes] of Object.entries(CANCELLATION_STATES)) {
  test(`Cancellations: ${name}`, async ({ page }) => {
    await changeCancellations(page, changes);
    await linkAthlete(page, 'A500');
    await callApi(page, 'POST', '/follows', { athleteId: 'A300' });
    await openTab(page, 'Map');
    await getButton(page, /^Cancellations/).click();
    await expect(page.getByRole('heading', { name: 'Cancellations', exact: true })).toBeVisible();
    await captureScreen(page, name);
  });
}
