import { addLocalDays, type LocalDate } from '../../calendar/localDate';
import type { DayCheck } from '../../readiness/types';
import { countRecoveryDays, EASY_DAYS_BEFORE_TUNE_UP, isTooCloseToRace } from '../edits/tuneUps';
import { getSoreNiggleState, listIllnesses } from '../status/healthStatus';
import type { PlanEdit, ReshapeInput } from '../types';

/** Most restrictive first: of two restrictions with the same effect, the first names the reason. */
const RESTRICTION_REASONS = [
  'illnessRest',
  'soreRest',
  'raceRest',
  'awayRest',
  'soreReturn',
  'illnessReturn',
  'raceEasy',
  'awayEasy',
  'afterTuneUp',
  'beforeTuneUp',
  'mildNiggle',
  'sleptBadly',
  'readiness',
] as const;

export type RestrictionReason = (typeof RESTRICTION_REASONS)[number];

const SORE_REST_DAYS = 2;
/** The first run after a sore niggle is halved if it falls within this many days of the rest. */
const SORE_RETURN_DAYS = 7;
const ILLNESS_RETURN_DAYS = 3;

/** A limit on the sessions from `startDate` to `endDate`. */
export interface Restriction {
  reason: RestrictionReason;
  madeOn: LocalDate;
  startDate: LocalDate;
  endDate: LocalDate;
}

type EditOfKind<Kind> = Extract<PlanEdit, { kind: Kind }>;

export interface PlanEvents {
  moves: EditOfKind<'move'>[];
  tuneUps: EditOfKind<'tuneUp'>[];
  skippedDates: Set<LocalDate>;
  restrictions: Restriction[];
}

/** Collects the edits and day checks made up to `asOfDate`, for the days from then on. */
export function listPlanEvents(input: ReshapeInput, asOfDate: LocalDate): PlanEvents {
  const edits = input.edits.filter((edit) => edit.madeOn <= asOfDate);
  const listEdits = <Kind extends PlanEdit['kind']>(kind: Kind) =>
    edits.filter((edit): edit is EditOfKind<Kind> => edit.kind === kind);

  // A later race edit can bring the goal race too close to a tune-up that was accepted.
  const tuneUps = listEdits('tuneUp').filter((tuneUp) => !isTooCloseToRace(input.race, tuneUp));
  const keptDates = new Set(listEdits('keepOriginal').map((edit) => edit.date));
  const expiredDate = addLocalDays(asOfDate, -(SORE_REST_DAYS + SORE_RETURN_DAYS));
  const restrictions = [
    ...input.dayChecks
      .filter(({ date }) => date > expiredDate && date <= asOfDate)
      .flatMap((check) => listCheckRestrictions(check, keptDates.has(check.date))),
    ...listUnclearedSoreRestrictions(input.dayChecks, asOfDate),
    ...listEdits('away').map(toAwayRestriction),
    ...listEdits('raceRecovery').flatMap(listRaceRecoveryRestrictions),
    ...tuneUps.flatMap(listTuneUpRestrictions),
    ...listIllnessRestrictions(edits, asOfDate),
  ];
  return {
    moves: listEdits('move'),
    tuneUps,
    skippedDates: new Set(listEdits('skip').map((edit) => edit.date)),
    restrictions: restrictions.sort(
      (first, second) =>
        RESTRICTION_REASONS.indexOf(first.reason) - RESTRICTION_REASONS.indexOf(second.reason),
    ),
  };
}

function createRestriction(
  reason: RestrictionReason,
  madeOn: LocalDate,
  startDate: LocalDate,
  dayCount: number,
): Restriction {
  const endDate = dayCount === 1 ? startDate : addLocalDays(startDate, dayCount - 1);
  return { reason, madeOn, startDate, endDate };
}

function listCheckRestrictions(check: DayCheck, keepsOriginal: boolean): Restriction[] {
  const { date } = check;
  const reasons: RestrictionReason[] = [];
  if (check.niggle === 'mild') reasons.push('mildNiggle');
  if (check.sleptBadly) reasons.push('sleptBadly');
  if (check.readiness === 'easy' && !keepsOriginal) reasons.push('readiness');

  const restrictions = reasons.map((reason) => createRestriction(reason, date, date, 1));
  if (check.niggle !== 'sore') return restrictions;
  return [
    ...restrictions,
    createRestriction('soreRest', date, date, SORE_REST_DAYS),
    createRestriction('soreReturn', date, addLocalDays(date, SORE_REST_DAYS), SORE_RETURN_DAYS),
  ];
}

/** Until the runner clears a sore niggle, each morning's run stays a short, easy test. */
function listUnclearedSoreRestrictions(dayChecks: DayCheck[], asOfDate: LocalDate): Restriction[] {
  const isUncleared = getSoreNiggleState(dayChecks, asOfDate) !== null;
  return isUncleared ? [createRestriction('soreReturn', asOfDate, asOfDate, 1)] : [];
}

function toAwayRestriction({ mode, madeOn, date, endDate }: EditOfKind<'away'>): Restriction {
  return { reason: mode === 'rest' ? 'awayRest' : 'awayEasy', madeOn, startDate: date, endDate };
}

function listRaceRecoveryRestrictions(edit: EditOfKind<'raceRecovery'>): Restriction[] {
  const { madeOn, restEndDate, easyEndDate } = edit;
  return [
    { reason: 'raceRest', madeOn, startDate: madeOn, endDate: restEndDate },
    { reason: 'raceEasy', madeOn, startDate: madeOn, endDate: easyEndDate },
  ];
}

function listTuneUpRestrictions({ madeOn, date, distanceKm }: EditOfKind<'tuneUp'>): Restriction[] {
  const firstEasyDate = addLocalDays(date, -EASY_DAYS_BEFORE_TUNE_UP);
  return [
    createRestriction('beforeTuneUp', madeOn, firstEasyDate, EASY_DAYS_BEFORE_TUNE_UP),
    createRestriction('afterTuneUp', madeOn, addLocalDays(date, 1), countRecoveryDays(distanceKm)),
  ];
}

/**
 * An illness under way is projected to end tomorrow. Each further day of it then only shortens
 * the plan, where open-ended rest would have to grow back on recovery.
 */
function listIllnessRestrictions(edits: readonly PlanEdit[], asOfDate: LocalDate): Restriction[] {
  return listIllnesses(edits).flatMap(({ startDate, recoveryDate }) => {
    const lastIllDate = recoveryDate ? addLocalDays(recoveryDate, -1) : asOfDate;
    const endDate = lastIllDate > startDate ? lastIllDate : startDate;
    return [
      { reason: 'illnessRest', madeOn: startDate, startDate, endDate },
      createRestriction('illnessReturn', startDate, addLocalDays(endDate, 1), ILLNESS_RETURN_DAYS),
    ];
  });
}

/** True during an illness and its return days. */
export function isRestrictedByIllness(edits: readonly PlanEdit[], today: LocalDate): boolean {
  return listIllnessRestrictions(edits, today).some(({ endDate }) => endDate >= today);
}
