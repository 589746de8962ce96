import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario, pressButton } from './app';

test('acceptance 5: a resting heart rate 6 bpm above average shows "Take it easy"', async ({
  page,
}) => {
  await openScenario(page, 'readiness-easy');

  await expect(getVisibleText(page, 'Take it easy')).toBeVisible();
  await expect(getVisibleText(page, 'Resting heart rate is 6 above usual')).toBeVisible();
  await expect(getVisibleText(page, 'Reshaped')).toBeVisible();
});

test('acceptance 6: three nights of data show "Not enough data yet"', async ({ page }) => {
  await openScenario(page, 'readiness-3-nights');

  await expect(getVisibleText(page, 'Not enough data yet')).toBeVisible();
  await expect(getVisibleText(page, '3 of 7 nights recorded')).toBeVisible();
});

test('a tap on the chart shows the value of that night', async ({ page }) => {
  await openScenario(page, 'readiness-easy', { api: 'memory' });
  await pressButton(page, /^Readiness: Take it easy/);
  await expect(getVisibleText(page, '56 bpm')).toBeVisible();

  await page.getByTestId('restingHr-plot').click({ position: { x: 4, y: 50 } });

  await expect(getVisibleText(page, 'Wed 3 Feb')).toBeVisible();
  await expect(getVisibleText(page, '56 bpm')).toBeHidden();
});
