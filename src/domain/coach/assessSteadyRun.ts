import { computePace } from '../runs/splits';
import { observeSummary } from './comparisons';
import { isTooShortForPacing, type Pacing } from './pacing';
import type { Assessment, CoachInput, Finding, Observation, TipTopic } from './types';

const EASY_TOLERANCE_RATIO = 0.03;
const MAX_EASY_ZONE = 2;
/** From this duration a fade or a drift can come from too little fuel. */
const MIN_LONG_RUN_SEC = 90 * 60;

type Conclusion = [Finding, TipTopic];

/** Assesses a run that is meant to have one pace, or whose parts the samples do not show. */
export function assessSteadyRun(
  input: CoachInput,
  pacing: Pacing | null,
  isEasy: boolean,
): Assessment {
  const { run } = input;
  const easyPace = isEasy ? observeEasyPace(input) : null;
  const [finding, tip] = selectConclusion(input, pacing, easyPace);
  // Even halves add little to a note that already gives the pace and the heart rate.
  const omitsHalves = pacing?.shape === 'even' && easyPace !== null && pacing.heartRate !== null;
  const observations: (Observation | null | undefined | false)[] = [
    easyPace ?? (!pacing && observeSummary(input)),
    pacing?.hasLongStops && { key: 'stops', params: { stoppedSec: run.analysis?.stoppedSec ?? 0 } },
    ...(pacing && !omitsHalves ? pacing.observations : []),
    pacing?.heartRate,
    !pacing && observeAverageHr(input),
    finding === 'totalsOnly' && { key: 'totalsOnly' },
  ];
  return { finding, observations: observations.flatMap((observation) => observation || []), tip };
}

export function observeAverageHr({ run }: CoachInput): Observation | null {
  return run.avgHr === null ? null : { key: 'averageHr', params: { averageBpm: run.avgHr } };
}

function observeEasyPace({ run, session }: CoachInput): Observation | null {
  if (!session?.paces || session.workout.paceZone > MAX_EASY_ZONE) return null;
  const range = session.paces.zones[session.workout.paceZone];
  const { fastSecPerKm: fastPace, slowSecPerKm: slowPace } = range;
  const averagePace = Math.round(computePace(run));
  const params = { averagePace, fastPace, slowPace };
  if (averagePace < (1 - EASY_TOLERANCE_RATIO) * fastPace) {
    return { key: 'easyTooFast', params: { ...params, paceGap: fastPace - averagePace } };
  }
  if (averagePace < fastPace) return { key: 'easyNearRange', params };
  return { key: averagePace > slowPace ? 'easySlower' : 'easyInRange', params };
}

function selectConclusion(
  { run, session }: CoachInput,
  pacing: Pacing | null,
  easyPace: Observation | null,
): Conclusion {
  if (easyPace?.key === 'easyTooFast') return ['easyTooFast', 'slowDown'];
  if (!pacing) {
    if (easyPace) return ['easyControlled', 'form'];
    return isTooShortForPacing(run) ? ['shortRun', 'build'] : ['totalsOnly', 'record'];
  }
  const needsFuel = run.durationSec >= MIN_LONG_RUN_SEC;
  const isLong = needsFuel || session?.type === 'long';
  if (pacing.hasLongStops && pacing.shape !== 'negativeSplit') return ['stops', 'stops'];
  if (pacing.shape === 'fade') return ['fade', needsFuel ? 'fuel' : 'startSlower'];
  if (pacing.shape === 'uneven') return ['unevenPace', 'evenEffort'];
  if (pacing.heartRate?.key === 'heartRateDrift') return ['heartRateDrift', 'drift'];
  // Strides come last, so they make the second half faster by design.
  if (pacing.shape === 'negativeSplit' && session?.workout.name.key !== 'easyStrides')
    return ['negativeSplit', isLong || !easyPace ? 'recover' : 'form'];
  if (isLong) return ['longSteady', 'recover'];
  return [easyPace ? 'easyControlled' : 'evenPace', 'form'];
}
