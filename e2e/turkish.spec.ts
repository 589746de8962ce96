import { flattenCatalog } from '@dev/testing/flattenCatalog';
import { expect, type Page, test } from '@playwright/test';

import { getVisibleText, openScenario, openTab, pressButton } from './app';
import { en } from '@/i18n/en';
import { tr } from '@/i18n/tr';

/** The scenario's runner typed this, so it is not interface text. */
const RACE_NAME = 'Spring Marathon';

/** Each tab, with a text that shows once its content has rendered. */
const TABS = [
  ['Bugün', 'Bu hafta'],
  ['Plan', '7. hafta'],
  ['Koşular', 'Geçen hafta'],
  ['Beslenme', 'Durakların'],
  ['İlerleme', 'Kişisel rekorlar'],
] as const;

/** Returns the catalog's text between placeholders, without surrounding punctuation. */
function listPhrases(catalog: object): string[] {
  return Object.values(flattenCatalog(catalog))
    .flatMap((text) => text.split(/{{.*?}}/))
    .flatMap((fragment) => fragment.match(/\p{L}.*\p{L}/u) ?? []);
}

function createPhrasePattern(phrase: string): RegExp {
  const escapedPhrase = phrase.replace(/[.*+?^$()[\]|\\]/g, '\\$&');
  return new RegExp(`(?<!\\p{L})${escapedPhrase}(?!\\p{L})`, 'iu');
}

const turkishText = listPhrases(tr).join('\n');

// Words that both languages use, such as `Plan` and `Pro`, are not English.
const englishPatterns = [...new Set(listPhrases(en))]
  .map(createPhrasePattern)
  .filter((pattern) => !pattern.test(turkishText));

/** Searches the visible text and the screen reader labels. */
async function findEnglishPhrases(page: Page): Promise<string[]> {
  const labels = await page
    .locator('[aria-label]')
    .filter({ visible: true })
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const text = [await page.locator('body').innerText(), ...labels]
    .join('\n')
    .replaceAll(RACE_NAME, '');
  return englishPatterns.flatMap((pattern) => text.match(pattern) ?? []);
}

test('acceptance 12: after selecting Turkish, no tab shows English text', async ({ page }) => {
  await openScenario(page, 'week-7');
  expect(await findEnglishPhrases(page)).toContain('This week');

  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(getVisibleText(page, 'Hesabı sil')).toBeVisible();
  expect(await findEnglishPhrases(page), 'Settings').toEqual([]);
  await pressButton(page, 'Geri');

  for (const [tab, content] of TABS) {
    await openTab(page, tab);
    await expect(getVisibleText(page, content)).toBeVisible();
    expect(await findEnglishPhrases(page), tab).toEqual([]);
  }
});
