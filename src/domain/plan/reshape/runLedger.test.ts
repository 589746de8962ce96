import { expect, it } from 'vitest';

import { RunLedger } from './runLedger';

/** Records `runsMeters` by day, and no running on the other days before `day`. */
function getCapMeters(day: number, runsMeters: Record<number, number>, reportedLongestKm?: number) {
  const ledger = new RunLedger(
    100,
    reportedLongestKm
      ? { source: 'selfReported', weeklyKm: 40, longestRunKm: reportedLongestKm }
      : null,
  );
  for (let other = -30; other < day; other++) {
    const meters = runsMeters[other];
    ledger.record(other, meters ? { totalMeters: meters, longestMeters: meters } : undefined);
  }
  return ledger.applySingleRunCap(day, 50_000);
}

const SHORT_RUNS = Object.fromEntries(Array.from({ length: 20 }, (_, index) => [index * 5, 2000]));

it.each([
  [10_000, 11_000],
  [25_000, 27_000],
  [2000, 3500],
])('caps the run after a longest run of %i m at %i m', (longestMeters, expected) => {
  expect(getCapMeters(3, { 0: longestMeters })).toBe(expected);
});

it.each([
  [31, 22_000],
  [32, 3500],
])('counts a run of day 1 on day %i for a cap of %i m', (day, expected) => {
  expect(getCapMeters(day, { ...SHORT_RUNS, 1: 20_000 })).toBe(expected);
});

it.each([
  [29, 15_400],
  [30, 3500],
])('counts a self-reported longest run on day %i for a cap of %i m', (day, expected) => {
  expect(getCapMeters(day, SHORT_RUNS, 14)).toBe(expected);
});

it.each([
  [40, 10_000],
  [69, 10_000],
  [70, 3500],
])('caps day %i, after a gap that ends on day 40, at %i m', (day, expected) => {
  const returnRuns = { 40: 2000, 45: 2000, 50: 2000, 55: 2000, 60: 2000, 65: 2000 };
  expect(getCapMeters(day, { 0: 20_000, ...returnRuns })).toBe(expected);
});
