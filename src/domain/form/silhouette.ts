import { computeMean, computeStandardDeviation } from '../math/statistics';
import type { Background } from './background';
import { erodePixels } from './morphology';
import { findChangedPixels, getRegionHeight, sliceRegion, type Region } from './region';
import type { GrayFrame } from './types';

const MIN_HEIGHT_PX = 18;
const MIN_AREA_PX = 20;
/** Gaps up to these shares of the frame's height stay inside one body. */
const MAX_COLUMN_GAP_SHARE = 0.06;
const MAX_ROW_GAP_SHARE = 0.2;
/** Knees to ankles, as shares of body height. Ground shadows lie below. */
const LEG_BAND = { from: 0.62, to: 0.92 };

export type Silhouette = { region: Region; centerX: number };

/** Returns the largest shape that differs from the background, if it could be a person. */
export function findSilhouette(frame: GrayFrame, background: Background): Silhouette | null {
  const { width, height } = frame;
  const wholeFrame = { left: 0, top: 0, right: width, bottom: height };
  const changed = findChangedPixels(frame, background, wholeFrame, background.changeThreshold);
  const solid = erodePixels(changed, frame);

  const columns = solid.map((index) => index % width);
  const [left, right] = findLargestSpan(columns, width, MAX_COLUMN_GAP_SHARE * height);
  const body = solid.filter((index) => index % width >= left && index % width < right);
  const rows = body.map((index) => Math.floor(index / width));
  const [top, bottom] = findLargestSpan(rows, height, MAX_ROW_GAP_SHARE * height);

  // Erosion removed one column and one row.
  const region = { left, top, right: right + 1, bottom: bottom + 1 };
  if (body.length < MIN_AREA_PX || getRegionHeight(region) < MIN_HEIGHT_PX) return null;
  return { region, centerX: computeMean(body.map((index) => index % width)) };
}

/** The horizontal spread of the legs in `body`, as a share of its height. */
export function measureLegSpread(frame: GrayFrame, background: Background, body: Region): number {
  const band = sliceRegion(body, LEG_BAND.from, LEG_BAND.to);
  const changed = findChangedPixels(frame, background, band, background.changeThreshold);
  if (changed.length === 0) return 0;
  const columns = changed.map((index) => index % frame.width);
  return computeStandardDeviation(columns) / getRegionHeight(body);
}

/** Returns the start and exclusive end of the cluster that holds most of `coordinates`. */
function findLargestSpan(
  coordinates: readonly number[],
  length: number,
  maxGap: number,
): [number, number] {
  const counts = new Uint16Array(length);
  for (const coordinate of coordinates) counts[coordinate] = (counts[coordinate] ?? 0) + 1;
  let current = { start: 0, end: -Infinity, total: 0 };
  let largest = { start: 0, end: 0, total: 0 };
  counts.forEach((count, coordinate) => {
    if (count === 0) return;
    const span = coordinate - current.end > maxGap ? { start: coordinate, total: 0 } : current;
    current = { start: span.start, end: coordinate + 1, total: span.total + count };
    if (current.total > largest.total) largest = current;
  });
  return [largest.start, largest.end];
}
