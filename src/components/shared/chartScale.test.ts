import { describe, expect, it } from 'vitest';

import { listAxisTicks } from './chartScale';

describe('listAxisTicks', () => {
  it.each([
    [0, 1, [0, 1]],
    [0, 9, [0, 3, 6, 9]],
    [0, 44, [0, 20, 40]],
    [0, 72.5, [0, 20, 40, 60]],
    [0, 160, [0, 50, 100, 150]],
    [283, 371, [300, 330, 360]],
  ])('lists round ticks from %d to %d', (minValue, maxValue, expected) => {
    expect(listAxisTicks(minValue, maxValue)).toEqual(expected);
  });
});
