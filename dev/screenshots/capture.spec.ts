import { resolve } from 'node:path';

import { type CDPSession, type Page, test } from '@playwright/test';

import { openScenario } from '../../e2e/app';
import { SHOTS } from './shots';
import { waitForAnimations } from './waitForAnimations';
import { LANGUAGES } from '@/i18n/language';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const MIN_OVERFLOW_PT = 100;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
/** Shows the content below the fold of a scrolling screen. */
const TALL_PHONE = { ...SMALL_PHONE, height: 1704 };
const PORTRAIT_PHONES = [LARGE_PHONE, SMALL_PHONE] as const;
const LANDSCAPE_PHONES = [
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 568, height: 320, insets: {} },
] as const;

interface Phone {
  width: number;
  height: number;
  insets: { top?: number; bottom?: number; left?: number; right?: number };
}

async function resizePage(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  // A sheet reads the insets only when the window resizes, so they must change first.
  await waitForAnimations(page);
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await waitForAnimations(page);
}

async function saveScreenshot(page: Page, name: string, { width, height }: Phone): Promise<void> {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${width}x${height}.png` });
}

function hasScrollOverflow(page: Page): Promise<boolean> {
  return page.evaluate(
    (minOverflowPt) =>
      [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].some(
        (element) =>
          element.scrollHeight - element.clientHeight > minOverflowPt &&
          getComputedStyle(element).overflowY === 'auto',
      ),
    MIN_OVERFLOW_PT,
  );
}

for (const language of LANGUAGES) {
  for (const [scenario, shots] of Object.entries(SHOTS)) {
    test(`@${language} ${scenario}: ${Object.keys(shots).join(' ')}`, async ({ page }) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: LARGE_PHONE.insets });
      await openScenario(page, scenario, { language, api: 'memory' });

      for (const [shotName, steps] of Object.entries(shots)) {
        const name = `${language}/${shotName}`;
        const isLandscape = shotName.endsWith('-landscape');
        const [largePhone, smallPhone] = isLandscape ? LANDSCAPE_PHONES : PORTRAIT_PHONES;
        await resizePage(page, session, largePhone);
        for (const step of steps) {
          await step(page, language);
          await waitForAnimations(page);
        }
        await saveScreenshot(page, name, largePhone);
        await resizePage(page, session, smallPhone);
        await saveScreenshot(page, name, smallPhone);
        if (!isLandscape && !shotName.endsWith('-sheet') && (await hasScrollOverflow(page))) {
          await resizePage(page, session, TALL_PHONE);
          await saveScreenshot(page, name, TALL_PHONE);
        }
      }
    });
  }
}
