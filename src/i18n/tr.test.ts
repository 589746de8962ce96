import { flattenCatalog } from '@dev/testing/flattenCatalog';
import { expect, it } from 'vitest';

import { en } from './en';
import nativeEn from './native/en.json';
import nativeTr from './native/tr.json';
import { tr } from './tr';

const english = flattenCatalog({ ...en, native: nativeEn });
const turkish = flattenCatalog({ ...tr, native: nativeTr });

function listPlaceholders(strings: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(strings).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort() ?? []]),
  );
}

function findKeys(strings: Record<string, string>, pattern: RegExp) {
  return Object.keys(strings).filter((key) => pattern.test(strings[key] ?? ''));
}

it('has the keys and placeholders of the English catalog', () => {
  expect(listPlaceholders(turkish)).toEqual(listPlaceholders(english));
});

// Vowel harmony makes a suffix depend on how the value is pronounced.
it('attaches no suffix to a placeholder', () => {
  expect(findKeys(turkish, /\}\}[’\p{L}]/u)).toEqual([]);
});

it.each([
  ['English', english],
  ['Turkish', turkish],
])('uses only typographic apostrophes in %s', (_language, strings) => {
  expect(findKeys(strings, /['`´]/)).toEqual([]);
});
