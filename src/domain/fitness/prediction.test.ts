import { describe, expect, it } from 'vitest';

import { estimateFinishSec, isGoalSupported, predictFinishRange } from './prediction';
import { createFitness, createRaceTarget } from '@dev/testing/workoutFixtures';

function predictMinutes(weeklyKm: number) {
  const race = createRaceTarget({ base: { source: 'imported', weeklyKm, longestRunKm: 10 } });
  return Object.values(predictFinishRange(race, createFitness()) ?? {}).map((seconds) =>
    Math.round(seconds / 60),
  );
}

describe('predictFinishRange', () => {
  it('returns null without fitness', () => {
    expect(predictFinishRange(createRaceTarget(), null)).toBeNull();
  });

  it('brackets the 230-minute table time on 80 km a week', () => {
    expect(predictMinutes(80)).toEqual([226, 233]);
  });

  it('is slower and wider for a marathon on 30 km a week', () => {
    expect(predictMinutes(30)).toEqual([240, 261]);
  });
});

describe('isGoalSupported', () => {
  it('rejects a goal faster than the predicted range', () => {
    expect(isGoalSupported(createRaceTarget({ goalTimeSec: 12_600 }), createFitness())).toBe(false);
  });
});

describe('estimateFinishSec', () => {
  it('prefers the goal', () => {
    expect(estimateFinishSec(createRaceTarget({ goalTimeSec: 14_400 }), createFitness())).toEqual({
      durationSec: 14_400,
      source: 'goal',
    });
  });

  it('uses the middle of the prediction without a goal', () => {
    expect(estimateFinishSec(createRaceTarget({ distance: '5k' }), createFitness())).toEqual({
      durationSec: expect.closeTo(1446, -1),
      source: 'prediction',
    });
  });

  it('assumes 6:30/km without a goal or fitness', () => {
    expect(estimateFinishSec(createRaceTarget({ distance: '10k' }), null)).toEqual({
      durationSec: 3900,
      source: 'default',
    });
  });
});
