import { DAYS_PER_WEEK, getWeekday } from '../../calendar/localDate';
import { distributeDistance, type RunRequest } from '../distributeDistance';
import { MIN_HARD_DAYS_TO_RACE, MIN_HARD_SESSION_METERS } from '../guardrails';
import { toMeters } from '../meters';
import type { RaceSetup } from '../race';
import { getOffset, listHardOffsets, listRunOffsets } from '../runDays';
import { GOAL_RACE_SLOT, REST_SLOT, type Slot } from '../slots';
import type { WeekVolume } from '../types';

interface RaceWeekRun extends RunRequest {
  offset: number;
  daysToRace: number;
}

/** The days of race week that may hold a run. Runs shorten as the race nears. */
const RACE_WEEK_DAYS = [
  { daysToRace: 6, weight: 1, maxMeters: Infinity },
  { daysToRace: 5, weight: 1.1, maxMeters: Infinity },
  { daysToRace: 4, weight: 1, maxMeters: Infinity },
  { daysToRace: 3, weight: 0.8, maxMeters: 8000 },
  { daysToRace: 2, weight: 0.6, maxMeters: 5000 },
];

/** The days before the race on which the last hard session falls, best first. */
const SHARPENER_DAYS_TO_RACE = [4, 5, MIN_HARD_DAYS_TO_RACE, 6];

/** Lists race week up to two days before the race. A free day has a weight and a cap of 0. */
export function listRaceWeekRuns(
  setup: RaceSetup,
  weekNumber: number,
  maxRunMeters: number,
): RaceWeekRun[] {
  const runOffsets = listRunOffsets(setup, weekNumber);
  const raceWeekday = getWeekday(setup.date);
  return RACE_WEEK_DAYS.map(({ daysToRace, weight, maxMeters }) => {
    const offset = getOffset(raceWeekday + DAYS_PER_WEEK - daysToRace, setup.longRunDay);
    return runOffsets.includes(offset)
      ? { offset, daysToRace, weight, maxMeters: Math.min(maxMeters, maxRunMeters) }
      : { offset, daysToRace, weight: 0, maxMeters: 0 };
  });
}

export function layOutRaceWeek(
  setup: RaceSetup,
  week: WeekVolume,
  maxRunMeters: number,
  hasHardSession: boolean,
): Slot[] {
  const runs = listRaceWeekRuns(setup, week.number, maxRunMeters);
  const distances = distributeDistance(toMeters(week.plannedKm), runs, 1);

  // The first day borders on the week before, so only a regular hard day is known to be spaced.
  const hardOffsets = listHardOffsets(listRunOffsets(setup, week.number));
  const candidates = runs.filter(
    (run, index) =>
      (distances[index] ?? 0) >= MIN_HARD_SESSION_METERS &&
      (index > 0 || hardOffsets.includes(run.offset)),
  );
  const sharpenerDaysToRace = SHARPENER_DAYS_TO_RACE.find((daysToRace) =>
    candidates.some((run) => run.daysToRace === daysToRace),
  );
  const sharpenerType = setup.distance === '5k' ? 'intervals' : 'tempo';

  const slots = runs.map((run, index): Slot => {
    const meters = distances[index] ?? 0;
    if (meters === 0) return REST_SLOT;
    const isSharpener = hasHardSession && run.daysToRace === sharpenerDaysToRace;
    return { type: isSharpener ? sharpenerType : 'easy', meters, allowsIntensity: true };
  });
  return [...slots, REST_SLOT, GOAL_RACE_SLOT];
}
