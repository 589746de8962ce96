export const WATCH_CASE_SIZES_MM = [40, 44, 46] as const;
export type WatchCaseSizeMm = (typeof WATCH_CASE_SIZES_MM)[number];

/** In points. */
export interface DisplaySize {
  width: number;
  height: number;
}

export const DISPLAY_SIZES: Record<WatchCaseSizeMm, DisplaySize> = {
  40: { width: 162, height: 197 },
  44: { width: 184, height: 224 },
  46: { width: 208, height: 248 },
};

/** The face's dimensions are written for the smallest display, and multiplied by this. */
export function getDisplayScale({ width }: DisplaySize): number {
  return width / DISPLAY_SIZES[40].width;
}
