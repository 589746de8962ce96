import { createFormAnalyzer } from '@/domain/form/createFormAnalyzer';
import type { FormAnalysis } from '@/domain/form/types';
import type { ClipReader } from '@/types/frameSampler';

/** Bounds the frames in memory, and the delay before a cancellation takes effect. */
const FRAMES_PER_BATCH = 8;

export interface AnalysisOptions {
  signal: AbortSignal;
  /** Receives the analysed share of the frames, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Returns null when `signal` aborts. */
export async function analyzeClip(
  clip: ClipReader,
  { signal, onProgress }: AnalysisOptions,
): Promise<FormAnalysis | null> {
  const { sampleTimesSec, addFrame, computeResult } = createFormAnalyzer(clip.durationSec);
  for (let startIndex = 0; startIndex < sampleTimesSec.length; startIndex += FRAMES_PER_BATCH) {
    const frames = await clip.readFrames(
      sampleTimesSec.slice(startIndex, startIndex + FRAMES_PER_BATCH),
    );
    if (signal.aborted) return null;
    frames.forEach((frame) => addFrame(frame));
    onProgress((startIndex + frames.length) / sampleTimesSec.length);
  }
  return computeResult();
}
