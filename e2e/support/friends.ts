import type { Locator, Page } from '@playwright/test';

import { getButton } from './fixtures';

export const getFriendRow = (page: Page, name: string) => getButton(page, new RegExp(`^${name},`));

/** Starts on the Friends tab. */
export async function addFriend(page: Page, athleteId: string) {
  await getButton(page, 'Add friend').click();
  await page.getByRole('textbox', { name: 'Athlete number' }).fill(athleteId);
  await getButton(page, 'Follow').click();
}

/** Leaves the mouse button down. */
export async function dragRowLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 10 });
}
