import type { LocalDate } from '../calendar/localDate';
import { DEFAULT_PACE_SEC_PER_KM } from '../fitness/prediction';
import { requiresFuel } from '../fueling/carbRate';
import { createWorkout } from '../workouts/createWorkout';
import type { RunWalkProgress, WorkoutRequest } from '../workouts/types';
import { toKm } from './meters';
import { countWeekDays } from './planSelectors';
import { RACE_DISTANCE_KM, type Race } from './race';
import { isBeginner, isRunWalkWeek } from './runDays';
import { addRunWalkProgress } from './runWalkProgress';
import { GOAL_RACE_SLOT, type Slot } from './slots';
import type { Prescription, Session, TrainingWeek } from './types';

interface WeekContext {
  week: TrainingWeek;
  firstDay: number;
  phaseWeekIndex: number;
  /** A lead-in after a race edit takes the number of the week before it, to keep the progression. */
  progressionNumber: number;
  runWalkProgress: RunWalkProgress;
}

/** Turns slots into sessions. A `day` is an index into `slots`, which cover the whole plan. */
interface SessionFactory {
  createPrescription(day: number, slot: Slot): Prescription;
  createSession(day: number, date: LocalDate, slot: Slot): Session;
}

/** `runCounts` holds the days run in each of `weeks`. Without it, every week counts as completed. */
export function createSessionFactory(
  race: Race,
  weeks: readonly TrainingWeek[],
  slots: readonly Slot[],
  easyPaceSecPerKm: number | null,
  runCounts?: readonly number[],
): SessionFactory {
  const contextsByDay = listWeekContexts(weeks, runCounts);

  function getContext(day: number): WeekContext {
    const context = contextsByDay[day];
    if (!context)
      throw new RangeError(`day must be under ${contextsByDay.length}, received ${day}`);
    return context;
  }

  function createPrescription(day: number, slot: Slot): Prescription {
    const { week, firstDay, phaseWeekIndex, progressionNumber, runWalkProgress } = getContext(day);
    const { type } = slot;
    const targetKm = slot === GOAL_RACE_SLOT ? RACE_DISTANCE_KM[race.distance] : toKm(slot.meters);
    const workout = createWorkout({
      type,
      targetKm,
      raceDistance: race.distance,
      daysToRace: slots.length - 1 - day,
      weekNumber: progressionNumber,
      phase: week.phase,
      phaseWeekIndex,
      isStepBack: week.isStepBack,
      weekKm: week.plannedKm,
      typeIndex: slots.slice(firstDay, day).filter((other) => other.type === type).length,
      previousType: slots[day - 1]?.type ?? null,
      nextType: slots[day + 1]?.type ?? null,
      runWalk: selectRunWalk(race, runWalkProgress),
      runWalkProgress,
      isNoviceRace: isBeginner(race.base) && race.goalTimeSec === null,
      hasCovered5k:
        race.base.source === 'imported' && race.base.longestRunKm >= RACE_DISTANCE_KM['5k'],
      allowsIntensity: slot.allowsIntensity && week.number > 0,
    });
    return { type, targetKm, workout };
  }

  function createSession(day: number, date: LocalDate, slot: Slot): Session {
    const { type, targetKm, workout } = createPrescription(day, slot);
    const durationSec = targetKm * (easyPaceSecPerKm ?? DEFAULT_PACE_SEC_PER_KM);
    return {
      id: `${race.id}:${date}`,
      raceId: race.id,
      date,
      weekNumber: getContext(day).week.number,
      type,
      targetKm,
      workout,
      fuelPractice: type === 'long' && requiresFuel(durationSec),
      status: 'planned',
      runIds: [],
      original: null,
      changeReason: null,
    };
  }

  return { createPrescription, createSession };
}

function listWeekContexts(
  weeks: readonly TrainingWeek[],
  runCounts?: readonly number[],
): WeekContext[] {
  const contextsByDay: WeekContext[] = [];
  for (const { week, runWalkProgress } of addRunWalkProgress(weeks, runCounts)) {
    const previous = contextsByDay.at(-1);
    const continuesPhase = previous?.week.phase === week.phase && previous.progressionNumber > 0;
    const context = {
      week,
      firstDay: contextsByDay.length,
      phaseWeekIndex: continuesPhase ? previous.phaseWeekIndex + 1 : 0,
      progressionNumber: week.number || (previous?.progressionNumber ?? 0),
      runWalkProgress,
    };
    for (let count = countWeekDays(week); count > 0; count--) contextsByDay.push(context);
  }
  return contextsByDay;
}

function selectRunWalk(race: Race, { level }: RunWalkProgress): WorkoutRequest['runWalk'] {
  if (isRunWalkWeek(race.base, level)) return 'beginner';
  if (race.isRunWalk) return 'longRuns';
  // The week after run-walk is still a beginner's: it introduces continuous running.
  return isRunWalkWeek(race.base, level - 1) ? 'beginner' : 'none';
}
