export const SAMPLE_RATE_HZ = 15;
const BACKGROUND_FRAME_COUNT = 15;
/** iOS fails a request for a time at or past the clip's end. */
const END_MARGIN_SEC = 0.1;
/** A time on the boundary of two video frames could return either, so samples lie just after it. */
const FRAME_OFFSET_SEC = 0.008;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

type SamplingPlan = { backgroundTimesSec: number[]; trackingTimesSec: number[] };

function getFrameTimeSec(frameIndex: number): number {
  return frameIndex / SAMPLE_RATE_HZ + FRAME_OFFSET_SEC;
}

export function createSamplingPlan(durationSec: number): SamplingPlan {
  const frameCount = Math.max(1, Math.ceil((durationSec - END_MARGIN_SEC) * SAMPLE_RATE_HZ));
  // Uneven spacing cannot alias with the stride, which would leave one pose in the background.
  const backgroundTimesSec = Array.from({ length: BACKGROUND_FRAME_COUNT }, (_, index) => {
    const clipShare = (index + ((index * index * GOLDEN_RATIO) % 1)) / BACKGROUND_FRAME_COUNT;
    return getFrameTimeSec(Math.floor(clipShare * frameCount));
  });
  const trackingTimesSec = Array.from({ length: frameCount }, (_, index) => getFrameTimeSec(index));
  return { backgroundTimesSec, trackingTimesSec };
}
