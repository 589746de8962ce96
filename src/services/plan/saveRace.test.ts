import { describe, expect, it } from 'vitest';

import { readTraining } from './readTraining';
import { deleteRace } from './deleteRace';
import { applyPlanAction } from './planActions';
import { saveRace } from './saveRace';
import { listPlanChanges } from '@/db/planChangeQueries';
import { getPlan } from '@/db/planQueries';
import { listRunSummaries } from '@/db/runQueries';
import { keptRestDays, sessions } from '@/db/schema/plan';
import { LEVEL_BASES } from '@/domain/raceSetup/prefill';
import type { AccountServices } from '@/services/appServices';
import { createDefaultSetup } from '@dev/plan/createDefaultSetup';
import { createTestServices } from '@dev/testing/createTestServices';
import { createTestTraining } from '@dev/testing/createTestTraining';

const createSetup = (date: string) =>
  createDefaultSetup({ distance: 'marathon', date, base: LEVEL_BASES.regular });

describe('saveRace', () => {
  it('stores a session for each of the 113 dates up to a race 112 days away', async () => {
    const services = await createTestServices();
    const race = saveRace(services, createSetup('2027-06-09'));
    expect(getPlan(services.db, race.id).sessions).toHaveLength(113);
  });

  it('stores the longest plan, of 728 days', async () => {
    const services = await createTestServices();
    const race = saveRace(services, createSetup('2029-02-14'));
    expect(getPlan(services.db, race.id).sessions).toHaveLength(729);
  });

  it('rejects a raceDate 27 days after today', async () => {
    const services = await createTestServices();
    expect(() => saveRace(services, createSetup('2027-03-16'))).toThrow(
      'raceDate must be 2027-03-17 to 2029-02-14, received 2027-03-16',
    );
  });

  it('records no change where the single-run cap shortens the new plan', async () => {
    const { services, race, readSession } = await createTestTraining({
      daysToRace: 111,
      setup: { base: { source: 'imported', weeklyKm: 60, longestRunKm: 20 } },
    });
    expect(readSession('2027-02-20')?.targetKm).toBeLessThan(20);
    expect(listPlanChanges(services.db, race.id)).toEqual([]);
  });

  it('makes the next race the current one', async () => {
    const { services } = await createTestTraining({ daysToRace: -1, leadDayCount: 34 });
    saveRace(services, createSetup('2027-06-09'));
    expect(readTraining(services).race.date).toBe('2027-06-09');
  });

  it('keeps the sessions of the race before', async () => {
    const { services, readPlan } = await createTestTraining({ daysToRace: -1, leadDayCount: 34 });
    saveRace(services, createSetup('2027-06-09'));
    expect(readPlan().sessions).toHaveLength(35);
  });
});

describe('saveRace on the day after a marathon', () => {
  async function listRunsOfNextPlan(isCompleted = true) {
    const { services } = await createTestTraining({
      daysToRace: -1,
      leadDayCount: 34,
      isCompleted: ({ type }) => isCompleted || type !== 'race',
    });
    const setup = { ...createSetup('2027-06-08'), base: LEVEL_BASES.experienced };
    const race = saveRace(services, setup);
    return getPlan(services.db, race.id).sessions.filter(({ type }) => type !== 'rest');
  }

  it('plans no run for 7 days after the marathon', async () => {
    const runs = await listRunsOfNextPlan();
    expect(runs.filter(({ date }) => date <= '2027-02-23')).toEqual([]);
  });

  it('plans only easy runs for 21 days after the marathon', async () => {
    const runs = await listRunsOfNextPlan();
    const types = runs.filter(({ date }) => date <= '2027-03-09').map(({ type }) => type);
    expect(new Set(types)).toEqual(new Set(['easy']));
  });

  it('plans no recovery where the marathon was not run', async () => {
    const runs = await listRunsOfNextPlan(false);
    expect(runs.some(({ date }) => date <= '2027-02-19')).toBe(true);
  });
});

describe('saveRace after an illness during the previous race', () => {
  async function createIllRunner() {
    const training = await createTestTraining();
    applyPlanAction(training.services, { kind: 'illnessStart' });
    training.clock.addDays(2);
    return training;
  }

  function saveNextRace(services: AccountServices) {
    const race = saveRace(services, { ...createSetup('2027-06-09'), runDays: [1, 2, 3, 5, 6, 0] });
    return getPlan(services.db, race.id).sessions[0];
  }

  it('prescribes rest where the race is replaced', async () => {
    const { services } = await createIllRunner();
    expect(saveNextRace(services)).toMatchObject({ type: 'rest', changeReason: 'illnessRest' });
  });

  it('prescribes rest where the race was deleted first', async () => {
    const { services } = await createIllRunner();
    deleteRace(services);
    expect(saveNextRace(services)).toMatchObject({ type: 'rest', changeReason: 'illnessRest' });
  });

  it('keeps the return days', async () => {
    const { services } = await createIllRunner();
    applyPlanAction(services, { kind: 'illnessEnd' });
    expect(saveNextRace(services)).toMatchObject({ type: 'easy', changeReason: 'illnessReturn' });
  });

  it('changes nothing once the return days are over', async () => {
    const { services, clock } = await createIllRunner();
    applyPlanAction(services, { kind: 'illnessEnd' });
    clock.addDays(3);
    expect(saveNextRace(services)?.changeReason).toBeNull();
  });
});

describe('deleteRace', () => {
  it('removes its sessions', async () => {
    const { services } = await createTestTraining();
    deleteRace(services);
    expect(services.db.select().from(sessions).all()).toEqual([]);
  });

  it('keeps the runs', async () => {
    const { services } = await createTestTraining();
    deleteRace(services);
    expect(listRunSummaries(services.db, '2027-02-15', '2027-02-16')).toHaveLength(2);
  });

  it('keeps the past rest days', async () => {
    const { services } = await createTestTraining();
    deleteRace(services);
    expect(services.db.select().from(keptRestDays).all().at(-1)).toEqual({ date: '2027-02-14' });
  });
});
