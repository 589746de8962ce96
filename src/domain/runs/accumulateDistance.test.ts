import { expect, it } from 'vitest';

import { accumulateDistance } from './accumulateDistance';

function accumulateIntervals(...intervals: [number, number, number][]) {
  return accumulateDistance(
    intervals.map(([startSec, endSec, distanceM]) => ({ startSec, endSec, distanceM })),
    600,
  ).map(({ elapsedSec, distanceM }) => [elapsedSec, distanceM]);
}

it('sorts intervals and holds the distance across a gap', () => {
  expect(accumulateIntervals([400, 600, 700], [0, 300, 1000])).toEqual([
    [300, 1000],
    [400, 1000],
    [600, 1700],
  ]);
});

it('counts a total written beside its laps once', () => {
  expect(accumulateIntervals([0, 300, 1000], [300, 600, 1000], [0, 600, 2000]).at(-1)).toEqual([
    600, 2000,
  ]);
});

it('prorates an interval that extends past the end of the run', () => {
  expect(accumulateIntervals([0, 570, 1900], [570, 630, 200]).at(-1)).toEqual([600, 2000]);
});

it('reads instantaneous samples as the distance since the previous one', () => {
  expect(accumulateIntervals([10, 10, 30], [20, 20, 30])).toEqual([
    [10, 30],
    [20, 60],
  ]);
});
