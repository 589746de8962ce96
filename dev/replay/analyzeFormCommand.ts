import type { Command } from 'commander';

import { createFormAnalyzer } from '@/domain/form/createFormAnalyzer';
import type { FormAnalysis } from '@/domain/form/types';

import { DECODED_FRAME_RATE, readClipFrames } from '../form/readClipFrames';
import { printJson } from './output';

export function addAnalyzeFormCommand(program: Command): void {
  program
    .command('analyze-form')
    .description('Runs the form check on a video of any length and prints the result or refusal')
    .requiredOption('--video-file <path>', 'a side-on clip in any format that ffmpeg decodes')
    .action(({ videoFile }: { videoFile: string }) => printJson(analyzeVideo(videoFile)));
}

function analyzeVideo(videoFile: string): FormAnalysis {
  const frames = readClipFrames(videoFile);
  const analyzer = createFormAnalyzer(frames.length / DECODED_FRAME_RATE);
  for (const timeSec of analyzer.sampleTimesSec) {
    const frame = frames[Math.round(timeSec * DECODED_FRAME_RATE)];
    if (frame) analyzer.addFrame(frame);
  }
  return analyzer.computeResult();
}
