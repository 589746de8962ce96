import { expect, it } from 'vitest';

import { parseDecimal } from './parseDecimal';

it.each(['70.5', '70,5', ' 70,5 ', '70, 5'])('parses "%s" as 70.5', (text) => {
  expect(parseDecimal(text)).toBe(70.5);
});

it.each(['', 'abc', '-5', '7 0', '1.000,5', '1e3'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
