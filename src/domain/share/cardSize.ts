const MIN_EXPORT_WIDTH_PX = 1080;

/** In design units. 3:4 is the shape of a portrait phone photo, which therefore needs no crop. */
export const RUN_CARD_SIZE = { width: 360, height: 480 };

/** Returns the layout width in points that gives a wide enough capture with no upscaling. */
export function getExportWidthPt(pixelRatio: number): number {
  return Math.ceil(MIN_EXPORT_WIDTH_PX / pixelRatio);
}

/** Returns the width of the largest run card that fits in `area`. */
export function getPreviewWidth(area: { width: number; height: number }): number {
  return Math.min(area.width, (area.height * RUN_CARD_SIZE.width) / RUN_CARD_SIZE.height);
}
