// Renders the files in assets/ from the brand mark. Run it with `npx tsx dev/assets/drawAppIcons.ts`.
import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../chromium';
import { brandMark } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's view box as a fraction of the icon's side. */
  markScale: number;
  color: string;
  hasGlow: boolean;
  hasBackground: boolean;
}

const NEON = { color: colors.accent, hasGlow: true, hasBackground: false };
// Android uses only the alpha channel of its monochrome and notification icons.
const SILHOUETTE = { color: '#FFFFFF', hasGlow: false, hasBackground: false };

const ICONS: IconSpec[] = [
  { ...NEON, fileName: 'icon.png', sizePx: 1024, markScale: 0.76, hasBackground: true },
  // Launchers may mask everything outside the central 61 % of an adaptive icon.
  { ...NEON, fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.5 },
  { ...SILHOUETTE, fileName: 'monochrome-icon.png', sizePx: 1024, markScale: 0.5 },
  { ...SILHOUETTE, fileName: 'notification-icon.png', sizePx: 96, markScale: 1 },
  { ...NEON, fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.62 },
  { ...NEON, fileName: 'favicon.png', sizePx: 48, markScale: 0.9, hasBackground: true },
];

function createIconHtml({ markScale, color, hasGlow, hasBackground }: IconSpec): string {
  const { viewBoxSize, path, strokeWidth, dot } = brandMark;
  const side = viewBoxSize / markScale;
  const origin = (viewBoxSize - side) / 2;
  const background = `radial-gradient(circle at 50% 38%, ${colors.raised}, ${colors.background} 75%)`;
  const mark = `
    <path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" />
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${color}" />`;
  return `
    <body style="margin: 0; background: ${hasBackground ? background : 'none'}">
      <svg viewBox="${origin} ${origin} ${side} ${side}" style="display: block">
        <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="3.4" /></filter>
        ${hasGlow ? `<g filter="url(#glow)" opacity="0.8">${mark}</g>` : ''}
        ${mark}
      </svg>
    </body>`;
}

async function drawAppIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void drawAppIcons();
