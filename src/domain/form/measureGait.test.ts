import { expect, it } from 'vitest';

import { measureGait } from './measureGait';

function createSamples(cadence, durationSec, strideLegAmplitude = 0) {
  return Array.from({ length: durationSec * 15 }, (_, index) => {
    const phase = (2 * Math.PI * cadence * index) / 900 + 1;
    return {
      descent: 0.02 * Math.cos(phase),
      legSpread: 0.1 - 0.02 * Math.sin(phase) + strideLegAmplitude * Math.sin(phase / 2),
    };
  });
}

const gap = Array(30).fill(null);

it.each([100, 171, 220])('measures a cadence of %d without halving or doubling it', (cadence) => {
  expect(measureGait(createSamples(cadence, 20), 'inPlace')).toMatchObject({ cadence });
});

it('ignores a leg signal that is strongest at the stride rate', () => {
  expect(measureGait(createSamples(190, 20, 0.025), 'inPlace')).toMatchObject({ cadence: 190 });
});

it('counts only the time in which the runner is visible', () => {
  const pass = createSamples(180, 2);
  expect(measureGait([...pass, ...gap, ...pass, ...gap], 'crossing')).toMatchObject({
    cadence: 180,
    stepCount: 8,
  });
});

it('refuses 7 steps', () => {
  expect(measureGait(createSamples(180, 3), 'crossing')).toEqual({
    status: 'refused',
    reason: 'tooFewSteps',
  });
});

it('leaves out the time in which the runner stands still', () => {
  const standing = Array(120).fill({ descent: 0, legSpread: 0.05 });
  const { cadence } = measureGait([...standing, ...createSamples(170, 12)], 'inPlace');
  expect(Math.abs(cadence - 170)).toBeLessThanOrEqual(1);
});
