import { controlStandIn, expect, getButton, linkAthlete, openTab, test } from '../support/fixtures';

test('a published PB is celebrated once', async ({ page, request }) => {
  await linkAthlete(page, 'A1150');
  await expect(getButton(page, /^Alphabet: \d+ of/)).toBeVisible();
  const celebration = getButton(page, /^Well done/);
  await expect(celebration).toBeHidden();

  await controlStandIn(request, 'POST', '/athletes/A1150/results', { timeSeconds: 14 * 60 + 59 });
  await expect(celebration).toHaveAccessibleName(/New PB/);

  await page.reload();
  await expect(getButton(page, /^Alphabet: \d+ of/)).toBeVisible();
  await expect(celebration).toBeHidden();
});

test('a walk mark is stored on the server and counts towards the walk milestone', async ({ page }) => {
  await linkAthlete(page, 'A101');
  await getButton(page, /^Last result.*personal best/).click();
  const markResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await openTab(page, 'Walk');
  expect((await markResponse).status()).toBe(204);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Last result.* seconds?, walk,/)).toBeVisible();
  await getButton(page, /^Next milestone/).click();
  await expect(page.getByLabel(/^1 walk\. Next target 25/)).toBeVisible();
});
