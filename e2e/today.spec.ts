import { expect, test, type Page } from '@playwright/test';

import { getVisibleText, openScenario, pressButton, runDevActions } from './app';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('acceptance 3: a 9.2 km health run completes a planned 10 km easy session', async ({
  page,
}) => {
  await openScenario(page, 'today-easy-10k');
  await expect(getButton(page, /, 10 km\. Open details/)).toBeVisible();

  await runDevActions(page, 'Run 9.2 km');

  await expect(getButton(page, /Easy 10 km, Done$/)).toBeVisible();
  await expect(getButton(page, /^9\.2\s*km\s*Planned: Easy 10 km$/)).toBeVisible();
  await expect(getButton(page, 'I did it')).toBeHidden();
});

test('acceptance 4: "Slept badly" reshapes a tempo session to an easy run with a reason', async ({
  page,
}) => {
  await openScenario(page, 'today-tempo');
  await expect(getButton(page, /Tempo .* km, Planned$/)).toBeVisible();

  await pressButton(page, 'Slept badly');

  await expect(getButton(page, /^Easy run, .* Open details/)).toBeVisible();
  await expect(getVisibleText(page, /^Reshaped$/)).toBeVisible();
  await expect(getVisibleText(page, /^You slept badly/)).toBeVisible();
  await expect(getVisibleText(page, /^Tempo .* km$/)).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
});

test('a sore niggle is previewed, followed up each morning and cleared', async ({ page }) => {
  await openScenario(page, 'today-tempo', { api: 'memory' });
  await pressButton(page, 'Log a niggle');
  await page.getByRole('radio', { name: /^Sore/ }).click();
  await expect(page.getByLabel(/^Today: Tempo .* becomes Rest$/)).toBeVisible();
  await pressButton(page, 'Update my plan');
  await expect(getVisibleText(page, 'Recovery comes first')).toBeVisible();

  await runDevActions(page, '+1 d');
  await pressButton(page, 'Still sore');
  await expect(getVisibleText(page, 'How is the niggle today?')).toBeHidden();

  await runDevActions(page, '+1 d', '+1 d');
  await expect(getVisibleText(page, /needs a physio or a doctor/)).toBeVisible();
  await pressButton(page, 'I walk pain-free');
  await expect(getVisibleText(page, 'Recovery comes first')).toBeHidden();
});

test('undoing a skip restores the run and the long run', async ({ page }) => {
  await openScenario(page, 'today-tempo', { api: 'memory' });
  await pressButton(page, 'Skip today');
  await page.getByRole('radio', { name: /^Skip it/ }).click();
  await pressButton(page, 'Skip this run');
  await expect(getButton(page, /Tempo .* km, Skipped$/)).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, /Tempo .* km, Planned$/)).toBeVisible();
  await expect(getButton(page, /Long .* km, Planned$/)).toBeVisible();
});

test('the session and its reason fit above the tab bar, also under a notice', async ({ page }) => {
  await openScenario(page, 'today-link', { api: 'memory' });
  const actions = await getButton(page, 'Slept badly').boundingBox();
  const tab = await page.getByRole('tab', { name: 'Today' }).boundingBox();
  expect(actions?.y).toBeLessThan(tab?.y ?? 0);
});
