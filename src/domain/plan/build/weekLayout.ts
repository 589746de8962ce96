import { DAYS_PER_WEEK, getWeekday, listDates } from '../../calendar/localDate';
import type { SessionType } from '../../workouts/types';
import { distributeDistance, PREFERRED_STEP_METERS } from '../distributeDistance';
import {
  countAllowedHardSessions,
  getMaxRunMeters,
  MIN_HARD_SESSION_METERS,
  TAPER_REFERENCE_WEEK_COUNT,
  toVolume,
  type Volume,
} from '../guardrails';
import { floorMeters, toMeters } from '../meters';
import { isHardType } from '../planSelectors';
import type { RaceSetup } from '../race';
import {
  getOffset,
  isRunWalkWeek,
  listHardOffsets,
  listRunOffsets,
  MIN_RUN_DAY_COUNT,
} from '../runDays';
import { REST_SLOT, type Slot } from '../slots';
import type { TrainingWeek, WeekVolume } from '../types';
import { layOutRaceWeek } from './raceWeekLayout';

const OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const DAY_BEFORE_LONG_RUN = 6;
const PREFERRED_MAX_RUN_RATIO = 0.9;
const MIN_DISTINCT_LONG_RUN_METERS = 8000;

/** Relative distances. An easy run shortens for each neighbouring run, most beside the long run. */
const WEIGHTS = {
  secondLongRun: 1.4,
  tempo: 1.25,
  intervals: 1.1,
  easy: 1.05,
  perAdjacentRun: -0.12,
  besideLongRun: -0.15,
};

/** Returns the 7 slots of a numbered week. `pastWeeks` are the numbered weeks before it. */
export function layOutWeek(
  setup: RaceSetup,
  week: TrainingWeek,
  pastWeeks: readonly WeekVolume[],
): Slot[] {
  const volume = toVolume(week);
  const runOffsets = listRunOffsets(setup, week.number);
  const hardCount = countHardSessions(setup, week, pastWeeks, runOffsets.length);
  if (week.endDate === setup.date) {
    return layOutRaceWeek(setup, week, getMaxRunMeters(volume, pastWeeks), hardCount > 0);
  }

  const hardOffsets = hardCount > 0 ? listHardOffsets(runOffsets).slice(-hardCount) : [];
  const types = OFFSETS.map((offset): SessionType => {
    if (!hardOffsets.includes(offset)) return selectPlainType(offset, runOffsets);
    if (hardOffsets.length === 1) return selectSingleHardType(setup, week);
    return offset === hardOffsets[0] ? 'intervals' : 'tempo';
  });
  const hasSecondLongRun = setup.distance === 'marathon' && week.phase === 'peak';
  const slotsByOffset = assignDistances(types, volume, hasSecondLongRun);

  const firstOffset = getOffset(getWeekday(week.startDate), setup.longRunDay);
  return [...slotsByOffset.slice(firstOffset), ...slotsByOffset.slice(0, firstOffset)];
}

/** Returns a slot for each date of a lead-in: the days of a week of `volume`, all easy. */
export function layOutLeadIn(
  setup: RaceSetup,
  { startDate, endDate }: Pick<TrainingWeek, 'startDate' | 'endDate'>,
  volume: Volume,
  nextWeekNumber: number,
): Slot[] {
  const runOffsets = listRunOffsets(setup, nextWeekNumber);
  const types = OFFSETS.map((offset) => selectPlainType(offset, runOffsets));
  const slotsByOffset = assignDistances(types, volume, false);
  return listDates(startDate, endDate).map((date) => {
    const slot = slotsByOffset[getOffset(getWeekday(date), setup.longRunDay)] ?? REST_SLOT;
    return slot.type === 'long' ? { ...slot, type: 'easy' } : slot;
  });
}

/** A taper keeps one hard session for a runner who had one in the month before it. */
function countHardSessions(
  setup: RaceSetup,
  week: WeekVolume,
  pastWeeks: readonly WeekVolume[],
  runCount: number,
): number {
  if (isRunWalkWeek(setup.base, week.number)) return 0;
  const countFor = ({ plannedKm }: WeekVolume) =>
    countAllowedHardSessions(toMeters(plannedKm), runCount);
  if (week.phase !== 'taper') return countFor(week);
  const recentWeeks = pastWeeks
    .filter(({ phase }) => phase !== 'taper')
    .slice(-TAPER_REFERENCE_WEEK_COUNT);
  return Math.max(countFor(week), recentWeeks.some((past) => countFor(past) > 0) ? 1 : 0);
}

function selectPlainType(offset: number, runOffsets: number[]): SessionType {
  if (offset === 0) return 'long';
  return runOffsets.includes(offset) ? 'easy' : 'rest';
}

/** Threshold work leads for the half and the marathon, and intervals for the shorter races. */
function selectSingleHardType({ distance }: RaceSetup, week: WeekVolume): SessionType {
  const isShortRace = distance === '5k' || distance === '10k';
  if (week.phase === 'base') return isShortRace && week.number % 3 === 0 ? 'intervals' : 'tempo';
  if (week.phase === 'build') return week.number % 2 === 0 ? 'tempo' : 'intervals';
  return isShortRace && !week.isStepBack ? 'intervals' : 'tempo';
}

/** `types` and the result are indexed by offset. */
function assignDistances(types: SessionType[], volume: Volume, hasSecondLongRun: boolean): Slot[] {
  const maxMeters = computeMaxRunMeters(types, volume);
  const distances = distributeDistance(
    volume.weekMeters - volume.longRunMeters,
    OFFSETS.map((offset) => ({
      weight: computeWeight(types, offset, hasSecondLongRun),
      maxMeters,
    })),
    MIN_RUN_DAY_COUNT - 1,
  );
  return types.map((type, offset) => {
    const meters = type === 'long' ? volume.longRunMeters : (distances[offset] ?? 0);
    if (meters === 0) return REST_SLOT;
    const isTooShort = isHardType(type) && meters < MIN_HARD_SESSION_METERS;
    return { type: isTooShort ? 'easy' : type, meters, allowsIntensity: true };
  });
}

/** Keeps the other runs clearly under the long run, as far as the week's distance allows. */
function computeMaxRunMeters(types: SessionType[], { weekMeters, longRunMeters }: Volume): number {
  if (longRunMeters < MIN_DISTINCT_LONG_RUN_METERS) return longRunMeters;
  const otherRunCount = types.filter((type) => type !== 'rest').length - 1;
  const meanMeters = (weekMeters - longRunMeters) / otherRunCount;
  const preferredMeters = Math.max(
    longRunMeters * PREFERRED_MAX_RUN_RATIO,
    meanMeters + PREFERRED_STEP_METERS,
  );
  return Math.min(longRunMeters, floorMeters(preferredMeters, PREFERRED_STEP_METERS));
}

function computeWeight(types: SessionType[], offset: number, hasSecondLongRun: boolean): number {
  const type = types[offset];
  if (type === 'tempo' || type === 'intervals') return WEIGHTS[type];
  if (type !== 'easy') return 0;
  if (hasSecondLongRun && offset === DAY_BEFORE_LONG_RUN) return WEIGHTS.secondLongRun;

  const neighbours = [types[offset - 1], types[(offset + 1) % DAYS_PER_WEEK]];
  return (
    WEIGHTS.easy +
    neighbours.filter((neighbour) => neighbour !== 'rest').length * WEIGHTS.perAdjacentRun +
    (neighbours.includes('long') ? WEIGHTS.besideLongRun : 0)
  );
}
