import { chromium } from '@playwright/test';

import { brandColors, gradients } from '@/constants/theme';
import { BRAND_MARK } from '@/domain/star-geometry';
import { findChromium } from '@/e2e/support/find-chromium';

interface IconDefinition {
  fileName: string;
  size: number;
  /** The mark's width as a fraction of the icon's. */
  markScale: number;
  markColor: string;
  hasBackground: boolean;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.7, markColor: brandColors.gold, hasBackground: true },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    markScale: 0.5,
    markColor: brandColors.gold,
    hasBackground: false,
  },
  {
    fileName: 'splash-icon.png',
    size: 1024,
    markScale: 0.9,
    markColor: brandColors.gold,
    hasBackground: false,
  },
  {
    fileName: 'notification-icon.png',
    size: 96,
    markScale: 0.95,
    markColor: brandColors.white,
    hasBackground: false,
  },
];

function buildIconHtml({ size, markScale, markColor, hasBackground }: IconDefinition): string {
  const background = hasBackground ? `linear-gradient(160deg, ${gradients.hero.join()})` : 'transparent';
  return `<body style="margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background}">
    <svg width="${size * markScale}" viewBox="0 0 100 100">
      <path d="${BRAND_MARK.strokePath}" fill="none" stroke="${markColor}"
        stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
      <path d="${BRAND_MARK.fillPath}" fill="${markColor}" />
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void generateIcons();
