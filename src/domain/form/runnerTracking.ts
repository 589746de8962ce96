import { computeMedian } from '../math/statistics';
import { subtractBackground, type Background } from './background';
import { measureVerticalShift } from './blockMatching';
import { dilatePixels } from './morphology';
import { findChangedPixels, getRegionHeight, sliceRegion, type Region } from './region';
import { findSilhouette, measureLegSpread, type Silhouette } from './silhouette';
import type { GrayFrame } from './types';

/** The head and shoulders, as a share of body height. The arms swing mostly below them. */
const UPPER_BODY_SHARE = 0.2;
/** The search distance between two frames, as a share of body height. */
const SEARCH_RADIUS_SHARE = 0.07;
const MIN_SEARCH_RADIUS_PX = 4;
const MAX_TEMPLATE_PIXEL_COUNT = 160;
const MIN_TEMPLATE_PIXEL_COUNT = 3;
/** A template needs the pixels on both sides of an edge. */
const TEMPLATE_DILATION_PX = 2;
/** A runner is in place when this share of the frames shows a body near one position. */
const MIN_IN_PLACE_FRAME_SHARE = 0.6;
const MAX_IN_PLACE_DRIFT_SHARE = 0.3;
/** The margin for the bounce and the stride around a body, as a share of its height. */
const PADDING_SHARE = 0.08;

/** The runner's movement between two consecutive frames. Lengths are shares of body height. */
export type MotionSample = { descent: number; legSpread: number };

/** Takes consecutive frames. Returns null while the runner is not fully in view. */
type TrackFrame = (frame: GrayFrame) => MotionSample | null;

export type RunnerMotion = 'inPlace' | 'crossing';

type Pose = { image: GrayFrame; legSpread: number };
type CrossingPose = Pose & Silhouette & { upperBodyIndices: number[] };

export function createRunnerTracker(
  backgroundFrames: readonly GrayFrame[],
  background: Background,
): { motion: RunnerMotion; trackFrame: TrackFrame } {
  const body = locateInPlaceRunner(backgroundFrames, background);
  return body
    ? { motion: 'inPlace', trackFrame: createInPlaceTracker(background, body) }
    : { motion: 'crossing', trackFrame: createCrossingTracker(background) };
}

function locateInPlaceRunner(frames: readonly GrayFrame[], background: Background): Region | null {
  const silhouettes = frames.flatMap((frame) => findSilhouette(frame, background) ?? []);
  const medianX = computeMedian(silhouettes.map(({ centerX }) => centerX));
  const regions = silhouettes
    .filter(({ centerX, region }) => {
      return Math.abs(centerX - medianX) < MAX_IN_PLACE_DRIFT_SHARE * getRegionHeight(region);
    })
    .map(({ region }) => region);
  if (regions.length < MIN_IN_PLACE_FRAME_SHARE * frames.length) return null;

  // A head at its median height matches the background, so the top is a low quantile.
  const tops = regions.map(({ top }) => top).sort((a, b) => a - b);
  const top = computeMedian(tops.slice(0, tops.length / 2));
  const bottom = computeMedian(regions.map((region) => region.bottom));
  const padding = PADDING_SHARE * (bottom - top);
  const left = computeMedian(regions.map((region) => region.left)) - padding;
  const right = computeMedian(regions.map((region) => region.right)) + padding;
  return { left, top, right, bottom };
}

/** The torso is part of the median background, so this tracker follows frame-to-frame change. */
function createInPlaceTracker(background: Background, body: Region): TrackFrame {
  const upperBody = getUpperBody(body);
  let latest: Pose | null = null;
  return (frame) => {
    const previous = latest;
    latest = { image: frame, legSpread: measureLegSpread(frame, background, body) };
    if (!previous) return null;
    const indices = findChangedPixels(frame, previous.image, upperBody, background.changeThreshold);
    return measureMotion(previous, latest, { indices, body, advancePx: 0 });
  };
}

function createCrossingTracker(background: Background): TrackFrame {
  let latest: CrossingPose | null = null;
  return (frame) => {
    const previous = latest;
    latest = findCrossingPose(frame, background);
    if (!previous || !latest) return null;
    return measureMotion(previous, latest, {
      indices: previous.upperBodyIndices,
      body: previous.region,
      advancePx: Math.round(latest.centerX - previous.centerX),
    });
  };
}

function findCrossingPose(frame: GrayFrame, background: Background): CrossingPose | null {
  const silhouette = findSilhouette(frame, background);
  if (!silhouette) return null;
  const { region } = silhouette;
  if (region.left <= 0 || region.right >= frame.width) return null;
  return {
    ...silhouette,
    image: subtractBackground(frame, background),
    legSpread: measureLegSpread(frame, background, region),
    upperBodyIndices: findChangedPixels(
      frame,
      background,
      getUpperBody(region),
      background.changeThreshold,
    ),
  };
}

function getUpperBody(body: Region): Region {
  return sliceRegion(body, -PADDING_SHARE, UPPER_BODY_SHARE);
}

function measureMotion(
  from: Pose,
  to: Pose,
  { indices, body, advancePx }: { indices: number[]; body: Region; advancePx: number },
): MotionSample {
  const legSpread = (from.legSpread + to.legSpread) / 2;
  if (indices.length < MIN_TEMPLATE_PIXEL_COUNT) return { descent: 0, legSpread };

  const dilated = dilatePixels(indices, from.image, TEMPLATE_DILATION_PX);
  const stride = Math.ceil(dilated.length / MAX_TEMPLATE_PIXEL_COUNT);
  const template = {
    source: from.image,
    indices: dilated.filter((_, index) => index % stride === 0),
  };
  const height = getRegionHeight(body);
  const radiusPx = Math.max(MIN_SEARCH_RADIUS_PX, Math.ceil(SEARCH_RADIUS_SHARE * height));
  return {
    descent: measureVerticalShift(template, to.image, advancePx, radiusPx) / height,
    legSpread,
  };
}
