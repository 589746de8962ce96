const MIN_EXPORT_WIDTH_PX = 1080;

/** Returns the layout width in points that gives a wide enough capture with no upscaling. */
export function getExportWidthPt(pixelRatio: number): number {
  return Math.ceil(MIN_EXPORT_WIDTH_PX / pixelRatio);
}
