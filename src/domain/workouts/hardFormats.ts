import { DAYS_PER_WEEK } from '../calendar/localDate';
import type { RaceDistance } from '../plan/race';
import { getCyclicItem } from './blocks';
import type { Phase, WorkoutRequest } from './types';

/** The shape of a hard session, before it is fitted to the session's distance. */
export interface HardFormat {
  /** The preferred length of one repeat. */
  repeatMeters: number;
  isRacePace: boolean;
  /** The share of the largest allowed amount of work that this week uses. */
  workRatio: number;
}

/** A repeat length that stands for one unbroken effort. */
export const CONTINUOUS = Infinity;

type RepeatLengths = Record<RaceDistance, Record<Phase, readonly [number, ...number[]]>>;

// Lists have three entries, so that a plan which alternates tempo and intervals still visits each.
const TEMPO_REPEAT_METERS: RepeatLengths = {
  '5k': {
    base: [600, 800, 1000],
    build: [1000, 1200, CONTINUOUS],
    peak: [1600, CONTINUOUS, CONTINUOUS],
    taper: [800],
  },
  '10k': {
    base: [800, 1000, 1200],
    build: [1200, 1600, CONTINUOUS],
    peak: [1600, CONTINUOUS, 2000],
    taper: [1000],
  },
  half: {
    base: [800, 1000, 1200],
    build: [1600, 2000, CONTINUOUS],
    peak: [2000, CONTINUOUS, 3000],
    taper: [1600],
  },
  marathon: {
    base: [1000, 1200, 1600],
    build: [1600, CONTINUOUS, 2000],
    peak: [3000, CONTINUOUS, CONTINUOUS],
    taper: [2000, 1600],
  },
};

const INTERVAL_REPEAT_METERS: RepeatLengths = {
  '5k': { base: [200, 300, 400], build: [400, 600, 800], peak: [800, 1000, 1000], taper: [400] },
  '10k': { base: [300, 400, 400], build: [600, 800, 1000], peak: [1000, 1000, 1200], taper: [600] },
  half: { base: [400, 400, 600], build: [600, 800, 800], peak: [1000, 1000, 1200], taper: [600] },
  marathon: {
    base: [400, 400, 600],
    build: [600, 800, 800],
    peak: [800, 1000, 1000],
    taper: [600],
  },
};

const SHARPENER_REPEAT_METERS: Record<RaceDistance, number> = {
  '5k': 400,
  '10k': 600,
  half: 800,
  marathon: 1000,
};

const FIRST_WEEK_WORK_RATIO: Record<Phase, number> = { base: 0.7, build: 0.9, peak: 1, taper: 1 };
const WEEKLY_WORK_RATIO_INCREASE = 0.05;
const STEP_BACK_WORK_RATIO = 0.75;

/** On less than this, marathon pace is close to easy pace and would not make a hard session. */
const MIN_MARATHON_PACE_WEEK_KM = 45;

export function isRaceWeek(request: WorkoutRequest): boolean {
  return request.daysToRace < DAYS_PER_WEEK;
}

export function selectHardFormat(request: WorkoutRequest): HardFormat {
  const { raceDistance, phase, phaseWeekIndex } = request;
  if (isRaceWeek(request)) {
    return { repeatMeters: SHARPENER_REPEAT_METERS[raceDistance], isRacePace: true, workRatio: 1 };
  }
  const repeatLengths = request.type === 'tempo' ? TEMPO_REPEAT_METERS : INTERVAL_REPEAT_METERS;
  const phaseLengths = repeatLengths[raceDistance][phase];
  if (request.isStepBack) {
    return { repeatMeters: phaseLengths[0], isRacePace: false, workRatio: STEP_BACK_WORK_RATIO };
  }
  return {
    repeatMeters: getCyclicItem(phaseLengths, phaseWeekIndex),
    isRacePace: isRacePaceSession(request),
    workRatio: Math.min(
      1,
      FIRST_WEEK_WORK_RATIO[phase] + phaseWeekIndex * WEEKLY_WORK_RATIO_INCREASE,
    ),
  };
}

/** Race pace is rehearsed from the peak on, in the kind of session whose pace is nearest to it. */
function isRacePaceSession({
  type,
  raceDistance,
  phase,
  phaseWeekIndex,
  weekKm,
}: WorkoutRequest): boolean {
  if (phase !== 'peak' && phase !== 'taper') return false;
  if (raceDistance === '5k') return type === 'intervals';
  if (raceDistance === 'marathon' && weekKm < MIN_MARATHON_PACE_WEEK_KM) return false;
  // The second of every three weeks stays at threshold pace.
  return type === 'tempo' && phaseWeekIndex % 3 !== 1;
}
