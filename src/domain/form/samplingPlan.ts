export const SAMPLE_RATE_HZ = 15;
const BACKGROUND_FRAME_COUNT = 15;
/** iOS fails a request for a time at or past the clip's end. */
const END_MARGIN_SEC = 0.1;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

type SamplingPlan = { backgroundTimesSec: number[]; trackingTimesSec: number[] };

export function createSamplingPlan(durationSec: number): SamplingPlan {
  const frameCount = Math.max(1, Math.ceil((durationSec - END_MARGIN_SEC) * SAMPLE_RATE_HZ));
  // Uneven spacing cannot lock onto the stride and bake one pose into the background.
  const backgroundTimesSec = Array.from({ length: BACKGROUND_FRAME_COUNT }, (_, index) => {
    const clipShare = (index + ((index * index * GOLDEN_RATIO) % 1)) / BACKGROUND_FRAME_COUNT;
    return Math.floor(clipShare * frameCount) / SAMPLE_RATE_HZ;
  });
  const trackingTimesSec = Array.from({ length: frameCount }, (_, index) => index / SAMPLE_RATE_HZ);
  return { backgroundTimesSec, trackingTimesSec };
}
