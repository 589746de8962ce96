/** A generated clip's ground truth and filming conditions. */
export type RunnerScene = {
  motion: 'inPlace' | 'crossing' | 'none';
  gait: 'run' | 'walk' | 'jump';
  cadence: number;
  /** The difference between the legs' ground-contact times, as a percentage of their mean. */
  contactDifferencePct: number;
  /** The mean ground-contact time as a share of one step. */
  contactShare: number;
  /** The runner's height as a share of the frame's shorter side. */
  heightShare: number;
  speedMetersPerSec: number;
  /** The standard deviation of the sensor noise, in luma levels. */
  noiseLevel: number;
  /** A factor on every luma value: 1 is daylight, 0.1 is dark. */
  brightness: number;
  /** The largest camera displacement on each axis. */
  shakePx: number;
  /** Selects the background, the clothes, the gait's starting phase and the noise. */
  seed: number;
};

export type RunnerSceneOptions = Partial<RunnerScene>;

export function createRunnerScene(overrides: RunnerSceneOptions = {}): RunnerScene {
  return {
    motion: 'inPlace',
    gait: 'run',
    cadence: 172,
    contactDifferencePct: 0,
    contactShare: 0.7,
    heightShare: overrides.motion === 'crossing' ? 0.45 : 0.75,
    speedMetersPerSec: 3,
    noiseLevel: 1,
    brightness: 1,
    shakePx: 0,
    seed: 1,
    ...overrides,
  };
}
