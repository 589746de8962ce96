import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  applyPlanAction,
  listUndoableActions,
  previewPlanAction,
  undoPlanAction,
} from './planActions';
import { listDayChecks } from '@/db/dayCheckQueries';
import { listPlanChanges } from '@/db/planChangeQueries';
import { syncDay } from '@/services/syncDay';
import { createTestTraining } from '@dev/testing/createTestTraining';

describe('applyPlanAction', () => {
  it("stores today's tempo run as an easy run after sleptBadly", async () => {
    const { services, readSession } = await createTestTraining();
    applyPlanAction(services, { kind: 'sleptBadly' });
    expect(readSession('2027-02-17')).toMatchObject({
      type: 'easy',
      status: 'reshaped',
      original: { type: 'tempo' },
    });
  });

  it("records the change in today's history with its reason", async () => {
    const { services, race } = await createTestTraining();
    applyPlanAction(services, { kind: 'sleptBadly' });
    const [latest] = listPlanChanges(services.db, race.id);
    expect([latest.madeOn, latest.diff.sessions[0].reason]).toEqual(['2027-02-17', 'sleptBadly']);
  });

  describe('when a write fails halfway', () => {
    async function failAction() {
      const training = await createTestTraining();
      const planBefore = training.readPlan();
      training.services.db.run(
        sql`create trigger fail before insert on plan_changes begin select raise(abort, 'full'); end`,
      );
      expect(() => applyPlanAction(training.services, { kind: 'sleptBadly' })).toThrow();
      return { ...training, planBefore };
    }

    it('leaves the previous plan unchanged', async () => {
      const { readPlan, planBefore } = await failAction();
      expect(readPlan()).toEqual(planBefore);
    });

    it('does not store the report', async () => {
      const { services } = await failAction();
      expect(listDayChecks(services.db, '2027-02-17', '2027-02-17')[0].sleptBadly).toBe(false);
    });
  });
});

describe('previewPlanAction', () => {
  it('returns the changes that applying the action records', async () => {
    const { services, race } = await createTestTraining();
    const action = { kind: 'niggle', niggle: 'sore' } as const;
    const preview = previewPlanAction(services, action);
    applyPlanAction(services, action);
    expect(listPlanChanges(services.db, race.id)[0].diff).toEqual(preview);
  });

  it('stores nothing', async () => {
    const { services } = await createTestTraining();
    previewPlanAction(services, { kind: 'skip', date: '2027-02-17' });
    expect(listUndoableActions(services)).toEqual([]);
  });
});

describe.each([
  { kind: 'sleptBadly' },
  { kind: 'niggle', niggle: 'sore' },
  { kind: 'skip', date: '2027-02-17' },
  { kind: 'away', date: '2027-02-18', endDate: '2027-03-04', mode: 'rest' },
] as const)('undoPlanAction of $kind', (action) => {
  it('restores the plan exactly', async () => {
    const { services, readPlan } = await createTestTraining();
    const planBefore = readPlan();
    undoPlanAction(services, applyPlanAction(services, action));
    expect(readPlan()).toEqual(planBefore);
  });

  it('leaves no entry in the history', async () => {
    const { services, race } = await createTestTraining();
    undoPlanAction(services, applyPlanAction(services, action));
    expect(listPlanChanges(services.db, race.id)).toEqual([]);
  });
});

it('restores the earlier niggle of the day when a later report is undone', async () => {
  const { services, readPlan } = await createTestTraining();
  applyPlanAction(services, { kind: 'niggle', niggle: 'sore' });
  const planBefore = readPlan();
  undoPlanAction(services, applyPlanAction(services, { kind: 'niggle', niggle: 'mild' }));
  expect(readPlan()).toEqual(planBefore);
});

describe('listUndoableActions', () => {
  it("lists today's action", async () => {
    const { services } = await createTestTraining();
    applyPlanAction(services, { kind: 'sleptBadly' });
    expect(listUndoableActions(services)).toEqual([{ kind: 'sleptBadly' }]);
  });

  it("omits yesterday's action", async () => {
    const { services, clock } = await createTestTraining();
    applyPlanAction(services, { kind: 'skip', date: '2027-02-17' });
    clock.addDays(1);
    await syncDay(services);
    expect(listUndoableActions(services)).toEqual([]);
  });
});
