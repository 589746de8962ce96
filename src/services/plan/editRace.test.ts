import { describe, expect, it } from 'vitest';

import { editRace, previewRaceEdit } from './editRace';
import { applyPlanAction, undoPlanAction } from './planActions';
import { readTraining } from './readTraining';
import { createTestTraining } from '@dev/testing/createTestTraining';

describe('editRace', () => {
  it.each(['2027-04-11', '2027-05-26'])('ends the stored plan on the new date %s', async (date) => {
    const { services, race, readPlan } = await createTestTraining();
    editRace(services, { ...race, date });
    expect(readPlan().sessions.at(-1)).toMatchObject({ date, type: 'race' });
  });

  it('leaves past sessions unchanged', async () => {
    const { services, race, readSession } = await createTestTraining();
    const yesterday = readSession('2027-02-16');
    editRace(services, { ...race, distance: 'half' });
    expect(readSession('2027-02-16')).toEqual(yesterday);
  });

  it('accepts an unchanged date that is now under 28 days away', async () => {
    const { services, race } = await createTestTraining({ daysToRace: 10, leadDayCount: 34 });
    editRace(services, { ...race, name: 'City Marathon' });
    expect(readTraining(services).race.name).toBe('City Marathon');
  });

  it('is undone exactly, with the edits that it discarded', async () => {
    const { services, race } = await createTestTraining();
    applyPlanAction(services, { kind: 'tuneUp', date: '2027-02-27', distanceKm: 10 });
    applyPlanAction(services, { kind: 'skip', date: '2027-02-20' });
    const before = readTraining(services);
    editRace(services, { ...race, date: '2027-04-11', runDays: [2, 4, 6] });
    undoPlanAction(services, { kind: 'raceEdit' });
    expect(readTraining(services)).toEqual(before);
  });
});

describe('undoRaceEdit', () => {
  it('does not restore an edit that was cancelled after the race edit', async () => {
    const { services, race } = await createTestTraining();
    const tuneUp = applyPlanAction(services, {
      kind: 'tuneUp',
      date: '2027-02-27',
      distanceKm: 10,
    });
    editRace(services, { ...race, date: '2027-04-11' });
    undoPlanAction(services, tuneUp);
    undoPlanAction(services, { kind: 'raceEdit' });
    expect(readTraining(services).edits).toEqual([]);
  });

  it('keeps a later skip when the race edit did not rebuild the plan', async () => {
    const { services, race, readSession } = await createTestTraining();
    editRace(services, { ...race, name: 'City Marathon' });
    applyPlanAction(services, { kind: 'skip', date: '2027-02-20' });
    undoPlanAction(services, { kind: 'raceEdit' });
    expect(readSession('2027-02-20').status).toBe('skipped');
  });
});

describe('previewRaceEdit', () => {
  it('stores nothing', async () => {
    const { services, race } = await createTestTraining();
    const before = readTraining(services);
    previewRaceEdit(services, { ...race, date: '2027-04-11' });
    expect(readTraining(services)).toEqual(before);
  });
});
