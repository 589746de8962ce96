import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton } from './app';

test('an added run updates the week, the streak and the bests', async ({ page }) => {
  await openScenario(page, 'runs-empty', { api: 'memory' });
  await openTab(page, 'Progress');
  await pressButton(page, 'Add your first run');
  await page.getByLabel('Distance').fill('10');
  await page.getByLabel('Duration').fill('50');
  await pressButton(page, 'Save run');

  await expect(getVisibleText(page, '1 run · 50 min')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Current streak, 1 day' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^10K, 50:00, .*average pace$/ })).toBeVisible();
});

test('a personal best opens its run', async ({ page }) => {
  await openScenario(page, 'progress-first-run', { api: 'memory' });
  await openTab(page, 'Progress');
  await pressButton(page, /^5K, 29:10/);
  await expect(getVisibleText(page, '36:10')).toBeVisible();
});
