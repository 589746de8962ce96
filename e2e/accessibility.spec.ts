import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { openScenario } from './app';
import { SHOTS } from '@dev/screenshots/shots';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Together, the shots of these scenarios visit every route. */
const SCENARIOS = [
  'week-7',
  'onboarding',
  'onboarding-denied',
  'trial-eligible',
  'health-denied',
  'form-checks',
  'camera-denied',
];

async function listBlockingViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the second page that axe otherwise opens to merge the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const scenario of SCENARIOS) {
  test(`the screens of ${scenario} have no serious accessibility violation`, async ({ page }) => {
    const shots = Object.entries(SHOTS[scenario] ?? {});
    expect(shots).not.toHaveLength(0);
    await openScenario(page, scenario, { api: 'memory' });

    for (const [shotName, steps] of shots) {
      for (const step of steps) await step(page, 'en');
      expect.soft(await listBlockingViolations(page), shotName).toEqual([]);
    }
  });
}
