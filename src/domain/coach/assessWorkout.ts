import type { PaceRange } from '../fitness/types';
import { computeMean, computeMedian, computeSum } from '../math/statistics';
import { computePace } from '../runs/splits';
import type { PaceProfile } from '../runs/types';
import { observeSummary } from './comparisons';
import type { PlannedWork } from './plannedWork';
import {
  findFastStretch,
  findRepeats,
  getEndKm,
  measurePaceOutside,
  measureStretch,
  type Stretch,
} from './stretches';
import type { Assessment, CoachInput, Observation } from './types';

const TARGET_TOLERANCE_RATIO = 0.02;
const REPEAT_FADE_RATIO = 1.06;
const MAX_EVEN_REPEAT_RATIO = 1.09;
/** A contrast is the pace outside the work divided by the pace within it. */
const MIN_PLANNED_CONTRAST = 1.06;
const MIN_PLANNED_REPEAT_CONTRAST = 1.14;
const MIN_PLANNED_REPEAT_COUNT = 2;
/** A stretch under this share of the prescribed distance is a surge, not the work. */
const MIN_WORK_DISTANCE_SHARE = 0.4;

// Without a session, hills and traffic must not be classified as a workout, so the pattern has to be clear.
const UNPLANNED_REPEATS = {
  minCount: 3,
  minContrast: 1.22,
  maxLengthDeviation: 0.35,
  maxPaceRatio: 1.12,
};
const UNPLANNED_TEMPO = { minKm: 2, minEasyKm: 0.5, minContrast: 1.14, maxRunKm: 21 };

export function assessPlannedWork(
  input: CoachInput,
  profile: PaceProfile,
  work: PlannedWork,
): Assessment {
  const assessment = work.isNearEasyPace
    ? assessAtPlannedDistance(profile, work, input.run.distanceKm)
    : assessMainSet(profile, work);
  return (
    assessment ?? {
      finding: 'workNotFound',
      observations: [observeSummary(input), { key: 'workNotFound' }],
      tip: 'byEffort',
    }
  );
}

/** Recognizes regular repeats, or a sustained effort between a warm-up and a cool-down. */
export function assessUnplannedWork({ run }: CoachInput, profile: PaceProfile): Assessment | null {
  const repeats = findRepeats(profile);
  if (isRegularSet(profile, repeats)) return assessRepeats(repeats, null);

  const stretch = findFastStretch(profile);
  const easyParts = [
    measureStretch(profile, 0, stretch.startKm),
    measureStretch(profile, getEndKm(stretch)),
  ];
  const { minKm, minEasyKm, minContrast, maxRunKm } = UNPLANNED_TEMPO;
  const isTempo =
    run.distanceKm <= maxRunKm &&
    stretch.distanceKm >= minKm &&
    easyParts.every(
      (part) => part.distanceKm >= minEasyKm && part.pace >= minContrast * stretch.pace,
    );
  return isTempo ? assessSustained(profile, stretch, null) : null;
}

function assessMainSet(profile: PaceProfile, work: PlannedWork): Assessment | null {
  const minKm = MIN_WORK_DISTANCE_SHARE * work.distanceKm;
  const repeats =
    work.repeatCount > 1
      ? findRepeats(profile).filter(({ distanceKm }) => distanceKm >= minKm)
      : [];
  if (
    repeats.length >= MIN_PLANNED_REPEAT_COUNT &&
    computeContrast(profile, repeats) >= MIN_PLANNED_REPEAT_CONTRAST
  ) {
    return assessRepeats(repeats, work);
  }
  const stretch = findFastStretch(profile);
  const isSustained =
    stretch.distanceKm >= minKm && computeContrast(profile, [stretch]) >= MIN_PLANNED_CONTRAST;
  return isSustained ? assessSustained(profile, stretch, work.target) : null;
}

/** Work near easy pace cannot be told from noise, so it is measured where the session puts it. */
function assessAtPlannedDistance(
  profile: PaceProfile,
  work: PlannedWork,
  runKm: number,
): Assessment | null {
  const startsKm = work.isFinish ? [Math.max(0, runKm - work.distanceKm)] : work.startsKm;
  const stretches = startsKm
    .map((startKm) => measureStretch(profile, startKm, startKm + work.distanceKm))
    .filter(({ pace }) => Number.isFinite(pace));
  const workPace = computeWorkPace(stretches);
  const easyPace = measurePaceOutside(profile, stretches);
  const isOnTarget = observeTarget(workPace, work.target).some(({ key }) => key === 'targetMet');
  if (!Number.isFinite(easyPace) || !(isOnTarget || workPace < easyPace)) return null;

  const params = { workKm: work.distanceKm, workPace, easyPace };
  const assessment: Assessment = work.isFinish
    ? { finding: 'fastFinish', observations: [{ key: 'finish', params }], tip: 'recover' }
    : {
        finding: 'sustainedEffort',
        observations: [{ key: 'plannedWork', params }],
        tip: 'recover',
      };
  return applyTarget(assessment, workPace, work.target);
}

