import { describe, expect, it } from 'vitest';

import { generateRun } from '@dev/runs/generateRun';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createTestTraining } from '@dev/testing/createTestTraining';
import type { LocalDate } from '@/domain/calendar/localDate';
import { computeWeeklyAverageKm } from '@/domain/progress/weeklyTotals';

import { connectHealth } from '../runs/connectHealth';
import { deleteRun } from '../runs/deleteRun';
import { addManualRun } from '../runs/saveManualRun';
import { readProgress } from './readProgress';

function addRun(services: TestServices, date: LocalDate, distanceKm: number, paceSecPerKm = 300) {
  const durationSec = distanceKm * paceSecPerKm;
  return addManualRun(services, { date, distanceKm, durationSec, startMinute: null, avgHr: null })
    .run;
}

function listActiveWeeks(services: TestServices) {
  return readProgress(services).weeks.filter(({ runCount }) => runCount > 0);
}

describe('readProgress weeks', () => {
  it.each(['2027-02-15', '2027-02-21'])('lists 12 Monday-based weeks on %s', async (today) => {
    const { weeks } = readProgress(await createTestServices({ today }));
    expect(weeks).toHaveLength(12);
    expect([weeks[0]?.startDate, weeks[11]?.endDate]).toEqual(['2026-11-30', '2027-02-21']);
  });

  it('gives one bar for a week across the year boundary', async () => {
    const services = await createTestServices();
    addRun(services, '2026-12-31', 5);
    addRun(services, '2027-01-02', 7);
    expect(listActiveWeeks(services)).toEqual([
      {
        startDate: '2026-12-28',
        endDate: '2027-01-03',
        distanceKm: 12,
        durationSec: 3600,
        runCount: 2,
        longestRunKm: 7,
      },
    ]);
  });

  it('counts a run on Monday at 00:30 in Istanbul for the new week', async () => {
    const timeZone = 'Europe/Istanbul';
    const services = await createTestServices({ timeZone });
    services.health.addRuns([
      generateRun({ kind: 'easy', date: '2027-02-01', distanceKm: 5, timeZone, startMinute: 30 }),
    ]);
    await connectHealth(services);
    expect(listActiveWeeks(services)).toMatchObject([{ startDate: '2027-02-01', distanceKm: 5 }]);
  });

  it('starts a week on the Monday after the start of daylight saving', async () => {
    const services = await createTestServices({ today: '2027-03-30', timeZone: 'Europe/London' });
    addRun(services, '2027-03-28', 5);
    addRun(services, '2027-03-29', 7);
    expect(listActiveWeeks(services)).toMatchObject([
      { startDate: '2027-03-22', distanceKm: 5 },
      { startDate: '2027-03-29', distanceKm: 7 },
    ]);
  });

  it('has runs and no bars where the only run precedes the chart', async () => {
    const services = await createTestServices();
    addRun(services, '2026-11-29', 5);
    expect(readProgress(services).hasRuns).toBe(true);
    expect(listActiveWeeks(services)).toEqual([]);
  });

  it('averages the ended weeks since the first run', async () => {
    const services = await createTestServices();
    addRun(services, '2027-01-26', 10);
    addRun(services, '2027-02-09', 20);
    addRun(services, '2027-02-16', 40);
    expect(computeWeeklyAverageKm(readProgress(services).weeks)).toBe(10);
  });

  it('has no average before the first week with a run has ended', async () => {
    const services = await createTestServices();
    addRun(services, '2027-02-16', 5);
    expect(computeWeeklyAverageKm(readProgress(services).weeks)).toBeNull();
  });
});

describe('readProgress bests', () => {
  it('sets average-pace bests up to the distance of a run with totals only', async () => {
    const services = await createTestServices();
    const { id } = addRun(services, '2027-02-16', 6);
    expect(readProgress(services).bests).toMatchObject([
      { kind: 'set', distance: '1k', durationSec: 300, isAveragePace: true, runId: id },
      { kind: 'set', distance: '5k', durationSec: 1500, isAveragePace: true, runId: id },
      { kind: 'unset', distance: '10k' },
      { kind: 'unset', distance: 'half' },
      { kind: 'unset', distance: 'marathon' },
    ]);
  });

  it.each([
    ['2027-02-03', true],
    ['2027-02-02', false],
  ])('on 2027-02-17, gives a best of %s isNew = %s', async (date, isNew) => {
    const services = await createTestServices();
    addRun(services, date, 5);
    expect(readProgress(services).bests[0]).toMatchObject({ isNew });
  });

  it('falls back to the next fastest run after a deletion', async () => {
    const services = await createTestServices();
    addRun(services, '2027-02-01', 5, 330);
    deleteRun(services, addRun(services, '2027-02-16', 5, 280).id);
    expect(readProgress(services).bests[1]).toMatchObject({
      durationSec: 1650,
      date: '2027-02-01',
    });
  });

  it('awaits the race at its distance until race day has passed', async () => {
    const { services, clock } = await createTestTraining({ daysToRace: 109 });
    expect(readProgress(services).bests[4]).toEqual({
      kind: 'awaitingRace',
      distance: 'marathon',
      raceDate: '2027-06-06',
    });
    clock.setDate('2027-06-07');
    expect(readProgress(services).bests[4]).toEqual({ kind: 'unset', distance: 'marathon' });
  });
});

describe('readProgress streakDays', () => {
  it('distinguishes runs, kept rest days, missed days and today', async () => {
    const { services } = await createTestTraining({
      daysToRace: 102,
      isCompleted: ({ date }) => date !== '2027-02-12',
    });
    const kinds = readProgress(services).streakDays.map(({ kind }) => kind);
    expect(kinds).toEqual(['rest', 'none', 'run', 'rest', 'run', 'run', 'open']);
  });
});
