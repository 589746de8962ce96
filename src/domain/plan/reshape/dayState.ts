import type { LocalDate } from '../../calendar/localDate';
import type { RunSummary } from '../../runs/types';
import type { RunIndex, DailyRunTotals } from '../matching/runIndex';
import { getPlannedPrescription } from '../planSelectors';
import { isSameLoad, REST_SLOT, toSlot, type Slot } from '../slots';
import type { ChangeReason, Session } from '../types';
import type { RunLedger } from './runLedger';

/** A run up to 5 % short counts as its target. */
const FULL_CREDIT_RATIO = 0.95;

/** One date during reshaping. */
export interface DayState {
  day: number;
  date: LocalDate;
  /** The index in its week that the session had before any move. */
  sourceIndex: number;
  /** What a move or a tune-up race replaced on this date. */
  replaced: Slot | null;
  /** The session before any reduction. Each reduction starts from it, so none multiplies another. */
  planned: Slot;
  current: Slot;
  reason: ChangeReason | null;
  isSkipped: boolean;
  /** The stored session of a past date, whose prescription no longer changes. */
  history: Session | null;
}

export function createDayState(day: number, date: LocalDate, index: number, slot: Slot): DayState {
  return {
    day,
    date,
    sourceIndex: index,
    replaced: null,
    planned: slot,
    current: slot,
    reason: null,
    isSkipped: false,
    history: null,
  };
}

export function createHistoryState(day: number, session: Session, isSkipped: boolean): DayState {
  const state = createDayState(day, session.date, 0, toSlot(session));
  state.history = session;
  state.reason = session.changeReason;
  state.isSkipped = isSkipped;
  state.planned = toSlot(getPlannedPrescription(session));
  return state;
}

/** Makes the session no longer and no harder than `limit`. */
export function limitDay(state: DayState, limit: Slot, reason: ChangeReason): void {
  const { current, planned } = state;
  if (current.meters === 0) return;
  const next: Slot =
    limit.type === 'rest'
      ? REST_SLOT
      : {
          type: limit.type === 'easy' ? 'easy' : current.type,
          meters: Math.min(current.meters, limit.meters),
          allowsIntensity: current.allowsIntensity && limit.allowsIntensity,
        };
  // The reason of a type change takes precedence over that of a later distance change.
  const isShortened = next.meters < current.meters && current.type === planned.type;
  if (next.type !== current.type || isShortened) state.reason = reason;
  state.current = next;
}

/** Returns what to show as the session's original, or null for an unchanged session. */
export function getOriginalSlot({ planned, current, replaced }: DayState): Slot | null {
  return isSameLoad(planned, current) ? replaced : planned;
}

export function findCompletingRuns(state: DayState, runIndex: RunIndex): RunSummary[] {
  if (state.current.type === 'rest') return [];
  return runIndex.findMatchingRuns(state.date, [state.current.meters, state.planned.meters]);
}

export function hasRunInFull(totals: DailyRunTotals | undefined, targetMeters: number): boolean {
  return totals !== undefined && totals.totalMeters >= targetMeters * FULL_CREDIT_RATIO;
}

/** Records the day as it stood on `asOfDate`: a run still ahead counts as completed. */
export function recordDay(
  { ledger, runIndex }: { ledger: RunLedger; runIndex: RunIndex },
  state: DayState,
  asOfDate: LocalDate,
): void {
  const { date, current } = state;
  const totals = date <= asOfDate ? runIndex.getTotals(date) : undefined;
  const isAhead =
    date >= asOfDate &&
    current.meters > 0 &&
    !state.isSkipped &&
    !isDone(state, runIndex, asOfDate);
  if (!totals && !isAhead) return ledger.record(state.day, undefined);

  const applyCredit = (meters = 0) =>
    isAhead || meters >= current.meters * FULL_CREDIT_RATIO
      ? Math.max(meters, current.meters)
      : meters;
  ledger.record(state.day, {
    totalMeters: applyCredit(totals?.totalMeters),
    longestMeters: applyCredit(totals?.longestMeters),
  });
}

function isDone(state: DayState, runIndex: RunIndex, asOfDate: LocalDate): boolean {
  const runs =
    state.date > asOfDate
      ? runIndex.getLinkedRuns(state.date)
      : findCompletingRuns(state, runIndex);
  return runs.some((run) => run.date <= asOfDate);
}
