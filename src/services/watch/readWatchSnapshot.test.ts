import { describe, expect, it } from 'vitest';

import { generateFakeNights } from '@dev/nights-fake';
import { generateRun } from '@dev/runs/generateRun';
import { followPlan, type TrainingSeed } from '@dev/scenarios/seedTraining';
import { createTestServices } from '@dev/testing/createTestServices';
import { createTestTraining, type TestTraining } from '@dev/testing/createTestTraining';
import { expireWatchSnapshot } from '@/domain/watch/expireWatchSnapshot';

import { getToday } from '../clock';
import { applyPlanAction } from '../plan/planActions';
import { deleteRace } from '../plan/deleteRace';
import { saveRace } from '../plan/saveRace';
import { syncDay } from '../syncDay';
import { readWatchSnapshot } from './readWatchSnapshot';

const HALF_ON_SUNDAY: TrainingSeed = {
  daysToRace: 4,
  leadDayCount: 34,
  setup: { distance: 'half', goalTimeSec: 6900 },
};

async function recordRun(
  { health, clock, services }: TestTraining,
  distanceKm: number,
  durationSec: number,
) {
  const date = getToday(clock);
  const run = generateRun({ kind: 'easy', date, distanceKm, timeZone: 'UTC' });
  health.addRuns([{ ...run, durationSec }]);
  clock.setDate(date, 14 * 60);
  await syncDay(services);
}

async function createRaceMorning() {
  const training = await createTestTraining(HALF_ON_SUNDAY);
  await followPlan(training, training.services, '2027-02-21');
  return training;
}

describe('readWatchSnapshot', () => {
  it('gives the date, readiness and session of a training day', async () => {
    const { services } = await createTestTraining();
    expect(readWatchSnapshot(services)).toMatchObject({
      date: '2027-02-17',
      readiness: 'go',
      daysToRace: 67,
      day: {
        kind: 'run',
        session: { type: 'tempo' },
        steps: [{ isWork: false }, { isWork: true }, { isWork: false }],
      },
    });
  });

  it('is unchanged by a JSON round trip', async () => {
    const snapshot = readWatchSnapshot((await createTestTraining()).services);
    expect(JSON.parse(JSON.stringify(snapshot))).toStrictEqual(snapshot);
  });

  it('shows the session that readiness eased', async () => {
    const { services, health } = await createTestTraining({ nightCount: 0 });
    health.addNights(generateFakeNights('2027-02-17', 15));
    health.addNights(generateFakeNights('2027-02-17', 1, { restingHr: 60 }));
    await syncDay(services);
    expect(readWatchSnapshot(services)).toMatchObject({
      readiness: 'restingHrHigh',
      day: { kind: 'run', session: { type: 'easy' } },
    });
  });

  it('has no readiness result and no session on a new date before the sync', async () => {
    const { services, clock } = await createTestTraining();
    clock.setDate('2027-02-18', 1);
    expect(readWatchSnapshot(services)).toMatchObject({
      date: '2027-02-18',
      readiness: 'noReading',
      day: { kind: 'outdated' },
    });
  });

  it('gives the next run on a rest day', async () => {
    const training = await createTestTraining();
    await followPlan(training, training.services, '2027-02-18');
    expect(readWatchSnapshot(training.services).day).toMatchObject({
      kind: 'rest',
      nextSession: { date: '2027-02-19', type: 'easy' },
    });
  });

  it('gives no next run during a sore niggle', async () => {
    const { services } = await createTestTraining();
    applyPlanAction(services, { kind: 'niggle', niggle: 'sore' });
    expect(readWatchSnapshot(services)).toMatchObject({
      readiness: 'recovering',
      day: { kind: 'rest', nextSession: null },
    });
  });

  it('gives the totals of the run that completed the session', async () => {
    const training = await createTestTraining();
    await recordRun(training, 13, 4200);
    expect(readWatchSnapshot(training.services).day).toMatchObject({
      kind: 'done',
      run: { distanceKm: 13, durationSec: 4200 },
    });
  });

  it('marks a skipped session', async () => {
    const { services } = await createTestTraining();
    applyPlanAction(services, { kind: 'skip', date: '2027-02-17' });
    expect(readWatchSnapshot(services).day).toMatchObject({
      kind: 'skipped',
      session: { type: 'tempo' },
    });
  });

  it('gives the goal and no countdown on race day', async () => {
    const { services } = await createRaceMorning();
    expect(readWatchSnapshot(services)).toMatchObject({
      daysToRace: null,
      day: { kind: 'raceDay', goalTimeSec: 6900, session: { targetKm: 21.0975 } },
    });
  });

  it.each([
    [21.2, 6800, 6800],
    [12, 4000, null],
  ])(
    'after %d km in %d s on race day, gives finishSec = %s',
    async (distanceKm, durationSec, finishSec) => {
      const training = await createRaceMorning();
      await recordRun(training, distanceKm, durationSec);
      training.clock.addDays(1);
      await syncDay(training.services);
      expect(readWatchSnapshot(training.services)).toMatchObject({
        readiness: null,
        day: { kind: 'afterRace', finishSec, recoveryStage: 'rest' },
      });
    },
  );

  it('keeps readiness without a race', async () => {
    const { services } = await createTestTraining();
    deleteRace(services);
    expect(readWatchSnapshot(services)).toEqual({
      date: '2027-02-17',
      readiness: 'go',
      daysToRace: null,
      day: { kind: 'noRace' },
    });
  });

  it('keeps a sore niggle after the race is deleted', async () => {
    const { services } = await createTestTraining();
    applyPlanAction(services, { kind: 'niggle', niggle: 'sore' });
    deleteRace(services);
    expect(readWatchSnapshot(services).readiness).toBe('recovering');
  });

  it('keeps an illness after the race is deleted', async () => {
    const { services } = await createTestTraining();
    applyPlanAction(services, { kind: 'illnessStart' });
    deleteRace(services);
    expect(readWatchSnapshot(services).readiness).toBe('recovering');
  });

  it.each([
    ['2027-02-17', 'rest', 'raceRecovery'],
    ['2027-02-24', 'run', 'go'],
    ['2027-02-25', 'rest', 'raceRecovery'],
    ['2027-03-11', 'rest', 'go'],
  ])('on %s, a %s day after a marathon, gives readiness = %s', async (date, kind, readiness) => {
    const training = await createTestTraining({ daysToRace: -1, leadDayCount: 34 });
    const { services, race, health } = training;
    saveRace(services, { ...race, date: '2027-06-13' });
    await followPlan(training, services, date);
    health.addNights(generateFakeNights(date, 15));
    await syncDay(services);
    expect(readWatchSnapshot(services)).toMatchObject({ readiness, day: { kind } });
  });

  it('has no last run for a free runner without runs', async () => {
    expect(readWatchSnapshot(await createTestServices()).day).toEqual({
      kind: 'free',
      lastRun: null,
    });
  });

  it('hides the plan and readiness after Pro lapses', async () => {
    const { services } = await createTestTraining({ account: { tier: 'lapsed' } });
    expect(readWatchSnapshot(services)).toMatchObject({
      readiness: null,
      daysToRace: null,
      day: { kind: 'free', lastRun: { date: '2027-02-16' } },
    });
  });
});

describe('expireWatchSnapshot', () => {
  it('drops the readiness and session of an earlier date', async () => {
    const snapshot = readWatchSnapshot((await createTestTraining()).services);
    expect(expireWatchSnapshot(snapshot, '2027-02-18')).toEqual({
      date: '2027-02-18',
      readiness: null,
      daysToRace: null,
      day: { kind: 'outdated' },
    });
  });
});
