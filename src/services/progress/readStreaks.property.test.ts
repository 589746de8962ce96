import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateRun } from '@dev/runs/generateRun';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { insertKeptRestDays } from '@/db/restDayQueries';
import { keptRestDays } from '@/db/schema/plan';
import { runs } from '@/db/schema/runs';
import { addLocalDays, listDates, type LocalDate } from '@/domain/calendar/localDate';

import { getToday } from '../clock';
import { connectHealth } from '../runs/connectHealth';
import { deleteRun } from '../runs/deleteRun';
import { importRuns } from '../runs/importRuns';
import { addManualRun, updateManualRun } from '../runs/saveManualRun';
import { readStreaks } from './readStreaks';

const START_DATE = '2026-12-26';
const DAY_COUNT = 12;
const END_DATE = addLocalDays(START_DATE, DAY_COUNT);

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['import', 'import', 'removeFromStore', 'add', 'edit', 'delete', 'rest', 'rest'] as const),
  ),
  date: fc.nat(DAY_COUNT - 1).map((dayOffset) => addLocalDays(START_DATE, dayOffset)),
  /** Selects a stored run or an `externalId`. Reusing an `externalId` moves its run. */
  runIndex: fc.nat(11),
  distanceKm: fc.constantFrom(5, 10),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(services: TestServices, operation: Operation) {
  const { kind, date, runIndex, distanceKm } = operation;
  const { db, health } = services;
  const externalId = `run-${runIndex}`;
  const manualRun = {
    date,
    distanceKm,
    durationSec: distanceKm * 345,
    startMinute: null,
    avgHr: null,
  };
  const storedRuns = db.select().from(runs).orderBy(runs.start, runs.recordingId).all();
  const storedRun = storedRuns[runIndex % storedRuns.length];

  if (kind === 'add') addManualRun(services, manualRun);
  if (kind === 'edit' && storedRun?.source === 'manual')
    updateManualRun(services, storedRun.id, manualRun);
  if (kind === 'delete' && storedRun) deleteRun(services, storedRun.id);
  if (kind === 'rest') insertKeptRestDays(db, [date]);
  if (kind === 'removeFromStore') health.deleteRun(externalId);
  if (kind === 'import') {
    const run = generateRun({ kind: 'easy', date, distanceKm, timeZone: 'UTC' });
    health.addRuns([{ ...run, externalId, recipe: undefined }]);
  }
  if (kind === 'import' || kind === 'removeFromStore') await importRuns(services);
}

/** The oracle: tests every pair of start and end dates against the stored runs and rest days. */
function computeExpectedStreaks({ db, clock }: TestServices) {
  const today = getToday(clock);
  const runDates = db
    .select()
    .from(runs)
    .all()
    .map(({ date }) => date);
  const restDates = db
    .select()
    .from(keptRestDays)
    .all()
    .map(({ date }) => date);
  const isStreak = (dates: LocalDate[]) =>
    dates.some((date) => runDates.includes(date)) &&
    dates.every((date) => runDates.includes(date) || restDates.includes(date));

  const allDates = listDates(START_DATE, today);
  const streaks = allDates
    .flatMap((_, startIndex) =>
      allDates.map((__, endIndex) => allDates.slice(startIndex, endIndex + 1)),
    )
    .filter(isStreak);
  const currentStreaks = streaks.filter(
    (dates) => dates.includes(today) || dates.includes(addLocalDays(today, -1)),
  );
  return {
    currentDayCount: Math.max(0, ...currentStreaks.map(({ length }) => length)),
    longestDayCount: Math.max(0, ...streaks.map(({ length }) => length)),
  };
}

describe('readStreaks', () => {
  it('equals a brute-force count after each write, on any date', async () => {
    const stepArbitrary = fc.tuple(operationArbitrary, fc.nat(DAY_COUNT + 1));
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
      async (steps) => {
        const services = await createTestServices();
        await connectHealth(services);
        for (const [operation, todayOffset] of steps) {
          services.clock.setDate(END_DATE);
          await applyOperation(services, operation);
          services.clock.setDate(addLocalDays(START_DATE, todayOffset));
          expect(readStreaks(services)).toEqual(computeExpectedStreaks(services));
        }
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 30 });
  }, 120_000);
});
