import type { RaceDistance } from '../plan/race';
import { createSingleBlock, RACE_PACE_ZONE } from './blocks';
import { LONG_RUN_WALK_CYCLE, RUN_WALK_WEEK_COUNT } from './runWalkWorkouts';
import type { WorkoutReasonKey } from './textKeys';
import type { Workout, WorkoutRequest, WorkoutStep } from './types';

const RACE_REASONS: Record<RaceDistance, WorkoutReasonKey> = {
  '5k': 'race5k',
  '10k': 'race10k',
  half: 'raceHalf',
  marathon: 'raceMarathon',
};

const NOVICE_RACE_ZONE = 3;

export function createRaceWorkout(request: WorkoutRequest): Workout {
  const { targetKm, runWalk, raceDistance } = request;
  const name = { key: request.daysToRace > 0 ? 'tuneUp' : 'race' } as const;
  if (
    runWalk === 'longRuns' ||
    (runWalk === 'beginner' && request.runWalkProgress.level <= RUN_WALK_WEEK_COUNT)
  ) {
    const step: WorkoutStep = {
      kind: 'runWalk',
      distanceKm: targetKm,
      zone: 2,
      isRacePace: request.daysToRace === 0,
    };
    return {
      name,
      paceZone: 2,
      reason: { key: 'raceRunWalk', params: { ...LONG_RUN_WALK_CYCLE } },
      blocks: [{ repeatCount: 1, steps: [step] }],
    };
  }
  if (request.daysToRace > 0) {
    return {
      name,
      paceZone: 4,
      reason: { key: 'raceTuneUp' },
      blocks: [createSingleBlock('run', targetKm, 4)],
    };
  }
  const zone = request.isNoviceRace ? NOVICE_RACE_ZONE : RACE_PACE_ZONE[raceDistance];
  return {
    name,
    paceZone: zone,
    reason: { key: request.isNoviceRace ? 'raceNovice' : RACE_REASONS[raceDistance] },
    blocks: [
      { repeatCount: 1, steps: [{ kind: 'run', distanceKm: targetKm, zone, isRacePace: true }] },
    ],
  };
}
