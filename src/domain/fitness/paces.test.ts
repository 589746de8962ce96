import { describe, expect, it } from 'vitest';

import { createPaceGuide } from './paces';
import { createFitness, createRaceTarget } from '@dev/testing/workoutFixtures';

describe('createPaceGuide', () => {
  it('returns null without fitness, even with a goal time', () => {
    expect(createPaceGuide(createRaceTarget({ goalTimeSec: 14_400 }), null)).toBeNull();
  });

  it('gives the five zones at VDOT 40', () => {
    expect(createPaceGuide(createRaceTarget(), createFitness())?.zones).toEqual({
      1: { fastSecPerKm: 395, slowSecPerKm: 435 },
      2: { fastSecPerKm: 365, slowSecPerKm: 405 },
      3: { fastSecPerKm: 322, slowSecPerKm: 332 },
      4: { fastSecPerKm: 301, slowSecPerKm: 311 },
      5: { fastSecPerKm: 276, slowSecPerKm: 286 },
    });
  });

  it('keeps the habitual pace inside the easy range of a runner with no race result', () => {
    const fitness = createFitness({ vdot: 38.7, source: 'runs', habitualPaceSecPerKm: 360 });
    expect(createPaceGuide(createRaceTarget(), fitness)?.zones[2]).toEqual({
      fastSecPerKm: 355,
      slowSecPerKm: 395,
    });
  });

  it('takes race pace from a goal that fitness supports', () => {
    expect(
      createPaceGuide(createRaceTarget({ goalTimeSec: 14_400 }), createFitness())?.race,
    ).toEqual({ fastSecPerKm: 336, slowSecPerKm: 346 });
  });

  it('limits race pace to the fast end of the prediction', () => {
    expect(
      createPaceGuide(createRaceTarget({ goalTimeSec: 10_800 }), createFitness())?.race,
    ).toEqual({ fastSecPerKm: 317, slowSecPerKm: 327 });
  });
});
