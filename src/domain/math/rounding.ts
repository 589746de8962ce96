export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function floorToStep(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function ceilToStep(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** Unlike `roundToStep` with a fractional `step`, it adds no binary fraction error. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
