import { addLocalDays, countDaysBetween, type LocalDate } from '../../calendar/localDate';
import type { SessionType } from '../../workouts/types';
import { MIN_HARD_DAYS_TO_RACE } from '../guardrails';
import {
  findSession,
  findWeek,
  getPlannedType,
  isHardType,
  isOpenRun,
  listWeekSessions,
} from '../planSelectors';
import type { Race } from '../race';
import type { ChangeReason, MoveRefusal, MoveTarget, Plan, Session } from '../types';

const NO_RUN_REASONS: readonly (ChangeReason | null)[] = [
  'soreRest',
  'illnessRest',
  'awayRest',
  'raceRest',
];
const EASY_ONLY_REASONS: readonly (ChangeReason | null)[] = [
  'soreReturn',
  'illnessReturn',
  'raceEasy',
  'awayEasy',
  'beforeTuneUp',
  'afterTuneUp',
];

/** Lists the other days of the session's week from today on, each with its refusal if any. */
export function listMoveTargets(
  race: Race,
  plan: Plan,
  date: LocalDate,
  today: LocalDate,
): MoveTarget[] {
  const week = findWeek(plan, date);
  const source = findSession(plan, date);
  if (!week || !source) return [];
  return listWeekSessions(plan, week)
    .filter((session) => session.date >= today && session.date !== date && session.date < race.date)
    .map((session) => ({
      session,
      refusal: date < today ? 'notMovable' : validateMove(race, plan, source, session),
    }));
}

function validateMove(
  race: Race,
  plan: Plan,
  source: Session,
  target: Session,
): MoveRefusal | null {
  if (!isMovable(source)) return 'notMovable';
  if (target.type !== 'rest' && !isMovable(target)) return 'dayUnavailable';

  // Spacing is checked on planned types, because an eased session returns if its cause is undone.
  const getTypeAfterMove = (other: LocalDate): SessionType => {
    const session =
      other === source.date ? target : other === target.date ? source : findSession(plan, other);
    return session ? getPlannedType(session) : 'rest';
  };
  const isRunWalk = source.workout.name.key === 'runWalk';
  return (
    validateDay(race, target, getTypeAfterMove, isRunWalk) ??
    validateDay(race, source, getTypeAfterMove, isRunWalk)
  );
}

function isMovable(session: Session): boolean {
  return isOpenRun(session) && getPlannedType(session) !== 'race';
}

/** Checks the session that the move puts on the date of `replaced`. */
function validateDay(
  race: Race,
  replaced: Session,
  getType: (date: LocalDate) => SessionType,
  isRunWalk: boolean,
): MoveRefusal | null {
  const { date, changeReason } = replaced;
  const type = getType(date);
  if (type === 'rest') return null;
  if (NO_RUN_REASONS.includes(changeReason) || type === 'race') return 'dayUnavailable';
  if (type !== 'easy' && EASY_ONLY_REASONS.includes(changeReason)) return 'dayUnavailable';

  const daysToRace = countDaysBetween(date, race.date);
  if (daysToRace <= 1 || (type !== 'easy' && daysToRace < MIN_HARD_DAYS_TO_RACE)) {
    return 'tooCloseToRace';
  }

  const neighbours = [getType(addLocalDays(date, -1)), getType(addLocalDays(date, 1))];
  if (isRunWalk && neighbours.some((other) => other !== 'rest')) {
    return 'runWalkSpacing';
  }
  if (type === 'easy') return null;
  if (neighbours.some((other) => isHardType(other) || other === 'race')) {
    return type === 'long' ? 'hardNextToLong' : 'hardNextToHard';
  }
  if (!neighbours.includes('long')) return null;
  return type === 'long' ? 'longNextToLong' : 'hardNextToLong';
}
