import { describe, expect, it } from 'vitest';

import { parseWeightKg } from './weight';

describe('parseWeightKg', () => {
  it.each([
    ['70,5', 70.5],
    [' 70.5 ', 70.5],
    ['70 KG', 70],
    ['70.46', 70.5],
    ['30', 30],
    ['200', 200],
  ])('parses %j as %d kg', (text, weightKg) => {
    expect(parseWeightKg(text)).toEqual({ value: weightKg });
  });

  it.each([
    [' ', 'empty'],
    ['154 lb', 'notNumber'],
    ['7,0,5', 'notNumber'],
    ['29,9', 'outOfRange'],
    ['200.1', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseWeightKg(text)).toEqual({ error });
  });
});
