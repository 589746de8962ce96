import { describe, expect, it } from 'vitest';

import {
  describeWorkoutName,
  describeWorkoutReason,
  describeWorkoutSteps,
  describeWorkoutTarget,
  describeZone,
} from './describeWorkout';
import { createFormatter } from './formatter';
import { i18n } from './i18n';
import { createPaceGuide } from '@/domain/fitness/paces';
import { createWorkout } from '@/domain/workouts/createWorkout';
import {
  createFitness,
  createRaceTarget,
  createWorkoutRequest,
} from '@dev/testing/workoutFixtures';

const english = { t: i18n.getFixedT('en'), formatter: createFormatter('en', 'km') };
const englishMiles = { t: i18n.getFixedT('en'), formatter: createFormatter('en', 'mi') };
const turkish = { t: i18n.getFixedT('tr'), formatter: createFormatter('tr', 'km') };

const paces = createPaceGuide(createRaceTarget(), createFitness({ vdot: 50 }));
const intervals = createWorkout(
  createWorkoutRequest({ type: 'intervals', phase: 'build', phaseWeekIndex: 2 }),
);
const tempo = createWorkout(createWorkoutRequest({ type: 'tempo', phase: 'build' }));

describe('describeWorkoutName', () => {
  it('names repeats by count and length', () => {
    expect(describeWorkoutName(intervals, english)).toBe('5 × 800 m');
  });

  it('writes a decimal comma in Turkish', () => {
    expect(describeWorkoutName(tempo, turkish)).toBe('3 × 1,6 km tempo koşusu');
  });

  it('keeps track repeats in metres when the unit is miles', () => {
    expect(describeWorkoutName(tempo, englishMiles)).toBe('3 × 1600 m tempo');
  });

  it('names a beginner session by its times', () => {
    const workout = createWorkout(
      createWorkoutRequest({ runWalk: 'beginner', weekNumber: 1, targetKm: 3.2 }),
    );
    expect(describeWorkoutName(workout, english)).toBe('Run 1 min, walk 90 s');
  });
});

describe('describeWorkoutReason', () => {
  it('formats a distance parameter in the current unit', () => {
    const workout = createWorkout(
      createWorkoutRequest({ type: 'long', phase: 'peak', targetKm: 17 }),
    );
    expect(describeWorkoutReason(workout, englishMiles)).toBe(
      'The last 2.5 mi teach you to hold race pace on tired legs.',
    );
  });
});

describe('describeZone', () => {
  it('gives the number and the effort', () => {
    expect(describeZone(4, english)).toBe('Zone 4, comfortably hard');
  });
});

describe('describeWorkoutTarget', () => {
  it('gives the pace range of the work step', () => {
    expect(describeWorkoutTarget(tempo, paces, english)).toBe('4:10–4:20 /km');
  });

  it('gives an effort cue when paces is null', () => {
    expect(describeWorkoutTarget(tempo, null, english)).toBe('You can say a few words');
  });
});

describe('describeWorkoutSteps', () => {
  it('gives a pace for work and a cue for the recovery', () => {
    expect(describeWorkoutSteps(intervals, paces, english)[1]).toMatchObject({
      repeatCount: 5,
      steps: [
        { label: 'Fast', amount: '800 m', target: '3:50–4:00 /km', hasPace: true },
        { label: 'Recovery', amount: '400 m', target: 'Jog or walk', hasPace: false },
      ],
    });
  });
});
