import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { RACE_DISTANCES } from '../plan/race';
import { createWorkout } from './createWorkout';
import type { SessionType, Workout, WorkoutRequest, WorkoutStep } from './types';
import { createWorkoutRequest } from '@dev/testing/workoutFixtures';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };
const TOLERANCE_KM = 1e-5;

const WEEK_LAYOUTS: SessionType[][] = [
  ['rest', 'rest', 'rest', 'rest', 'rest', 'rest', 'rest'],
  ['rest', 'easy', 'rest', 'easy', 'rest', 'rest', 'long'],
  ['rest', 'tempo', 'rest', 'easy', 'rest', 'easy', 'long'],
  ['easy', 'rest', 'easy', 'intervals', 'rest', 'rest', 'long'],
  ['rest', 'easy', 'easy', 'tempo', 'rest', 'intervals', 'rest'],
  ['easy', 'intervals', 'easy', 'tempo', 'rest', 'easy', 'long'],
  ['rest', 'intervals', 'rest', 'easy', 'tempo', 'rest', 'long'],
  ['easy', 'easy', 'easy', 'easy', 'rest', 'easy', 'long'],
];

const weekFields = fc.record({
  raceDistance: fc.constantFrom(...RACE_DISTANCES),
  weekNumber: fc.integer({ min: 0, max: 30 }),
  phase: fc.constantFrom('base', 'build', 'peak', 'taper' as const),
  phaseWeekIndex: fc.integer({ min: 0, max: 12 }),
  isStepBack: fc.boolean(),
  weekKm: fc.integer({ min: 4, max: 150 }),
  runWalk: fc.constantFrom('none', 'none', 'beginner', 'longRuns' as const),
});

const anyRequest = fc
  .tuple(
    weekFields,
    fc.constantFrom('easy', 'long', 'tempo', 'intervals', 'race' as const),
    fc.integer({ min: 1, max: 450 }),
    fc.integer({ min: 0, max: 100 }),
  )
  .map(([week, type, tenthsKm, daysToRace]) =>
    createWorkoutRequest({ ...week, type, daysToRace, targetKm: tenthsKm / 10 }),
  );

function sumKm(workouts: Workout[], isCounted: (step: WorkoutStep) => boolean = () => true) {
  return workouts
    .flatMap((workout) => workout.blocks)
    .flatMap(({ repeatCount, steps }) =>
      steps.filter(isCounted).map((step) => repeatCount * step.distanceKm),
    )
    .reduce((sum, distanceKm) => sum + distanceKm, 0);
}

function createWeek(layout: SessionType[], week: Partial<WorkoutRequest> & { weekKm: number }) {
  return layout.map((type, index) =>
    createWorkout(
      createWorkoutRequest({
        ...week,
        type,
        targetKm: type === 'rest' ? 0 : week.weekKm * 0.35,
        typeIndex: layout.slice(0, index).filter((other) => other === type).length,
        previousType: layout.at(index - 1),
        nextType: layout[(index + 1) % layout.length],
      }),
    ),
  );
}

