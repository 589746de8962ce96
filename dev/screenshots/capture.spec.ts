import { resolve } from 'node:path';

import { type CDPSession, type Page, test } from '@playwright/test';

import { openScenario } from '../../e2e/app';
import { SHOTS } from './shots';
import { runSteps } from './steps';
import { LANGUAGES } from '@/i18n/language';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const IDLE_FRAME_COUNT = 12;
const ANIMATION_TIMEOUT_MS = 4000;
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

/** Reanimated animates by mutating styles, which Playwright's `animations` option does not detect. */
function waitForAnimations(page: Page): Promise<void> {
  return page.evaluate(
    async ({ requiredFrameCount, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (idleFrameCount < requiredFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        idleFrameCount += 1;
      }
      observer.disconnect();
    },
    { requiredFrameCount: IDLE_FRAME_COUNT, timeoutMs: ANIMATION_TIMEOUT_MS },
  );
}

async function saveScreenshot(page: Page, name: string, { width, height }: Phone): Promise<void> {
  await waitForAnimations(page);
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
      await resizePage(page, session, LARGE_PHONE);
      await openScenario(page, scenario, { language, api: 'memory' });

      for (const [shotName, steps] of Object.entries(shots)) {
        const name = `${language}/${shotName}`;
        await runSteps(page, language, steps);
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
