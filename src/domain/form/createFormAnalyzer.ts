import { buildBackground, isDim, isTooDark, matchExposure } from './background';
import { findLandmarks, hasCameraMoved, isCameraUnsteady } from './cameraMovement';
import { measureGait } from './measureGait';
import { createRunnerTracker, type MotionSample } from './runnerTracking';
import { createSamplingPlan } from './samplingPlan';
import type { FormAnalysis, FormAnalyzer, FrameSize, GrayFrame } from './types';

const POOR_LIGHT: FormAnalysis = { status: 'refused', reason: 'poorLight' };

type ClipTracker = Pick<FormAnalyzer, 'addFrame' | 'computeResult'>;

/** Holds the background frames until their median is known, and afterwards one previous frame. */
export function createFormAnalyzer(durationSec: number): FormAnalyzer {
  const { backgroundTimesSec, trackingTimesSec } = createSamplingPlan(durationSec);
  const sampleTimesSec = [...backgroundTimesSec, ...trackingTimesSec];
  const backgroundFrames: GrayFrame[] = [];
  let tracker: ClipTracker | null = null;
  let size: FrameSize | null = null;
  let frameCount = 0;
  return {
    sampleTimesSec,
    addFrame(frame) {
      size ??= { width: frame.width, height: frame.height };
      assertFrameSize(frame, size);
      frameCount += 1;
      if (tracker) return tracker.addFrame(frame);
      backgroundFrames.push(frame);
      if (frameCount === backgroundTimesSec.length) {
        tracker = createClipTracker(backgroundFrames.splice(0));
      }
    },
    computeResult() {
      if (!tracker || frameCount !== sampleTimesSec.length) {
        throw new RangeError(`frameCount must be ${sampleTimesSec.length}, received ${frameCount}`);
      }
      return tracker.computeResult();
    },
  };
}

function assertFrameSize(frame: GrayFrame, { width, height }: FrameSize): void {
  if (frame.width === width && frame.height === height && frame.pixels.length === width * height) {
    return;
  }
  const received = `${frame.width}x${frame.height} with ${frame.pixels.length} pixels`;
  throw new RangeError(`frame must be ${width}x${height}, received ${received}`);
}

function createClipTracker(rawFrames: readonly GrayFrame[]): ClipTracker {
  const background = buildBackground(rawFrames);
  const backgroundFrames = rawFrames.map((frame) => matchExposure(frame, background));
  const landmarks = findLandmarks(backgroundFrames, background);
  const { motion, trackFrame } = createRunnerTracker(backgroundFrames, background);
  const samples: (MotionSample | null)[] = [];
  const hasMovedByFrame: boolean[] = [];
  return {
    addFrame(rawFrame) {
      const frame = matchExposure(rawFrame, background);
      const hasMoved = hasCameraMoved(frame, landmarks);
      hasMovedByFrame.push(hasMoved);
      const sample = trackFrame(frame);
      samples.push(hasMoved ? null : sample);
    },
    computeResult(): FormAnalysis {
      if (isTooDark(background)) return POOR_LIGHT;
      if (isCameraUnsteady(hasMovedByFrame)) {
        return { status: 'refused', reason: 'movingCamera' };
      }
      const result = measureGait(samples, motion);
      // In dim light the lack of contrast is the likeliest cause of any other failure.
      return result.status === 'refused' && isDim(background) ? POOR_LIGHT : result;
    },
  };
}
