import { describe, expect, it } from 'vitest';

import { applyPlanAction } from '../plan/planActions';
import { readTraining } from '../plan/readTraining';
import { saveRace } from '../plan/saveRace';
import { previewEditedRace, previewNewRace } from './previewRaceSetup';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import { projectPlan } from '@/domain/raceSetup/projectPlan';
import { createDefaultSetup } from '@dev/plan/createDefaultSetup';
import { createTestServices } from '@dev/testing/createTestServices';

const setup = createDefaultSetup({
  distance: 'marathon',
  date: '2027-06-13',
  base: { source: 'selfReported', weeklyKm: 40, longestRunKm: 13 },
});

async function createSavedRace(savedSetup = setup) {
  const services = await createTestServices();
  saveRace(services, savedSetup);
  const training = readTraining(services);
  if (!training) throw new Error('saveRace stored no race');
  return { services, training };
}

describe('previewNewRace', () => {
  it('projects the plan that saving stores', async () => {
    const { services, training } = await createSavedRace();
    expect(previewNewRace(services, setup).projection).toEqual(
      projectPlan(setup, listActualWeeks(training)),
    );
  });

  it('offers no first run on a day of illness', async () => {
    const { services, training } = await createSavedRace();
    applyPlanAction(services, { kind: 'illnessStart' });
    const { firstRun } = previewNewRace(services, { ...setup, runDays: [1, 3, 5, 0] });
    expect(firstRun?.date).not.toBe(training.today);
  });

  it('predicts no finish without runs or a result', async () => {
    expect(previewNewRace(await createTestServices(), setup).finishRange).toBeNull();
  });

  it('assesses the goal against the typed race result', async () => {
    const recentResult = { date: '2027-02-01', distanceKm: 10, durationSec: 3600 };
    const preview = previewNewRace(await createTestServices(), {
      ...setup,
      recentResult,
      goalTimeSec: 12_600,
    });
    expect(preview.isGoalSupported).toBe(false);
  });

  it('gives each alternative the longest run that choosing it gives', async () => {
    const services = await createTestServices();
    const { alternatives } = previewNewRace(services, setup);
    expect(alternatives).toHaveLength(3);
    for (const { setup: candidate, projection } of alternatives) {
      expect(previewNewRace(services, candidate).projection.longestRunKm).toBe(
        projection.longestRunKm,
      );
    }
  });
});

describe('previewEditedRace', () => {
  it('predicts from a result whose distance alone was edited', async () => {
    const recentResult = { date: '2027-02-01', distanceKm: 5, durationSec: 2400 };
    const { services, training } = await createSavedRace({ ...setup, recentResult });
    const editedSetup = { ...setup, recentResult: { ...recentResult, distanceKm: 10 } };
    expect(previewEditedRace(services, training, editedSetup).finishRange).toEqual(
      previewNewRace(services, editedSetup).finishRange,
    );
  });

  it('projects the saved plan for an unchanged set-up', async () => {
    const { services, training } = await createSavedRace();
    expect(previewEditedRace(services, training, setup).projection).toEqual(
      previewEditedRace(services, training, { ...setup, name: 'Renamed' }).projection,
    );
  });

  it('stores nothing', async () => {
    const { services, training } = await createSavedRace();
    previewEditedRace(services, training, { ...setup, distance: 'half', date: '2027-07-03' });
    expect(readTraining(services)).toEqual(training);
  });
});
