import { describe, expect, it } from 'vitest';

import { analyzeScene, LANDSCAPE_SIZE } from '@dev/form/analyzeScene';
import { renderRunnerFrame } from '@dev/form/renderRunnerFrame';
import { createRunnerScene } from '@dev/form/runnerScene';
import { createSweepClip } from '@dev/form/sweepScenes';

import { createFormAnalyzer } from './createFormAnalyzer';

const TIMEOUT_MS = 30_000;

function analyzeSweepClip(motion, condition, seed) {
  const { scene, size } = createSweepClip(motion, condition, seed);
  const result = analyzeScene(scene, size);
  return { ...result, cadenceError: Math.abs(result.cadence / scene.cadence - 1) };
}

describe.each(['inPlace', 'crossing'])('a %s runner', { timeout: TIMEOUT_MS }, (motion) => {
  it.each([1, 2])('has an accurate cadence and no symmetry tip on clean clip %d', (seed) => {
    const { cadenceError, tips } = analyzeSweepClip(motion, 'clean', seed);
    expect(cadenceError).toBeLessThan(0.03);
    expect(tips).toHaveLength(2);
  });

  it('has a symmetry near 85 % for a contact-time difference of 15 %', () => {
    const { symmetryPct } = analyzeScene(createRunnerScene({ motion, contactDifferencePct: 15 }));
    expect(Math.abs(symmetryPct - 85)).toBeLessThanOrEqual(3);
  });

  it.each(['noisy', 'dim'])('has an accurate cadence on a %s clip', (condition) => {
    expect(analyzeSweepClip(motion, condition, 3).cadenceError).toBeLessThan(0.03);
  });

  it.each([
    [{ shakePx: 2 }, 'movingCamera'],
    [{ gait: 'walk', cadence: 120, speedMetersPerSec: 1.4 }, 'tooFewSteps'],
  ])('with %j is refused as %s', (options, reason) => {
    expect(analyzeScene(createRunnerScene({ motion, ...options }))).toEqual({
      status: 'refused',
      reason,
    });
  });
});

describe('createFormAnalyzer', { timeout: TIMEOUT_MS }, () => {
  it.each([
    [{ brightness: 0.1 }, 'poorLight'],
    [{ motion: 'none' }, 'noRunner'],
    [{ gait: 'jump', cadence: 160 }, 'tooFewSteps'],
  ])('refuses %j as %s', (options, reason) => {
    expect(analyzeScene(createRunnerScene(options))).toEqual({ status: 'refused', reason });
  });

  it.each([1, 2])('gives a symmetry tip to uneven in-place runner %d', (seed) => {
    expect(analyzeSweepClip('inPlace', 'uneven', seed).tips[2]?.key).toBe('unevenContact');
  });

  it('refuses a tremor of under one pixel near the step rate', () => {
    expect(analyzeSweepClip('crossing', 'shaken', 6016).reason).toBe('movingCamera');
  });

  it('measures through exposure changes of 25 %', () => {
    const analyzer = createFormAnalyzer(20);
    for (const timeSec of analyzer.sampleTimesSec) {
      const scene = createRunnerScene({ brightness: 0.8 + 0.2 * Math.sin(timeSec) });
      analyzer.addFrame(renderRunnerFrame(scene, timeSec, LANDSCAPE_SIZE));
    }
    expect(analyzer.computeResult()).toMatchObject({ cadence: 172 });
  });

  it('samples no time in the last 0.05 s of a clip', () => {
    expect(Math.max(...createFormAnalyzer(19.5).sampleTimesSec)).toBeLessThan(19.45);
  });

  it('rejects a frame of another size', () => {
    const analyzer = createFormAnalyzer(20);
    analyzer.addFrame({ width: 2, height: 1, pixels: new Uint8Array(2) });
    expect(() => analyzer.addFrame({ width: 1, height: 2, pixels: new Uint8Array(2) })).toThrow(
      'frame must be 2x1, received 1x2 with 2 pixels',
    );
  });

  it('rejects computeResult before the last frame', () => {
    expect(() => createFormAnalyzer(20).computeResult()).toThrow(
      'frameCount must be 314, received 0',
    );
  });
});
