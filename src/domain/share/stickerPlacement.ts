import { clamp } from '../math/clamp';
import { RUN_CARD_SIZE } from './cardSize';

/** The centre is in the card's design units. */
export interface StickerPlacement {
  centerX: number;
  centerY: number;
  scale: number;
}

/** The sticker at scale 1. It is never enlarged beyond its layout size, which would blur it. */
export const STICKER_SIZE = { width: 340, height: 280 };

const MIN_SCALE = 0.36;
const MAX_SCALE = 1;
const EDGE_MARGIN = 6;

/** Fractions of the card's width and height, in the order in which the Move button visits them. */
export const STICKER_ANCHORS = [
  { name: 'bottomLeft', x: 0, y: 1 },
  { name: 'topLeft', x: 0, y: 0 },
  { name: 'topRight', x: 1, y: 0 },
  { name: 'bottomRight', x: 1, y: 1 },
  { name: 'center', x: 0.5, y: 0.5 },
] as const;

/** Returns the nearest placement at which the whole sticker is inside the card. */
export function clampPlacement(placement: StickerPlacement): StickerPlacement {
  'worklet';
  const scale = clamp(placement.scale, MIN_SCALE, MAX_SCALE);
  const insetX = (STICKER_SIZE.width * scale) / 2 + EDGE_MARGIN;
  const insetY = (STICKER_SIZE.height * scale) / 2 + EDGE_MARGIN;
  return {
    centerX: clamp(placement.centerX, insetX, RUN_CARD_SIZE.width - insetX),
    centerY: clamp(placement.centerY, insetY, RUN_CARD_SIZE.height - insetY),
    scale,
  };
}

export function getAnchorPlacement(
  anchor: { x: number; y: number },
  scale: number,
): StickerPlacement {
  return clampPlacement({
    centerX: anchor.x * RUN_CARD_SIZE.width,
    centerY: anchor.y * RUN_CARD_SIZE.height,
    scale,
  });
}
