import { assessRace } from './assessRace';
import { assessSteadyRun, observeAverageHr } from './assessSteadyRun';
import { assessPlannedWork, assessUnplannedWork } from './assessWorkout';
import { observeComparison, observeSummary } from './comparisons';
import { analyzePacing, hasMajorGpsJump, observeGpsJump } from './pacing';
import { findPlannedWork } from './plannedWork';
import type { Assessment, CoachInput, CoachSession } from './types';

/** Reads a run against its session and the runs before it. The first rule that applies decides. */
export function assessRun(input: CoachInput): Assessment {
  const { run, session } = input;
  const { distanceKm, durationSec, analysis } = run;
  if (run.isEstimate) {
    return {
      finding: 'estimate',
      observations: [{ key: 'estimate', params: { distanceKm } }],
      tip: 'record',
    };
  }
  if (distanceKm === 0) {
    const heartRate = observeAverageHr(input);
    return {
      finding: 'noDistance',
      observations: [
        { key: 'noDistance', params: { durationSec } },
        ...(heartRate ? [heartRate] : []),
      ],
      tip: 'calibrate',
    };
  }
  if (session?.type === 'race') return assessRace(input, session, analyzePacing(run));
  if (analysis && hasMajorGpsJump(run)) {
    return { finding: 'gpsJump', observations: observeGpsJump(analysis), tip: 'gps' };
  }
  const assessment = assessTrainingRun(input);
  return { ...assessment, observations: [...assessment.observations, ...observeComparison(input)] };
}

function assessTrainingRun(input: CoachInput): Assessment {
  const { run, session } = input;
  if (session && isRunWalk(session)) {
    return {
      finding: 'runWalk',
      observations: [observeSummary(input), { key: 'runWalk' }],
      tip: 'runWalk',
    };
  }
  const profile = run.analysis?.paceProfile;
  const work = session && findPlannedWork(session);
  if (work) {
    // The halves of a workout differ by design, so sparse samples say no more than totals do.
    return profile ? assessPlannedWork(input, profile, work) : assessSteadyRun(input, null, false);
  }
  const unplannedWork = !session && profile ? assessUnplannedWork(input, profile) : null;
  return unplannedWork ?? assessSteadyRun(input, analyzePacing(run), session !== null);
}

function isRunWalk({ workout }: CoachSession): boolean {
  return workout.name.key === 'runWalk' || workout.name.key === 'longRunWalk';
}
