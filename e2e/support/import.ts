import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

export async function chooseSavedPage(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a saved page').click();
  await (
    await chooser
  ).setFiles({ name: 'results.html', mimeType: 'text/html', buffer: Buffer.from(content) });
}
