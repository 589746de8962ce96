import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { runDevActions } from '../../e2e/app';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

export type Step = (page: Page, language: Language) => Promise<void>;

/** An i18n key, or a pattern for a name that consists of numbers. */
type ControlName = ParseKeys | RegExp;

/** Matches a name that starts with the key's text, with any value in its placeholders. */
function createNamePattern(name: ControlName, language: Language): RegExp {
  if (name instanceof RegExp) return name;
  const template = String(i18n.getResource(language, 'translation', name));
  const literals = template
    .split(/\{\{.+?\}\}/)
    .map((literal) => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));
  return new RegExp(`^${literals.join('.*')}(?!\\p{L})`, 'u');
}

function findControls(page: Page, name: RegExp): Locator {
  return page
    .getByRole('button', { name })
    .or(page.getByRole('radio', { name }))
    .or(page.getByRole('link', { name }))
    .or(page.getByRole('switch', { name }));
}

export function press(name: ControlName): Step {
  return (page, language) => findControls(page, createNamePattern(name, language)).first().click();
}

export function selectTab(key: ParseKeys): Step {
  return (page, language) =>
    page.getByRole('tab', { name: createNamePattern(key, language) }).click();
}

export function fillField(key: ParseKeys, value: string): Step {
  return (page, language) =>
    page.getByRole('textbox', { name: createNamePattern(key, language) }).fill(value);
}

export function waitForText(key: ParseKeys): Step {
  return (page, language) =>
    page.getByText(createNamePattern(key, language)).filter({ visible: true }).first().waitFor();
}

export function pressDevActions(...labels: string[]): Step {
  return (page) => runDevActions(page, ...labels);
}

export const closeSheet: Step = async (page, language) => {
  const sheet = page.getByRole('dialog').last();
  const name = await sheet.getAttribute('aria-label');
  await sheet.getByRole('button', { name: createNamePattern('common.close', language) }).click();
  await page.getByRole('dialog', { name: name ?? '', exact: true }).waitFor({ state: 'detached' });
};

/** Gives the photo picker a picture of the current screen. */
export const choosePhoto: Step = async (page, language) => {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await press('share.photo.choose')(page, language);
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
};

export async function runSteps(page: Page, language: Language, steps: Step[]): Promise<void> {
  for (const step of steps) await step(page, language);
}
