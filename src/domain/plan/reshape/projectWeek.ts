import { DAYS_PER_WEEK } from '../../calendar/localDate';
import {
  computeVolumeLimit,
  getMaxRunMeters,
  limitVolume,
  MIN_LONG_RUN_METERS,
  MIN_WEEK_METERS,
  toVolume,
  type Volume,
} from '../guardrails';
import { floorMeters, sumMeters, toKm, toMeters } from '../meters';
import { scaleSlots } from '../scaleSlots';
import type { ChangeReason } from '../types';
import type { IndexedWeek, ProjectedWeek, ReshapeContext } from './context';
import { applyGapRule, MIN_GAP_DAYS } from './gapRule';

const MIN_COMPLETION_TO_GROW = 0.5;
const MAX_RECENT_WEEK_RATIO = 1.4;
const RECENT_WEEK_CAP_PAUSE_DAYS = 28;

/** Returns the saved week, lowered to what may follow the weeks before it as they were reshaped and run. */
export function projectWeek(
  context: ReshapeContext,
  saved: ProjectedWeek,
  weeksToRace: number,
): ProjectedWeek {
  const { input, ledger, pastWeeks } = context;
  const { week } = saved;
  // A week that began before the last rebuild was already projected when the plan was saved.
  if (week.number === 0 || week.startDate < input.savedPlan.computedOn) return saved;

  const isReturn = ledger.countIdleDaysBefore(week.firstDay) >= MIN_GAP_DAYS;
  const isStepBack = week.isStepBack && !isReturn;
  const position = { raceDistance: input.race.distance, weeksToRace, isStepBack };
  const growthLimit = computeVolumeLimit(pastWeeks, position);
  const keepsMinimum = isReturn && week.phase !== 'taper';

  let volume = limitVolume(
    toVolume(week),
    keepsMinimum ? raiseToMinimum(growthLimit) : growthLimit,
  );
  let changeReason: ChangeReason = 'reprojected';
  for (const { reason, weekMeters } of listAdherenceLimits(context, week)) {
    if (weekMeters >= volume.weekMeters) continue;
    volume = limitVolume(volume, { weekMeters });
    changeReason = isReturn ? 'gap' : reason;
  }
  return resizeWeek(context, { ...saved, week: { ...week, isStepBack } }, volume, changeReason);
}

/** Applies the gap rule for the longest gap that reaches into the week, as the ledger stands. */
export function lowerWeekForGap(context: ReshapeContext, projected: ProjectedWeek): ProjectedWeek {
  const { ledger, pastWeeks } = context;
  const { week } = projected;
  let idleDayCount = 0;
  let gapStartDay = 0;
  for (let day = week.firstDay; day < week.firstDay + week.dayCount; day++) {
    if (ledger.countIdleDaysBefore(day) <= idleDayCount) continue;
    idleDayCount = ledger.countIdleDaysBefore(day);
    gapStartDay = day - idleDayCount;
  }
  if (idleDayCount < MIN_GAP_DAYS || week.number === 0) return projected;

  // For a runner who never started, the first week stands for the weeks before the gap.
  const earlierWeeks = pastWeeks.filter(({ firstDay }) => firstDay < gapStartDay);
  const referenceWeeks = earlierWeeks.length > 0 ? earlierWeeks : [getFirstWeek(context) ?? week];
  const volume = applyGapRule(toVolume(week), idleDayCount, referenceWeeks);
  return resizeWeek(context, projected, volume, 'gap');
}

function getFirstWeek({ input }: ReshapeContext) {
  return input.savedPlan.weeks.find((week) => week.number === 1);
}

function raiseToMinimum(volume: Volume): Volume {
  return {
    weekMeters: Math.max(volume.weekMeters, MIN_WEEK_METERS),
    longRunMeters: Math.max(volume.longRunMeters, MIN_LONG_RUN_METERS),
  };
}

function listAdherenceLimits(
  { ledger, pastWeeks }: ReshapeContext,
  week: IndexedWeek,
): { reason: ChangeReason; weekMeters: number }[] {
  const limits: { reason: ChangeReason; weekMeters: number }[] = [];
  const previousWeek = pastWeeks.at(-1);
  if (previousWeek?.dayCount === DAYS_PER_WEEK) {
    const plannedMeters = toMeters(previousWeek.plannedKm);
    const runMeters = ledger.sumMeters(previousWeek.firstDay, DAYS_PER_WEEK);
    if (runMeters < plannedMeters * MIN_COMPLETION_TO_GROW) {
      limits.push({
        reason: 'lowCompletion',
        weekMeters: Math.max(MIN_WEEK_METERS, plannedMeters),
      });
    }
  }
  if (!ledger.isAfterGap(week.firstDay, RECENT_WEEK_CAP_PAUSE_DAYS + 1)) {
    const bestMeters = ledger.findBestRecentWeekMeters(week.firstDay);
    const weekMeters = Math.max(MIN_WEEK_METERS, floorMeters(bestMeters * MAX_RECENT_WEEK_RATIO));
    limits.push({ reason: 'recentVolume', weekMeters });
  }
  return limits;
}

function resizeWeek(
  { pastWeeks }: ReshapeContext,
  projected: ProjectedWeek,
  volume: Volume,
  changeReason: ChangeReason,
): ProjectedWeek {
  const { week, slots } = projected;
  const current = toVolume(week);
  const maxRunMeters = getMaxRunMeters(volume, pastWeeks);
  const isUnchanged =
    volume.weekMeters === current.weekMeters &&
    volume.longRunMeters === current.longRunMeters &&
    (volume.longRunMeters > 0 || slots.every((slot) => slot.meters <= maxRunMeters));
  if (isUnchanged) return projected;

  // The slots of a week that a race edit split add up to less than its `plannedKm`.
  const slotShare = Math.min(1, sumMeters(slots) / current.weekMeters);
  const slotVolume = { ...volume, weekMeters: floorMeters(volume.weekMeters * slotShare) };
  const scaledSlots = scaleSlots(slots, slotVolume, maxRunMeters, week.phase === 'taper');
  return {
    week: {
      ...week,
      plannedKm: toKm(slotShare < 1 ? volume.weekMeters : sumMeters(scaledSlots)),
      longRunKm: toKm(volume.longRunMeters),
      changeReason,
    },
    slots: scaledSlots,
  };
}
