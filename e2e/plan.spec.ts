import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton } from './app';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'week-7', { api: 'memory' });
  await openTab(page, 'Plan');
});

test("moves today's session to a free day", async ({ page }) => {
  await pressButton(page, /^Today .*tempo/);
  await pressButton(page, 'Move or swap');
  await pressButton(page, 'Update my plan');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Thu 18 .*tempo Reshaped/ })).toBeVisible();
});

test('undoes time away from the change history', async ({ page }) => {
  await pressButton(page, 'Adjust your plan');
  await pressButton(page, 'Plan time away');
  await pressButton(page, 'Last day');
  await pressButton(page, /21 February 2027/);
  await pressButton(page, 'Update my plan');
  await pressButton(page, 'Adjust your plan');
  await pressButton(page, 'See what changed');
  await page.getByRole('button', { name: 'Undo' }).first().click();
  await expect(getVisibleText(page, 'Nothing has changed')).toBeVisible();
});
