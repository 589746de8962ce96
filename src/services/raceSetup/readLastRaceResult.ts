import { getToday } from '../clock';
import { readTrainingInputs, type PlanServices } from '../plan/readTraining';
import { getPlan } from '@/db/planQueries';
import { findCurrentRace } from '@/db/raceQueries';
import { countDaysBetween } from '@/domain/calendar/localDate';
import { MAX_RESULT_AGE_DAYS } from '@/domain/fitness/estimateFitness';
import { RACE_DISTANCE_KM, type RaceResult } from '@/domain/plan/race';
import { deriveAfterRaceState } from '@/domain/today/afterRace';

/** Returns the result of the current race where the runner finished it, for the next race's paces. */
export function readLastRaceResult(services: PlanServices): RaceResult | null {
  const { db, clock } = services;
  const race = findCurrentRace(db);
  if (!race) return null;
  const ageDays = countDaysBetween(race.date, getToday(clock));
  if (ageDays < 0 || ageDays > MAX_RESULT_AGE_DAYS) return null;

  const training = readTrainingInputs(services, race, getPlan(db, race.id));
  const { run, isFinished } = deriveAfterRaceState(training);
  if (!run || !isFinished) return null;
  return {
    date: race.date,
    distanceKm: RACE_DISTANCE_KM[race.distance],
    durationSec: run.durationSec,
  };
}
