/** The "P" mark in a square view box: a running track with the runner's light inside. */
export const brandMark = {
  viewBoxSize: 48,
  path: 'M13.5 42V17a11.5 11.5 0 1 1 11.5 11.5h-2.5',
  strokeWidth: 5,
  dot: { cx: 25, cy: 17, r: 3.4 },
} as const;
