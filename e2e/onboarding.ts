import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getVisibleText, openApp, pressButton } from './app';

export function createEmail(): string {
  return `irmak-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await openApp(page);
  await pressButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
}

export async function connectHealth(page: Page): Promise<void> {
  await pressButton(page, 'Connect Apple Health');
  await expect(getVisibleText(page, /^Found \d+ runs$/)).toBeVisible();
  await pressButton(page, 'Continue');
}

export async function saveHalfMarathon(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Half marathon' }).click();
  await pressButton(page, /^Race date/);
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');
  await pressButton(page, /day,? 15 /);
  await pressButton(page, 'Save race');
}
