import { expect, type Locator, type Page } from '@playwright/test';

import { findTextDefects } from './find-text-defects';

const OUTPUT_DIRECTORY = process.env.TEXT_SCALE
  ? `screenshots/text-${process.env.TEXT_SCALE}`
  : 'screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
// The default phone and scheme come last, so the test continues in the state that it began in.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
// Sheets and lists animate to a new layout from JavaScript, so no browser event marks the end.
const RESIZE_DURATION_MS = 500;
const STYLE_CHANGE_DURATION_MS = 150;

/**
 * Writes `screenshots/<name>.<width>-<scheme>.png` for each phone size and colour scheme.
 * `scrollTarget` is centred again at each size, because a resize changes its offset.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // A sheet measures its container only on a resize, so the insets must already apply.
    await page.waitForTimeout(STYLE_CHANGE_DURATION_MS);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DURATION_MS);
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    expect.soft(await page.evaluate(findTextDefects), `text of ${name}.${viewport.width}`).toEqual([]);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(STYLE_CHANGE_DURATION_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}-${colorScheme}.png` });
    }
  }
}
