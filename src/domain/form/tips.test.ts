import { expect, it } from 'vitest';

import { selectTips } from './tips';

const evenContact = { differencePct: 2, marginPct: 12 };

it('targets 5 % more steps below 165 and flags a bounce above 6 %', () => {
  expect(selectTips({ cadence: 160, bouncePct: 7, contact: evenContact })).toEqual([
    { key: 'raiseCadence', cadence: 160, targetCadence: 168 },
    { key: 'reduceBounce', bouncePct: 7 },
  ]);
});

it('keeps a cadence of 165 and a bounce of 6 %', () => {
  expect(selectTips({ cadence: 165, bouncePct: 6, contact: evenContact })).toEqual([
    { key: 'keepCadence', cadence: 165 },
    { key: 'keepBounce', bouncePct: 6 },
  ]);
});

it.each([
  [10, 8, undefined],
  [14, 14, undefined],
  [29, 16, undefined],
  [11, 8, { key: 'unevenContact', differencePct: 11 }],
])('gives a difference of %d ± %d the symmetry tip %j', (differencePct, marginPct, expected) => {
  const contact = { differencePct, marginPct };
  expect(selectTips({ cadence: 170, bouncePct: 5, contact })[2]).toEqual(expected);
});
