import { RACE_DISTANCE_KM, type Race, type RaceResult } from '../plan/race';
import type { PlanEdit } from '../plan/types';
import type { RunSummary } from '../runs/types';

/** A run further than this from a race's distance is a warm-up or a race not finished. */
const RACE_DISTANCE_TOLERANCE_RATIO = 0.1;

/** Lists the result given at set-up, and those of the tune-up races and goal race already run. */
export function listRaceResults(race: Race, edits: PlanEdit[], runs: RunSummary[]): RaceResult[] {
  const plannedRaces = [
    ...edits.filter((edit) => edit.kind === 'tuneUp'),
    { date: race.date, distanceKm: RACE_DISTANCE_KM[race.distance] },
  ];
  const racedRuns = runs.filter(
    (run) =>
      !run.isEstimate &&
      plannedRaces.some(
        ({ date, distanceKm }) =>
          run.date === date &&
          Math.abs(run.distanceKm - distanceKm) <= distanceKm * RACE_DISTANCE_TOLERANCE_RATIO,
      ),
  );
  return race.recentResult ? [race.recentResult, ...racedRuns] : racedRuns;
}
