/** The "P" mark in a square view box: a running track with the runner's light inside. */
export const brandMark = {
  viewBoxSize: 48,
  path: 'M14 42V18a11 11 0 1 1 11 11h-2',
  strokeWidth: 5,
  dot: { cx: 25, cy: 18, r: 3.4 },
} as const;
