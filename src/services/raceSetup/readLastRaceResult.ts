import { readTraining, type PlanServices } from '../plan/readTraining';
import { countDaysBetween } from '@/domain/calendar/localDate';
import { MAX_RESULT_AGE_DAYS } from '@/domain/fitness/estimateFitness';
import { RACE_DISTANCE_KM, type RaceResult } from '@/domain/plan/race';
import { deriveAfterRaceState } from '@/domain/today/afterRace';

/** Returns the result of the current race where the runner finished it, for the next race's paces. */
export function readLastRaceResult(services: PlanServices): RaceResult | null {
  const training = readTraining(services);
  if (!training) return null;
  const { race, today } = training;
  const { run, isFinished } = deriveAfterRaceState(training);
  if (!run || !isFinished || countDaysBetween(race.date, today) > MAX_RESULT_AGE_DAYS) return null;
  return {
    date: race.date,
    distanceKm: RACE_DISTANCE_KM[race.distance],
    durationSec: run.durationSec,
  };
}
