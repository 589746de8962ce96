import { expect, type Page, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton, runDevActions } from './app';

const ANALYSIS_TIMEOUT_MS = 30_000;

/** Films the fake camera's `scene`, skipping through the countdown and the recording. */
async function recordScene(page: Page, scene: string): Promise<void> {
  await page.clock.install();
  await openScenario(page, 'camera-denied', { api: 'memory' });
  await runDevActions(page, 'Camera granted', scene);
  await openTab(page, 'Runs');
  await pressButton(page, /^Form check/);
  await pressButton(page, 'Set up the camera');

  await pressButton(page, 'Start 10 s countdown');
  await expect(getVisibleText(page, 'Get into position')).toBeVisible();
  await page.clock.fastForward('10');
  await expect(getVisibleText(page, 'Keep running')).toBeVisible();
  await page.clock.fastForward('20');
}

test('acceptance 9: a denied camera shows the explainer and the Settings link', async ({
  page,
}) => {
  await openScenario(page, 'camera-denied');
  await openTab(page, 'Runs');
  await pressButton(page, /^Form check/);

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await pressButton(page, 'Open Settings');

  await runDevActions(page, 'Camera granted');
  await expect(page.getByRole('button', { name: 'Set up the camera' })).toBeVisible();
});

test('a recorded clip is analysed, listed and deleted', async ({ page }) => {
  await recordScene(page, 'treadmill');
  await expect(getVisibleText(page, /^172 steps a minute/)).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });

  await pressButton(page, 'Back');
  await pressButton(page, /^172 steps\/min/);
  await pressButton(page, 'Delete check');
  await pressButton(page, /^Delete$/);
  await expect(getVisibleText(page, 'See how you run')).toBeVisible();
  await expect(getVisibleText(page, /^172/)).toBeHidden();
});

test('a dark clip shows "Try again with more light"', async ({ page }) => {
  await recordScene(page, 'dim');
  await expect(getVisibleText(page, 'Try again with more light')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });

  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'Frame your whole body')).toBeVisible();
});
