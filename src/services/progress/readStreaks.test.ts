import { describe, expect, it } from 'vitest';

import { generateRun } from '@dev/runs/generateRun';
import { createTestServices } from '@dev/testing/createTestServices';
import { createTestTraining, type TestTraining } from '@dev/testing/createTestTraining';
import { listDates, type LocalDate } from '@/domain/calendar/localDate';

import { applyPlanAction } from '../plan/planActions';
import { deleteRace } from '../plan/deleteRace';
import { connectHealth } from '../runs/connectHealth';
import { syncDay } from '../syncDay';
import { readStreaks } from './readStreaks';

async function importDailyRuns(dates: LocalDate[], today: LocalDate, timeZone = 'UTC') {
  const services = await createTestServices({ today, timeZone });
  services.health.addRuns(
    dates.map((date) =>
      generateRun({ kind: 'easy', date, distanceKm: 3, timeZone, startMinute: 30 }),
    ),
  );
  await connectHealth(services);
  return services;
}

/**
 * A plan followed since Monday 2027-02-08, with runs on Monday, Tuesday, Wednesday, Friday and
 * Saturday. Today is Wednesday 2027-02-17. The runs of the weekend before the plan make 11 days.
 */
function createTraining() {
  return createTestTraining({ daysToRace: 102 });
}

async function openOn({ clock, services }: TestTraining, date: LocalDate) {
  clock.setDate(date);
  await syncDay(services);
}

describe('readStreaks without a plan', () => {
  it('is 0 without runs', async () => {
    expect(readStreaks(await createTestServices())).toEqual({
      currentDayCount: 0,
      longestDayCount: 0,
    });
  });

  it.each([
    ['2027-02-17', 3],
    ['2027-02-18', 3],
    ['2027-02-19', 0],
  ])(
    'on %s, counts three runs up to 2027-02-17 as a current streak of %d',
    async (today, expected) => {
      const services = await importDailyRuns(listDates('2027-02-15', '2027-02-17'), today);
      expect(readStreaks(services)).toEqual({ currentDayCount: expected, longestDayCount: 3 });
    },
  );

  it('counts four dates across the start of daylight saving in London', async () => {
    const dates = listDates('2027-03-27', '2027-03-30');
    const services = await importDailyRuns(dates, '2027-03-30', 'Europe/London');
    expect(readStreaks(services)).toEqual({ currentDayCount: 4, longestDayCount: 4 });
  });

  it('continues across the year boundary', async () => {
    const services = await importDailyRuns(listDates('2026-12-30', '2027-01-02'), '2027-01-02');
    expect(readStreaks(services).currentDayCount).toBe(4);
  });
});

describe('readStreaks with a plan', () => {
  it('counts kept rest days', async () => {
    const { services } = await createTraining();
    expect(readStreaks(services).currentDayCount).toBe(11);
  });

  it('ends at midnight after a skipped run', async () => {
    const training = await createTraining();
    applyPlanAction(training.services, { kind: 'skip', date: '2027-02-17' });
    expect(readStreaks(training.services).currentDayCount).toBe(11);

    await openOn(training, '2027-02-18');
    expect(readStreaks(training.services)).toEqual({ currentDayCount: 0, longestDayCount: 11 });
  });

  it('does not start with a rest day alone', async () => {
    const training = await createTraining();
    await openOn(training, '2027-02-19');
    expect(training.readSession('2027-02-18')?.type).toBe('rest');
    expect(readStreaks(training.services).currentDayCount).toBe(0);
  });

  it('counts a run reshaped into a rest day', async () => {
    const training = await createTraining();
    applyPlanAction(training.services, { kind: 'niggle', niggle: 'sore' });
    await openOn(training, '2027-02-18');
    expect(training.readSession('2027-02-17')).toMatchObject({ type: 'rest', status: 'reshaped' });
    expect(readStreaks(training.services).currentDayCount).toBe(12);
  });

  it('counts the rest day of yesterday before the first sync of today', async () => {
    const { services, clock, health } = await createTraining();
    const options = { date: '2027-02-17', distanceKm: 9, timeZone: 'UTC', startMinute: 5 * 60 };
    health.addRuns([generateRun({ kind: 'easy', ...options })]);
    await syncDay(services);
    clock.setDate('2027-02-19');
    expect(readStreaks(services).currentDayCount).toBe(13);
  });

  it('is unchanged when the race is deleted', async () => {
    const { services } = await createTraining();
    deleteRace(services);
    expect(readStreaks(services)).toEqual({ currentDayCount: 11, longestDayCount: 11 });
  });

  it('is restored by a run that syncs the next day', async () => {
    const training = await createTraining();
    const distanceKm = 0.92 * (training.readSession('2027-02-17')?.targetKm ?? 0);
    await openOn(training, '2027-02-18');
    expect(readStreaks(training.services).currentDayCount).toBe(0);

    const options = { date: '2027-02-17', distanceKm, timeZone: 'UTC', startMinute: 22 * 60 + 30 };
    training.health.addRuns([generateRun({ kind: 'easy', ...options })]);
    await syncDay(training.services);
    expect(readStreaks(training.services).currentDayCount).toBe(12);
  });
});
