import { resolve } from 'node:path';

import { type CDPSession, type Page, test } from '@playwright/test';

import { openScenario } from '../../e2e/app';
import { SHOTS } from './shots';
import { waitForAnimations } from './waitForAnimations';
import { LANGUAGES } from '@/i18n/language';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const MIN_OVERFLOW_PT = 200;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
/** Shows the content below the fold of a scrolling screen. */
const TALL_PHONE = { ...SMALL_PHONE, height: 1704 };

type Phone = typeof LARGE_PHONE;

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
      await waitForAnimations(page);

      for (const [shotName, steps] of Object.entries(shots)) {
        const name = `${language}/${shotName}`;
        for (const step of steps) {
          await step(page, language);
          await waitForAnimations(page);
        }
        await saveScreenshot(page, name, LARGE_PHONE);
        const phones = (await hasScrollOverflow(page)) ? [SMALL_PHONE, TALL_PHONE] : [SMALL_PHONE];
        for (const phone of phones) {
          await resizePage(page, session, phone);
          await saveScreenshot(page, name, phone);
        }
        await resizePage(page, session, LARGE_PHONE);
      }
    });
  }
}
