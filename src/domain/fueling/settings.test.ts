import { expect, it } from 'vitest';

import { parseGelField } from './settings';

it.each([
  ['carbsG', '15', 15],
  ['carbsG', ' 22,5 G ', 22.5],
  ['carbsG', '60gr', 60],
  ['sodiumMg', '0', 0],
  ['sodiumMg', '400 mg', 400],
] as const)('parses %s "%s" as %d', (field, text, value) => {
  expect(parseGelField(field, text)).toEqual({ value });
});

it.each([
  ['carbsG', ' ', 'empty'],
  ['carbsG', 'two', 'notNumber'],
  ['carbsG', '14.9', 'outOfRange'],
  ['carbsG', '61', 'outOfRange'],
  ['sodiumMg', '-5', 'notNumber'],
  ['sodiumMg', '401', 'outOfRange'],
  ['sodiumMg', '0,1', 'saltGrams'],
] as const)('rejects %s "%s" with %s', (field, text, error) => {
  expect(parseGelField(field, text)).toEqual({ error });
});
