import { expect, it } from 'vitest';

import { computeSum } from '../math/statistics';
import { buildExampleDay } from './exampleDay';

const TARGETS_G = Array.from({ length: 1600 - 240 + 1 }, (_, index) => 240 + index);

it.each(['british', 'turkish'] as const)(
  'adds the %s day up to each target of 30-200 kg',
  (cuisine) => {
    const totalsG = TARGETS_G.map((targetG) =>
      computeSum(
        buildExampleDay(targetG, cuisine).flatMap(({ items }) => items.map(({ carbsG }) => carbsG)),
      ),
    );
    expect(totalsG).toEqual(TARGETS_G);
  },
);

it('converts portions to the amounts that a runner measures', () => {
  expect(buildExampleDay(560, 'turkish').find(({ name }) => name === 'dinner')?.items).toEqual([
    { food: 'pasta', amount: 400, carbsG: 120 },
    { food: 'sutlac', amount: 1, carbsG: 45 },
  ]);
});
