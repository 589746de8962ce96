import { resolve } from 'node:path';

import { type CDPSession, type Page, test } from '@playwright/test';

import { openScenario } from '../../e2e/app';
import { SHOTS } from './shots';
import { runSteps } from './steps';
import { LANGUAGES } from '@/i18n/language';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const TRANSITION_MS = 500;
const MIN_OVERFLOW_PT = 200;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
/** Shows the content below the fold of a scrolling screen. */
const TALL_PHONE = { ...SMALL_PHONE, height: 1704 };

type Phone = typeof LARGE_PHONE;

async function resizePage(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize({ width: phone.width, height: phone.height });
}

async function saveScreenshot(page: Page, name: string, { width, height }: Phone): Promise<void> {
  // Reanimated runs in JavaScript here, so Playwright cannot detect the end of an animation.
  await page.waitForTimeout(TRANSITION_MS);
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
    test(
      `${scenario}: ${Object.keys(shots).join(' ')}`,
      { tag: `@${language}` },
      async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await resizePage(page, session, LARGE_PHONE);
        await openScenario(page, scenario, { language, api: 'memory' });

        for (const [shotName, steps] of Object.entries(shots)) {
          const name = `${language}/${shotName}`;
          await runSteps(page, language, steps);
          await saveScreenshot(page, name, LARGE_PHONE);
          const phones = (await hasScrollOverflow(page))
            ? [SMALL_PHONE, TALL_PHONE]
            : [SMALL_PHONE];
          for (const phone of phones) {
            await resizePage(page, session, phone);
            await saveScreenshot(page, name, phone);
          }
          await resizePage(page, session, LARGE_PHONE);
        }
      },
    );
  }
}