function assessSustained(
  profile: PaceProfile,
  stretch: Stretch,
  target: PaceRange | null,
): Assessment {
  const params = {
    workKm: stretch.distanceKm,
    workPace: stretch.pace,
    easyPace: measurePaceOutside(profile, [stretch]),
  };
  return applyTarget(
    { finding: 'sustainedEffort', observations: [{ key: 'sustained', params }], tip: 'recover' },
    stretch.pace,
    target,
  );
}

function assessRepeats(repeats: Stretch[], work: PlannedWork | null): Assessment {
  const paces = repeats.map(({ pace }) => pace);
  const workPace = computeWorkPace(repeats);
  const [firstPace = NaN, lastPace = NaN] = [paces[0], paces.at(-1)];
  const [fastPace, slowPace] = [Math.min(...paces), Math.max(...paces)];
  const observations: Observation[] = [
    work && work.repeatCount !== repeats.length
      ? {
          key: 'repeatsPlanned',
          params: { repeatCount: repeats.length, plannedCount: work.repeatCount, workPace },
        }
      : { key: 'repeats', params: { repeatCount: repeats.length, workPace } },
  ];
  const target = work?.target ?? null;
  if (lastPace >= REPEAT_FADE_RATIO * firstPace) {
    observations.push(...observeTarget(workPace, target), {
      key: 'repeatsFade',
      params: { firstPace, lastPace },
    });
    return { finding: 'repeatsFade', observations, tip: 'firstRepeat' };
  }
  const assessment = applyTarget(
    slowPace <= MAX_EVEN_REPEAT_RATIO * fastPace
      ? { finding: 'repeatsEven', observations, tip: 'recover' }
      : { finding: 'repeatsUneven', observations, tip: 'firstRepeat' },
    workPace,
    target,
  );
  const range: Observation = { key: 'repeatsRange', params: { fastPace, slowPace } };
  return { ...assessment, observations: [...assessment.observations, range] };
}

/** A missed target replaces the finding. A met one replaces only the neutral `sustainedEffort`. */
function applyTarget(assessment: Assessment, pace: number, target: PaceRange | null): Assessment {
  const [result] = observeTarget(pace, target);
  if (!result) return assessment;
  const observations = [...assessment.observations, result];
  if (result.key === 'targetFaster')
    return { finding: 'workTooFast', observations, tip: 'holdTarget' };
  if (result.key === 'targetSlower')
    return { finding: 'workTooSlow', observations, tip: 'byEffort' };
  const finding = assessment.finding === 'sustainedEffort' ? 'workOnTarget' : assessment.finding;
  return { ...assessment, finding, observations };
}

function observeTarget(pace: number, target: PaceRange | null): Observation[] {
  if (!target) return [];
  const { fastSecPerKm: fastPace, slowSecPerKm: slowPace } = target;
  const params = { fastPace, slowPace, paceGap: Math.max(0, fastPace - pace, pace - slowPace) };
  if (params.paceGap <= TARGET_TOLERANCE_RATIO * pace) return [{ key: 'targetMet', params }];
  return [{ key: pace < fastPace ? 'targetFaster' : 'targetSlower', params }];
}

function isRegularSet(profile: PaceProfile, repeats: Stretch[]): boolean {
  const { minCount, minContrast, maxLengthDeviation, maxPaceRatio } = UNPLANNED_REPEATS;
  const medianKm = computeMedian(repeats.map(({ distanceKm }) => distanceKm));
  const meanPace = computeMean(repeats.map(({ pace }) => pace));
  return (
    repeats.length >= minCount &&
    computeContrast(profile, repeats) >= minContrast &&
    repeats.every(
      ({ distanceKm, pace }) =>
        Math.abs(distanceKm / medianKm - 1) <= maxLengthDeviation &&
        pace <= maxPaceRatio * meanPace,
    )
  );
}

function computeWorkPace(stretches: Stretch[]): number {
  return computePace({
    distanceKm: computeSum(stretches.map(({ distanceKm }) => distanceKm)),
    durationSec: computeSum(stretches.map(({ distanceKm, pace }) => distanceKm * pace)),
  });
}

function computeContrast(profile: PaceProfile, stretches: Stretch[]): number {
  return measurePaceOutside(profile, stretches) / computeWorkPace(stretches);
}
