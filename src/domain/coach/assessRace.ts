import { MIN_FINISHED_SHARE } from '../plan/race';
import { computePace } from '../runs/splits';
import { hasMajorGpsJump, observeGpsJump, type Pacing } from './pacing';
import type { Assessment, CoachInput, CoachSession, Finding, Observation } from './types';

/** A longer recording includes more than the race, so its time is not compared with the goal. */
const MAX_FINISHED_SHARE = 1.05;

const FINDINGS: Record<Pacing['shape'], Finding> = {
  even: 'raceWellPaced',
  negativeSplit: 'raceWellPaced',
  fade: 'raceFade',
  uneven: 'raceFinished',
};

export function assessRace(
  { run }: CoachInput,
  session: CoachSession,
  pacing: Pacing | null,
): Assessment {
  // A race clock does not stop, so the result is the elapsed time.
  const { analysis, distanceKm, elapsedSec: durationSec } = run;
  if (analysis && hasMajorGpsJump(run)) {
    const observations: Observation[] = [
      { key: 'raceTime', params: { durationSec } },
      ...observeGpsJump(analysis),
    ];
    return { finding: 'raceFinished', observations, tip: 'afterRace' };
  }
  const averagePace = computePace({ distanceKm, durationSec });
  const goal = observeGoal(run, session);
  const pacingFinding = pacing ? FINDINGS[pacing.shape] : 'raceFinished';
  return {
    finding: goal?.key === 'goalMet' ? 'raceGoalMet' : pacingFinding,
    observations: [
      { key: 'raceResult', params: { distanceKm, durationSec, averagePace } },
      ...(goal ? [goal] : []),
      ...(pacing?.observations ?? []),
    ],
    tip: 'afterRace',
  };
}

function observeGoal(
  run: CoachInput['run'],
  { goalTimeSec, targetKm }: CoachSession,
): Observation | null {
  const share = run.distanceKm / targetKm;
  if (goalTimeSec === null || share < MIN_FINISHED_SHARE || share > MAX_FINISHED_SHARE) return null;
  return run.elapsedSec <= goalTimeSec
    ? { key: 'goalMet', params: { goalSec: goalTimeSec } }
    : {
        key: 'goalMissed',
        params: { goalSec: goalTimeSec, differenceSec: run.elapsedSec - goalTimeSec },
      };
}
