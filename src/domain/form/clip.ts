export const CLIP_DURATION_SEC = 20;

/** The longer side of a sampled frame. */
export const FRAME_MAX_SIDE_PX = 160;

/** An interrupted recording also resolves successfully, so its duration is the only evidence. */
export function isCompleteClip(durationSec: number): boolean {
  return Math.round(durationSec) >= CLIP_DURATION_SEC;
}
