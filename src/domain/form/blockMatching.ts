import type { GrayFrame } from './types';

type Shift = { x: number; y: number };

/** Pixels of `source`, by index, to be found again in another frame. */
type Template = { source: GrayFrame; indices: readonly number[] };

/**
 * Returns the downward displacement of `template` in `target`, to a fraction of a pixel. The search
 * covers `radiusPx` around a horizontal displacement of `expectedX`.
 */
export function measureVerticalShift(
  template: Template,
  target: GrayFrame,
  expectedX: number,
  radiusPx: number,
): number {
  const rowCosts = listOffsets(radiusPx).map((y) => {
    const costs = listOffsets(radiusPx).map((x) =>
      computeMatchCost(template, target, { x: expectedX + x, y }),
    );
    return interpolateMinimum(costs).value;
  });
  return interpolateMinimum(rowCosts).position - radiusPx;
}

function listOffsets(radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
}

/** The sum of squared luma differences between `template` and `target` displaced by `shift`. */
function computeMatchCost({ source, indices }: Template, target: GrayFrame, shift: Shift): number {
  const sourcePixels = source.pixels;
  const targetPixels = target.pixels;
  const offset = shift.y * target.width + shift.x;
  let cost = 0;
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position] ?? 0;
    const difference = (targetPixels[index + offset] ?? 0) - (sourcePixels[index] ?? 0);
    cost += difference * difference;
  }
  return cost;
}

/** Returns the vertex of the parabola through the lowest of `values` and its neighbours. */
function interpolateMinimum(values: readonly number[]): { position: number; value: number } {
  const value = Math.min(...values);
  const index = values.indexOf(value);
  const before = values[index - 1];
  const after = values[index + 1];
  if (before === undefined || after === undefined) return { position: index, value };
  const offset = (before - after) / (2 * (before + after - 2 * value));
  return { position: index + offset, value: value - ((before - after) * offset) / 4 };
}
