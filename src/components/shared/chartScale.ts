import { ceilToStep } from '@/domain/math/rounding';

const TICK_STEP_FACTORS = [1, 2, 3, 5, 10];
const MAX_TICK_INTERVAL_COUNT = 3;

/** Lists up to four round whole values from `minValue` to `maxValue`, for a value axis. */
export function listAxisTicks(minValue: number, maxValue: number): number[] {
  const minStep = Math.max(1, (maxValue - minValue) / (MAX_TICK_INTERVAL_COUNT + 0.9));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...TICK_STEP_FACTORS.map((factor) => factor * magnitude).filter(
      (candidate) => candidate >= minStep,
    ),
  );
  const firstTick = ceilToStep(minValue, step);
  const tickCount = Math.floor((maxValue - firstTick) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => firstTick + index * step);
}
