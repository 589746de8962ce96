/** Returns `min` when `min` exceeds `max`. Gesture handlers also call it on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}
