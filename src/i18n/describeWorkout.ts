import type { TFunction } from 'i18next';

import type { Formatter } from './formatter';
import { getStepPaceRange } from '@/domain/fitness/paces';
import type { FinishRange, PaceGuide } from '@/domain/fitness/types';
import { roundToStep } from '@/domain/math/rounding';
import { LONG_RUN_WALK_CYCLE } from '@/domain/workouts/runWalkWorkouts';
import type { PaceZone, StoredText, Workout, WorkoutStep } from '@/domain/workouts/types';
import { METERS_PER_KM } from '@/domain/units/distance';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/calendar/localDate';

export interface TextContext {
  t: TFunction;
  formatter: Formatter;
}

export interface StepDescription {
  kind: WorkoutStep['kind'];
  /** `Warm-up` */
  label: string;
  /** `800 m`, `2.4 km` or `90 s` */
  amount: string;
  /** A pace range with its unit, or an effort cue. */
  target: string;
  hasPace: boolean;
}

export interface BlockDescription {
  repeatCount: number;
  steps: StepDescription[];
}

// Runners who count in miles still name track repeats in metres.
const MAX_KM_IN_METERS = { km: 0.999, mi: 2 };
const FINISH_INCREMENT_SEC = 10;

export function describeWorkoutName({ name }: Pick<Workout, 'name'>, text: TextContext): string {
  return text.t(`workouts.name.${name.key}`, formatParams(name, text));
}

export function describeWorkoutReason(
  { reason }: Pick<Workout, 'reason'>,
  text: TextContext,
): string {
  return text.t(`workouts.reason.${reason.key}`, formatParams(reason, text));
}

/** `Zone 4, comfortably hard` */
export function describeZone(zone: PaceZone, { t }: Pick<TextContext, 't'>): string {
  return t('workouts.zone', { zone, name: t(`workouts.zoneName.zone${zone}`) });
}

/** Returns the pace range or effort cue of the workout's main step. Empty for a rest day. */
export function describeWorkoutTarget(
  workout: Workout,
  paces: PaceGuide | null,
  text: TextContext,
): string {
  const mainStep = workout.blocks
    .flatMap((block) => block.steps)
    .find((step) => step.zone === workout.paceZone);
  return mainStep ? describeStep(mainStep, paces, text).target : '';
}

export function describeWorkoutSteps(
  workout: Workout,
  paces: PaceGuide | null,
  text: TextContext,
): BlockDescription[] {
  return workout.blocks.map(({ repeatCount, steps }) => ({
    repeatCount,
    steps: steps.map((step) => describeStep(step, paces, text)),
  }));
}

/** `3:52–4:06` in hours and minutes, or `23:40–24:30` for a race that can end within the hour. */
export function describeFinishRange(
  { fastSec, slowSec }: FinishRange,
  formatter: Formatter,
): string {
  const format =
    fastSec < SECONDS_PER_HOUR ? formatter.formatElapsedTime : formatter.formatHoursMinutes;
  const roundSec = (seconds: number): number => roundToStep(seconds, FINISH_INCREMENT_SEC);
  return `${format(roundSec(fastSec))}–${format(roundSec(slowSec))}`;
}

function describeStep(
  step: WorkoutStep,
  paces: PaceGuide | null,
  text: TextContext,
): StepDescription {
  const pace = paces && isPacedStep(step) ? formatStepPace(step, paces, text) : null;
  return {
    kind: step.kind,
    label: describeStepLabel(step, text),
    amount: formatStepAmount(step, text),
    target: pace ?? describeEffort(step, text),
    hasPace: pace !== null,
  };
}

/** Timed steps, strides and recoveries go by feel: a watch cannot pace anything so short. */
function isPacedStep({ kind, durationSec }: WorkoutStep): boolean {
  return durationSec === undefined && kind !== 'walk' && kind !== 'stride' && kind !== 'recovery';
}

function formatStepPace(step: WorkoutStep, paces: PaceGuide, { formatter }: TextContext): string {
  const range = getStepPaceRange(step, paces);
  return `${formatter.formatPaceRange(range.fastSecPerKm, range.slowSecPerKm)} ${formatter.paceUnitLabel}`;
}

function describeEffort({ kind, zone, isRacePace }: WorkoutStep, { t }: TextContext): string {
  if (kind === 'walk' || kind === 'stride' || kind === 'recovery')
    return t(`workouts.effort.${kind}`);
  return kind === 'work' && isRacePace
    ? t('workouts.effort.racePace')
    : t(`workouts.effort.zone${zone}`);
}

function describeStepLabel({ kind, zone, isRacePace }: WorkoutStep, text: TextContext): string {
  const { t } = text;
  if (kind === 'runWalk')
    return t('workouts.step.runWalk', formatParams({ params: { ...LONG_RUN_WALK_CYCLE } }, text));
  if (kind !== 'work') return t(`workouts.step.${kind}`);
  if (isRacePace) return t('workouts.step.racePace');
  if (zone === 5) return t('workouts.step.fast');
  return zone === 4 ? t('workouts.step.tempo') : t('workouts.step.steady');
}

function formatStepAmount(
  { kind, distanceKm, durationSec }: WorkoutStep,
  text: TextContext,
): string {
  if (durationSec !== undefined) return formatStepTime(durationSec, text);
  const isRepeatStep = kind === 'work' || kind === 'stride' || kind === 'recovery';
  return isRepeatStep
    ? formatRepeatDistance(distanceKm, text)
    : text.formatter.formatDistance(distanceKm);
}

function formatParams(
  { params = {} }: Pick<StoredText, 'params'>,
  text: TextContext,
): Record<string, string | number | undefined> {
  const { distanceKm, runSec, walkSec, repeatCount, weekCount } = params;
  return {
    repeatCount,
    weekCount,
    distance: distanceKm && formatRepeatDistance(distanceKm, text),
    runTime: runSec && formatStepTime(runSec, text),
    walkTime: walkSec && formatStepTime(walkSec, text),
  };
}

function formatRepeatDistance(distanceKm: number, { t, formatter }: TextContext): string {
  return distanceKm <= MAX_KM_IN_METERS[formatter.unit]
    ? t('workouts.meters', { value: Math.round(distanceKm * METERS_PER_KM) })
    : formatter.formatDistance(distanceKm);
}

function formatStepTime(durationSec: number, { t, formatter }: TextContext): string {
  return durationSec % SECONDS_PER_MINUTE === 0
    ? formatter.formatDuration(durationSec)
    : t('workouts.seconds', { value: durationSec });
}

/** A prediction assumes the long runs that an underprepared runner lacks. */
export function describeFinishLabel(isUnderprepared: boolean, t: TextContext['t']): string {
  return t(isUnderprepared ? 'plan.summary.bestCaseFinish' : 'plan.summary.likelyFinish');
}
