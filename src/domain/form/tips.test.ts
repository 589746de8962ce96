import { expect, it } from 'vitest';

import { selectTips } from './tips';

const evenContact = { differencePct: 2, marginPct: 12 };

it.each([
  [160, { key: 'raiseCadence', cadence: 160, targetCadence: 168 }],
  [165, { key: 'keepCadence', cadence: 165 }],
])('gives a cadence of %d the tip %j', (cadence, expected) => {
  expect(selectTips({ cadence, bouncePct: 5, contact: evenContact })[0]).toEqual(expected);
});

it.each([
  [7, 'reduceBounce'],
  [6, 'keepBounce'],
])('gives a bouncePct of %d the tip %s', (bouncePct, key) => {
  expect(selectTips({ cadence: 170, bouncePct, contact: evenContact })[1]).toEqual({
    key,
    bouncePct,
  });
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
