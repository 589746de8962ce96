import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton, runDevActions } from './app';

test('acceptance 7: 70 kg and a marathon in 3 days give 560 g per day', async ({ page }) => {
  await openScenario(page, 'fueling-carb-load');
  await expect(getVisibleText(page, 'Eat 560 g of carbs today')).toBeVisible();

  await openTab(page, 'Fueling');
  await openTab(page, 'Carb-load');

  await expect(getVisibleText(page, /^560\s*g per day$/)).toBeVisible();
  await expect(getVisibleText(page, /^Total\s*560 g$/)).toBeVisible();
});

test('acceptance 8: caffeineOk at 80 kg gives 200 mg in the final third', async ({ page }) => {
  await openScenario(page, 'fueling-caffeine');
  await openTab(page, 'Fueling');
  await expect(getVisibleText(page, /GOAL 4:00$/)).toBeVisible();

  const caffeineStop = page.getByRole('listitem').filter({ hasText: '200 mg caffeine' });
  await expect(caffeineStop).toHaveText(/^2:40\s*km 28\.5/);
  await page.getByRole('radio', { name: 'Distance' }).click();
  await expect(caffeineStop).toHaveText(/^km 28\.5\s*2:40/);
});

test('offline, a third comfortable log raises the race plan, which exports', async ({ page }) => {
  await openScenario(page, 'fueling-prompt', { api: 'memory' });
  await runDevActions(page, 'offline');
  await pressButton(page, 'Log my fuel');
  await page.getByRole('radio', { name: /^4 of 5/ }).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'How did fueling go?')).toBeHidden();

  await openTab(page, 'Fueling');
  await expect(getVisibleText(page, /^90 g\/h$/)).toBeVisible();

  await pressButton(page, 'Share race plan');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});
