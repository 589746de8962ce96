import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 8;
const ANIMATION_TIMEOUT_MS = 2000;

/** Reanimated animates by mutating styles, which Playwright's `animations` option does not detect. */
export function waitForAnimations(page: Page): Promise<void> {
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
