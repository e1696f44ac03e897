import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const ANIMATION_DURATION_MS = 900;
const RELAYOUT_DURATION_MS = 450;
const SHEET_GAP = 16;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 16 } };

const VARIANTS = [
  { suffix: 'light', phone: LARGE_PHONE, colorScheme: 'light', textScale: 1 },
  { suffix: 'dark', phone: LARGE_PHONE, colorScheme: 'dark', textScale: 1 },
  { suffix: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark', textScale: 1 },
  { suffix: 'small-light-130', phone: SMALL_PHONE, colorScheme: 'light', textScale: 1.3 },
] as const;

type Variant = (typeof VARIANTS)[number];

/** Imitates the system text size. Tab labels, SVG text and the largest figures do not scale on a phone either. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('div[dir], h1[dir], input')].filter(
      (element) => !element.closest('[role=tab]:has(svg)'),
    );
    for (const { style } of elements) style.fontSize = style.lineHeight = '';
    if (scale === 1) return;
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes.filter((size) => size.fontSize < 60)) {
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, textScale);
}

async function applyVariant(page: Page, { phone, colorScheme, textScale }: Variant) {
  const devTools = await page.context().newCDPSession(page);
  // The preview measures its safe-area frame when the insets change, so the size comes first.
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await scaleText(page, textScale);
  if (textScale !== 1) await page.waitForTimeout(RELAYOUT_DURATION_MS);
}

/** Lists the rendered controls that have no spoken label or are smaller than 44 points. */
function findInaccessibleControls(page: Page) {
  return page
    .locator('[role=button], [role=tab], [role=checkbox], [role=radio], [role=link]')
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { offsetWidth, offsetHeight, textContent, ariaLabel } = control as HTMLElement;
        if (offsetWidth === 0 || control.closest('[aria-hidden=true]')) return [];
        const label = ariaLabel || textContent;
        return label && Math.min(offsetWidth, offsetHeight) >= 44
          ? []
          : [`"${label}" ${offsetWidth}x${offsetHeight}`];
      }),
    );
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, and all variants side by side as
 * screenshots/<name>.png. Fails the test on a control that is unlabelled or too small.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const layers = [];
  let left = SHEET_GAP;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const input = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.suffix, `${name}.png`),
      scale: 'css',
    });
    expect.soft(await findInaccessibleControls(page), `${name} (${variant.suffix})`).toEqual([]);
    layers.push({ input, left, top: SHEET_GAP });
    left += variant.phone.width + SHEET_GAP;
  }
  await applyVariant(page, VARIANTS[0]);

  const height = LARGE_PHONE.height + 2 * SHEET_GAP;
  await sharp({ create: { width: left, height, channels: 3, background: '#A1A1AA' } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/** Scrolls the screen's main list by `distance` points. */
export async function scrollScreen(page: Page, distance: number) {
  await page.mouse.move(195, 560);
  await page.mouse.wheel(0, distance);
}
