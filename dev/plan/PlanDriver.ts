import { addLocalDays, MS_PER_MINUTE, type LocalDate } from '@/domain/calendar/localDate';
import { buildPlan } from '@/domain/plan/build/buildPlan';
import { listObsoleteEdits, rebuildPlan } from '@/domain/plan/build/rebuildPlan';
import { findSession, findWeek, isOpenRun } from '@/domain/plan/planSelectors';
import type { Race, RaceSetup } from '@/domain/plan/race';
import { reshapePlan } from '@/domain/plan/reshape/reshapePlan';
import type {
  Plan,
  PlanEdit,
  PlanEditDetails,
  ReshapeInput,
  Session,
  TrainingWeek,
} from '@/domain/plan/types';
import type { DayCheck } from '@/domain/readiness/types';
import type { RunSummary } from '@/domain/runs/types';

import { createTestRace } from './createTestRace';

const PACE_SEC_PER_KM = 360;
const DEFAULT_START_MIN = 7 * 60;

export function createRunSummary(
  id: string,
  date: LocalDate,
  distanceKm: number,
  startMin: number = DEFAULT_START_MIN,
): RunSummary {
  const durationSec = Math.round(distanceKm * PACE_SEC_PER_KM);
  return {
    id,
    source: 'health',
    start: Date.parse(date) + startMin * MS_PER_MINUTE,
    utcOffsetMin: 0,
    date,
    distanceKm,
    durationSec,
    elapsedSec: durationSec,
    avgHr: null,
    isEstimate: false,
  };
}

/** Holds the inputs of the plan engine in memory, and reshapes after each change to them. */
export class PlanDriver {
  input: ReshapeInput;
  private idCount = 0;

  constructor(race: Race, runs: RunSummary[] = []) {
    const easyPaceSecPerKm = PACE_SEC_PER_KM;
    const savedPlan = buildPlan({ race, easyPaceSecPerKm });
    this.input = {
      race,
      savedPlan,
      previousPlan: savedPlan,
      runs,
      dayChecks: [],
      edits: [],
      today: race.startDate,
      easyPaceSecPerKm,
    };
    this.update({});
  }

  get plan(): Plan {
    return this.input.previousPlan;
  }

  get today(): LocalDate {
    return this.input.today;
  }

  getSession(date: LocalDate = this.today): Session {
    const session = findSession(this.plan, date);
    if (!session) throw new RangeError(`date must be within the plan, received ${date}`);
    return session;
  }

  getWeek(date: LocalDate = this.today): TrainingWeek {
    const week = findWeek(this.plan, date);
    if (!week) throw new RangeError(`date must be within the plan, received ${date}`);
    return week;
  }

  update(changes: Partial<ReshapeInput>): this {
    const input = { ...this.input, ...changes };
    this.input = { ...input, previousPlan: reshapePlan(input) };
    return this;
  }

  /** Opens the app on `date`, without running in between. */
  openOn(date: LocalDate): this {
    return this.update({ today: date });
  }

  /** Runs every session as prescribed up to the day before `date`, then opens the app on `date`. */
  followUntil(date: LocalDate): this {
    while (this.today < date) {
      const session = this.getSession();
      const runs = isOpenRun(session) ? [this.createRun(session.targetKm)] : [];
      this.update({ runs: [...this.input.runs, ...runs], today: addLocalDays(this.today, 1) });
    }
    return this;
  }

  createRun(distanceKm: number, date: LocalDate = this.today, startMin?: number): RunSummary {
    return createRunSummary(`run-${++this.idCount}`, date, distanceKm, startMin);
  }

  addRun(distanceKm: number, date?: LocalDate, startMin?: number): RunSummary {
    const run = this.createRun(distanceKm, date, startMin);
    this.update({ runs: [...this.input.runs, run] });
    return run;
  }

  addEdit(details: PlanEditDetails): this {
    const edit: PlanEdit = { ...details, id: `edit-${++this.idCount}`, madeOn: this.today };
    return this.update({ edits: [...this.input.edits, edit] });
  }

  /** Merges `fields` into the day check of `fields.date`, or of today. */
  report(fields: Partial<DayCheck>): this {
    const date = fields.date ?? this.today;
    const { dayChecks } = this.input;
    const check: DayCheck = {
      date,
      restingHr: null,
      hrv: null,
      sleepMin: null,
      sleptBadly: false,
      niggle: null,
      readiness: 'unknown',
      ...dayChecks.find((other) => other.date === date),
      ...fields,
    };
    return this.update({ dayChecks: [...dayChecks.filter((other) => other.date !== date), check] });
  }

  editRace(changes: Partial<RaceSetup>): this {
    const { race: previousRace, edits, today } = this.input;
    const race = { ...previousRace, ...changes };
    const savedPlan = rebuildPlan({ ...this.input, race, previousRace });
    const obsoleteEdits = listObsoleteEdits(edits, today);
    return this.update({
      race,
      savedPlan,
      previousPlan: savedPlan,
      edits: edits.filter((edit) => !obsoleteEdits.includes(edit)),
    });
  }
}

/**
 * Follows the plan of `createTestRace` up to `date`. Its weeks 1–4 are 40, 44, 48.4 and 38.7 km.
 * Week 2 is Tuesday 01-12 easy 10, Thursday tempo 11.5, Saturday easy 7.1 and Sunday long 15.4.
 */
export function followTestPlan(date: LocalDate): PlanDriver {
  return new PlanDriver(createTestRace()).followUntil(date);
}
