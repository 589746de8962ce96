import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../../calendar/localDate';
import { limitVolume, MIN_RUN_METERS, toVolume, type Volume } from '../guardrails';
import { floorMeters, sumMeters, toKm, toMeters } from '../meters';
import type { RaceSetup, TrainingBase } from '../race';
import { getFirstWeekStartDate } from '../raceDate';
import { MIN_RUN_DAY_COUNT } from '../runDays';
import type { Slot } from '../slots';
import type { TrainingWeek, WeekVolume } from '../types';
import { layOutLeadIn, layOutWeek } from './weekLayout';

interface WeekSchedule {
  weeks: TrainingWeek[];
  /** One slot for each date of `weeks`. */
  slots: Slot[];
}

/** Lays out `volumes` to end on race day, after a lead-in of the days left over from `startDate`. */
export function scheduleWeeks(
  setup: RaceSetup,
  startDate: LocalDate,
  volumes: readonly WeekVolume[],
  pastWeeks: readonly WeekVolume[],
): WeekSchedule {
  const firstStartDate = getFirstWeekStartDate(setup.date, volumes.length);
  const [firstVolume] = volumes;
  const schedule: WeekSchedule =
    firstVolume && startDate < firstStartDate
      ? scheduleLeadIn(setup, startDate, addLocalDays(firstStartDate, -1), firstVolume, pastWeeks)
      : { weeks: [], slots: [] };

  const earlierWeeks = [...pastWeeks];
  volumes.forEach((volume, index) => {
    const week = {
      ...volume,
      startDate: addLocalDays(firstStartDate, index * DAYS_PER_WEEK),
      endDate: addLocalDays(firstStartDate, (index + 1) * DAYS_PER_WEEK - 1),
      changeReason: null,
    };
    schedule.weeks.push(week);
    schedule.slots.push(...layOutWeek(setup, week, earlierWeeks));
    earlierWeeks.push(week);
  });
  return schedule;
}

function scheduleLeadIn(
  setup: RaceSetup,
  startDate: LocalDate,
  endDate: LocalDate,
  nextWeek: WeekVolume,
  pastWeeks: readonly WeekVolume[],
): WeekSchedule {
  const lastWeek = pastWeeks.at(-1);
  const currentLevel = lastWeek
    ? { weekMeters: toVolume(lastWeek).weekMeters }
    : getBaseLevel(setup.base);
  const volume = limitVolume(toVolume(nextWeek), currentLevel);
  const slots = layOutLeadIn(setup, { startDate, endDate }, volume, nextWeek.number);
  const week: TrainingWeek = {
    number: 0,
    startDate,
    endDate,
    phase: nextWeek.phase,
    isStepBack: false,
    plannedKm: toKm(sumMeters(slots)),
    longRunKm: 0,
    changeReason: null,
  };
  return { weeks: [week], slots };
}

function getBaseLevel(base: TrainingBase): Volume {
  return {
    weekMeters: Math.max(MIN_RUN_DAY_COUNT * MIN_RUN_METERS, floorMeters(toMeters(base.weeklyKm))),
    longRunMeters: Math.max(MIN_RUN_METERS, floorMeters(toMeters(base.longestRunKm))),
  };
}
