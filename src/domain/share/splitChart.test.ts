import { expect, it } from 'vitest';

import type { RunSegment } from '../runs/types';
import { computeSplitChart } from './splitChart';

function createSplit(durationSec: number, overrides: Partial<RunSegment> = {}): RunSegment {
  return { distanceKm: 1, durationSec, avgHr: null, hasGpsJump: false, ...overrides };
}

const SPLITS = [createSplit(360), createSplit(300), createSplit(330)];

it('puts the fastest split at the top', () => {
  expect(computeSplitChart(SPLITS, 'km')).toEqual({
    levels: [0, 1, 0.5],
    fastestIndex: 1,
    fastestSecPerKm: 300,
  });
});

it('keeps an evenly paced run near the middle', () => {
  const splits = [createSplit(303), createSplit(300), createSplit(297)];
  expect(computeSplitChart(splits, 'km')?.levels).toEqual([0.4, 0.5, 0.6]);
});

it.each([
  ['a split with a GPS jump', createSplit(120, { hasGpsJump: true })],
  ['a short final sprint', createSplit(20, { distanceKm: 0.1 })],
])('does not report %s as the fastest', (_, split) => {
  expect(computeSplitChart([...SPLITS, split], 'km')?.fastestSecPerKm).toBe(300);
});

it('returns null for two splits', () => {
  expect(computeSplitChart(SPLITS.slice(1), 'km')).toBeNull();
});
