import { brandColors, gradients } from '@/constants/theme';

import { getDisplayArabic, type Source } from './source';
import { buildStarPath } from './star-geometry';

/** A4, in points. */
export const CERTIFICATE_PAGE_SIZE = { width: 595, height: 842 } as const;

/** The text of a certificate, shared by the screen and the PDF. */
export interface Certificate {
  days: number;
  title: string;
  keptBy: string;
  alias: string;
  ayah: Source;
  citation: string;
  dateLines: string[];
}

/** TrueType files in base64. The print view on iOS cannot load a local file. */
export type CertificateFonts = Record<'regular' | 'extraBold' | 'quran', string>;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildStyleSheet(fonts: CertificateFonts): string {
  const fontFaces = Object.entries(fonts).map(
    ([family, base64]) => `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`,
  );
  return `${fontFaces.join('\n')}
    @page { margin: 0; }
    * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html, body { height: 100%; overflow: hidden; }
    body {
      padding: 32px; background: linear-gradient(165deg, ${gradients.hero.join()});
      color: ${brandColors.mist}; font: 21px/1.5 regular, sans-serif; text-align: center;
    }
    main {
      height: 100%; padding: 32px 64px; border: 2px solid ${brandColors.gold}; border-radius: 20px;
      display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 10px;
    }
    h1, h2, text { font-family: extraBold, sans-serif; font-weight: normal; }
    h1 { margin-top: 20px; font-size: 50px; color: ${brandColors.white}; }
    h2 { font-size: 42px; color: ${brandColors.gold}; overflow-wrap: anywhere; }
    hr { width: 280px; margin: 24px 0 16px; border: 0; border-top: 1px solid ${brandColors.gold}; }
    p { white-space: pre-line; }
    p[lang='ar'] { margin-bottom: 12px; font: 36px/2.15 quran; color: ${brandColors.white}; }
    small, footer { font-size: 17px; }
    footer { margin-top: 32px; }`;
}

function buildMedalSvg(days: number): string {
  const [startColor, endColor] = gradients.gold;
  return `<svg width="190" height="190" viewBox="0 0 100 100">
    <linearGradient id="gold" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <path d="${buildStarPath(50, 50, 49)}" fill="url(#gold)"/>
    <circle cx="50" cy="50" r="29" fill="${brandColors.navy}"/>
    <text x="50" y="58.5" font-size="23" text-anchor="middle" fill="${brandColors.gold}">${days}</text>
  </svg>`;
}

export function buildCertificateHtml(certificate: Certificate, fonts: CertificateFonts): string {
  const { days, title, keptBy, alias, ayah, citation, dateLines } = certificate;
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${buildStyleSheet(fonts)}</style>
</head>
<body>
  <main>
    ${buildMedalSvg(days)}
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(keptBy)}</p>
    <h2 dir="auto">${escapeHtml(alias)}</h2>
    <hr>
    <p lang="ar" dir="rtl">${escapeHtml(getDisplayArabic(ayah))}</p>
    <p>${escapeHtml(ayah.translation)}</p>
    <small>${escapeHtml(citation)}</small>
    <footer>${dateLines.map(escapeHtml).join('<br>')}</footer>
  </main>
</body>
</html>`;
}
