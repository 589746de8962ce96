import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton } from './app';

test('Add run keeps invalid input, and saves it once corrected', async ({ page }) => {
  await openScenario(page, 'health-denied');
  await openTab(page, 'Runs');
  await pressButton(page, 'Add run');
  await page.getByLabel('Distance').fill('0');
  await page.getByLabel('Duration').fill('51');
  await page.getByLabel('Average heart rate').fill('20');
  await pressButton(page, 'Save run');

  await expect(page.getByRole('alert')).toHaveText([
    'A run is at least 0.1 km.',
    'Enter 40 to 230, or leave it empty.',
  ]);
  await expect(page.getByLabel('Distance')).toHaveValue('0');
  await expect(page.getByLabel('Duration')).toHaveValue('51');

  await page.getByLabel('Distance').fill('8,5');
  await page.getByLabel('Average heart rate').fill('148');
  await pressButton(page, 'Save run');
  await expect(
    page.getByRole('button', { name: /^Added run, .*, 8\.5 km, 51 min, 6:00\/km/ }),
  ).toBeVisible();
});

test('the date sheet opens again after a tap on its backdrop closed it', async ({ page }) => {
  await openScenario(page, 'runs-empty', { api: 'memory' });
  await openTab(page, 'Runs');
  await pressButton(page, 'Add run');
  await pressButton(page, /^Date,/);
  await pressButton(page, 'Previous month');
  await page.mouse.click(195, 120);
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, /^Date,/);
  await pressButton(page, 'Monday 15 February 2027');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Monday 15 February 2027')).toBeVisible();
});

test('the list loads older weeks as it scrolls', async ({ page }) => {
  await openScenario(page, 'runs-history', { api: 'memory' });
  await openTab(page, 'Runs');
  await getVisibleText(page, 'LAST WEEK').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, '2–8 NOV 2026')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('deleting a run from Run Detail reopens its session', async ({ page }) => {
  await openScenario(page, 'week-7', { api: 'memory' });
  await openTab(page, 'Runs');
  await pressButton(page, /Tuesday 16 February 2027, [\d.]+ km, .*\/km/);
  await expect(getVisibleText(page, 'ONE THING TO TRY')).toBeVisible();
  await pressButton(page, 'Delete run');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVisibleText(page, /^1\srun\s·\s/)).toBeVisible();
  await openTab(page, 'Plan');
  await expect(getVisibleText(page, 'Missed')).toBeVisible();
});
