import { resolve } from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { runDevActions } from '../../e2e/app';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

const PHOTO_PATH = resolve(__dirname, '../../assets/icon.png');

export type Step = (page: Page, language: Language) => Promise<void>;

/** Shots by scenario, then by name. A shot's steps start where the previous shot ended. */
export type ShotGroup = Record<string, Record<string, Step[]>>;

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
  const topLayer = page.locator('body, [role="dialog"]').last();
  return topLayer
    .getByRole('button', { name })
    .or(topLayer.getByRole('radio', { name }))
    .or(topLayer.getByRole('switch', { name }))
    .or(topLayer.getByRole('link', { name }));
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

/** Lets `advanceTimers` reach the timers that start after this step. */
export const installClock: Step = (page) => page.clock.install();

export function advanceTimers(durationSec: number): Step {
  return (page) => page.clock.fastForward(durationSec * MS_PER_SECOND);
}

export const closeSheet: Step = async (page, language) => {
  const sheet = page.getByRole('dialog').last();
  const name = await sheet.getAttribute('aria-label');
  await sheet.getByRole('button', { name: createNamePattern('common.close', language) }).click();
  await page.getByRole('dialog', { name: name ?? '', exact: true }).waitFor({ state: 'detached' });
};

export const choosePhoto: Step = async (page, language) => {
  const fileChooser = page.waitForEvent('filechooser');
  await press('share.photo.choose')(page, language);
  await (await fileChooser).setFiles(PHOTO_PATH);
};
