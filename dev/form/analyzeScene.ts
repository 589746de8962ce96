import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { createFormAnalyzer } from '@/domain/form/createFormAnalyzer';
import type { FormAnalysis, FrameSize } from '@/domain/form/types';

import { renderRunnerFrame } from './renderRunnerFrame';
import type { RunnerScene } from './runnerScene';

export const LANDSCAPE_SIZE: FrameSize = { width: 160, height: 90 };
export const PORTRAIT_SIZE: FrameSize = { width: 90, height: 160 };

export function analyzeScene(scene: RunnerScene, size = LANDSCAPE_SIZE): FormAnalysis {
  const analyzer = createFormAnalyzer(CLIP_DURATION_SEC);
  for (const timeSec of analyzer.sampleTimesSec) {
    analyzer.addFrame(renderRunnerFrame(scene, timeSec, size));
  }
  return analyzer.computeResult();
}
