import { toLocalDate } from '../calendar/localDate';
import { analyzeSamples, computeAverageHr } from './analyzeSamples';
import { computeAveragePaceEfforts, findBestEfforts } from './bestEfforts';
import { isPaused, trimFinalPause } from './pauses';
import { isPlausibleHeartRate } from './plausibility';
import { buildTrack } from './track';
import type { AnalyzedRecording, RunRecording } from './types';

// Outside this range the step count covers only a part of the run, or more than the run.
const MIN_CADENCE = 100;
const MAX_CADENCE = 250;

/** Computes, once, everything that the app keeps of a recording. The samples are not stored. */
export function analyzeRecording(recording: RunRecording, utcOffsetMin: number): AnalyzedRecording {
  const { start, distanceKm, pauses } = recording;
  const durationSec = Math.round(recording.durationSec);
  // Runners pause at the finish and end the recording later.
  const endSec = trimFinalPause(pauses, recording.elapsedSec);
  const elapsedSec = Math.max(durationSec, Math.round(endSec));
  const track = buildTrack(recording);
  const heartRates = recording.heartRateSamples.filter(
    (sample) =>
      isPlausibleHeartRate(sample.bpm) &&
      sample.elapsedSec >= 0 &&
      sample.elapsedSec <= elapsedSec &&
      !isPaused(pauses, sample.elapsedSec),
  );

  return {
    totals: {
      source: 'health',
      start,
      utcOffsetMin,
      date: toLocalDate(start, utcOffsetMin),
      distanceKm,
      durationSec,
      elapsedSec,
      avgHr: computeAverageHr(heartRates) ?? getReportedHr(recording),
      isEstimate: false,
    },
    detail: {
      cadence: computeCadence(recording),
      analysis: track && analyzeSamples(track, heartRates),
      bestEfforts: track
        ? findBestEfforts(track)
        : computeAveragePaceEfforts(distanceKm, elapsedSec),
    },
    hasStartTime: true,
    isSeparateRun: false,
  };
}

function getReportedHr({ avgHr }: RunRecording): number | null {
  return avgHr !== null && isPlausibleHeartRate(avgHr) ? Math.round(avgHr) : null;
}

function computeCadence({ stepCount, durationSec }: RunRecording): number | null {
  const cadence = Math.round(((stepCount ?? 0) * 60) / durationSec);
  return cadence >= MIN_CADENCE && cadence <= MAX_CADENCE ? cadence : null;
}
