import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
// The default phone and scheme come last, so the test continues in the state that it began in.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
// Sheets and lists animate to a new layout from JavaScript, so no browser event marks the end.
const RESIZE_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 150;

/** Writes `screenshots/<name>.<width>-<scheme>.png` for each phone size and colour scheme. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
    await page.waitForTimeout(RESIZE_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}-${colorScheme}.png` });
    }
  }
}

/** Runs in the page. Approximates the phone's text size setting, ignoring `maxFontSizeMultiplier`. */
function scaleText(scale: number): void {
  const selector = ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])';
  const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (fontFamily.includes('material-community')) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