describe('createWorkout invariants', () => {
  it('returns positive steps that add up to targetKm', () => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        const workout = createWorkout(request);
        expect(sumKm([workout])).toBeCloseTo(request.targetKm, 5);
        expect(
          workout.blocks.flatMap((block) => block.steps).filter((step) => step.distanceKm <= 0),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['tempo', 0.12],
    ['intervals', 0.08],
  ] as const)('limits %s work to %f of weekKm', (type, share) => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        const workKm = sumKm([createWorkout({ ...request, type })], (step) => step.kind === 'work');
        expect(workKm).toBeLessThanOrEqual(request.weekKm * share + TOLERANCE_KM);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps 75 % of weekKm in zones 1–2', () => {
    fc.assert(
      fc.property(fc.constantFrom(...WEEK_LAYOUTS), weekFields, (layout, week) => {
        expect(sumKm(createWeek(layout, week), (step) => step.zone > 2)).toBeLessThanOrEqual(
          week.weekKm * 0.25 + TOLERANCE_KM,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays in zones 1–2 when allowsIntensity is false', () => {
    fc.assert(
      fc.property(
        anyRequest.filter((request) => request.type !== 'race'),
        (request) => {
          expect(
            sumKm([createWorkout({ ...request, allowsIntensity: false })], (step) => step.zone > 2),
          ).toBe(0);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives each day of a week a different reason', () => {
    fc.assert(
      fc.property(fc.constantFrom(...WEEK_LAYOUTS), weekFields, (layout, week) => {
        const isBeginnerLayout =
          layout.filter((type) => type !== 'rest').length <= 3 && !layout.includes('tempo');
        fc.pre(week.runWalk === 'beginner' ? isBeginnerLayout : week.weekKm >= 20);
        expect(new Set(createWeek(layout, week).map((workout) => workout.reason.key)).size).toBe(7);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createWorkout content', () => {
  it('surrounds repeats with a warm-up and a cool-down', () => {
    const workout = createWorkout(
      createWorkoutRequest({ type: 'intervals', phase: 'build', phaseWeekIndex: 2 }),
    );
    expect(workout.blocks).toMatchObject([
      { repeatCount: 1, steps: [{ kind: 'warmUp', distanceKm: 2.4 }] },
      {
        repeatCount: 5,
        steps: [
          { kind: 'work', distanceKm: 0.8, zone: 5 },
          { kind: 'recovery', distanceKm: 0.4 },
        ],
      },
      { repeatCount: 1, steps: [{ kind: 'coolDown', distanceKm: 1.6 }] },
    ]);
  });

  it('limits the warm-up to 3 km and ends with the surplus as an easy run', () => {
    const workout = createWorkout(createWorkoutRequest({ type: 'tempo', targetKm: 14 }));
    expect(workout.blocks.map(({ steps }) => [steps[0]?.kind, steps[0]?.distanceKm])).toEqual([
      ['warmUp', 3],
      ['work', 1],
      ['run', 6.2],
    ]);
  });

  it('separates the reason after last week’s tempo from the one after this week’s', () => {
    const reasonKeys = [97, 93].map(
      (daysToRace) =>
        createWorkout(createWorkoutRequest({ daysToRace, previousType: 'tempo' })).reason.key,
    );
    expect(reasonKeys).toEqual(['easyAfterHard', 'easyAfterTempo']);
  });

  it('rounds a continuous tempo down to 500 m', () => {
    const request = createWorkoutRequest({
      type: 'tempo',
      phase: 'build',
      phaseWeekIndex: 4,
      weekKm: 48,
    });
    expect(createWorkout(request).name).toEqual({
      key: 'tempo',
      params: { repeatCount: 1, distanceKm: 5.5 },
    });
  });

  it('lengthens tempo repeats through the base phase', () => {
    const repeatKm = [0, 1, 2].map(
      (phaseWeekIndex) =>
        createWorkout(createWorkoutRequest({ type: 'tempo', phaseWeekIndex })).name.params
          ?.distanceKm,
    );
    expect(repeatKm).toEqual([1, 1.2, 1.6]);
  });

  it('shortens the repeats of a session that was reduced', () => {
    const request = createWorkoutRequest({
      type: 'intervals',
      phase: 'build',
      phaseWeekIndex: 2,
      targetKm: 4,
    });
    expect(createWorkout(request).name.params).toEqual({ repeatCount: 4, distanceKm: 0.4 });
  });

  it('finishes a marathon peak long run at race pace', () => {
    const workout = createWorkout(
      createWorkoutRequest({ type: 'long', phase: 'peak', targetKm: 17.5 }),
    );
    expect(workout.blocks[1]?.steps).toEqual([
      { kind: 'work', distanceKm: 4, zone: 3, isRacePace: true },
    ]);
  });

  it('makes the hard session of race week a race-pace sharpener', () => {
    const request = createWorkoutRequest({
      type: 'tempo',
      phase: 'taper',
      daysToRace: 5,
      weekKm: 25,
      targetKm: 7,
    });
    expect(createWorkout(request)).toMatchObject({
      name: { key: 'racePaceRepeats', params: { repeatCount: 3, distanceKm: 1 } },
      reason: { key: 'sharpener' },
    });
  });

  it('progresses a beginner from 60 s of running to continuous running', () => {
    const runSec = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(
      (weekNumber) =>
        createWorkout(createWorkoutRequest({ runWalk: 'beginner', weekNumber, targetKm: 3.2 })).name
          .params?.runSec,
    );
    expect(runSec).toEqual([60, 90, 120, 120, 180, 240, 360, 360, 600, undefined]);
  });

  it('starts a beginner at 240 s of running when hasCovered5k is true', () => {
    const fields = { runWalk: 'beginner', hasCovered5k: true, targetKm: 3.2 } as const;
    const runSec = [1, 6, 7].map(
      (weekNumber) =>
        createWorkout(createWorkoutRequest({ ...fields, weekNumber })).name.params?.runSec,
    );
    expect(runSec).toEqual([240, 240, 360]);
  });

  it('closes with a shorter run where whole cycles would fall well short of targetKm', () => {
    const request = createWorkoutRequest({ runWalk: 'beginner', weekNumber: 9, targetKm: 3 });
    const steps = createWorkout(request).blocks.flatMap((block) => block.steps);
    expect(steps.map(({ kind, durationSec }) => [kind, durationSec])).toEqual([
      ['walk', 300],
      ['run', 600],
      ['walk', 60],
      ['run', 300],
      ['walk', 300],
    ]);
  });

  it('gives no countdown in weeks on the last long run', () => {
    const fields = { type: 'long', phase: 'peak', phaseWeekIndex: 2, weekKm: 20 } as const;
    const keys = [14, 7].map(
      (daysToRace) => createWorkout(createWorkoutRequest({ ...fields, daysToRace })).reason.key,
    );
    expect(keys).toEqual(['longCountdown', 'longRehearsal']);
  });

  it('gives the cycle in the reason of a run-walk race', () => {
    const { reason } = createWorkout(createWorkoutRequest({ type: 'race', runWalk: 'longRuns' }));
    expect(reason.params).toEqual({ runSec: 240, walkSec: 60 });
  });

  it.each(['long', 'race'] as const)(
    'makes a %s session run-walk when runWalk is longRuns',
    (type) => {
      const workout = createWorkout(createWorkoutRequest({ type, runWalk: 'longRuns' }));
      expect(workout.blocks[0]?.steps[0]?.kind).toBe('runWalk');
    },
  );
});
