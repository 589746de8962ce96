import { expect, it } from 'vitest';

import { clampPlacement } from './stickerPlacement';

it('keeps a placement that is inside the card', () => {
  const placement = { centerX: 150, centerY: 200, scale: 0.5 };
  expect(clampPlacement(placement)).toEqual(placement);
});

it('stops a dragged sticker at the margin', () => {
  expect(clampPlacement({ centerX: -500, centerY: 900, scale: 0.5 })).toEqual({
    centerX: 91,
    centerY: 404,
    scale: 0.5,
  });
});

it('moves a sticker inward when it is enlarged in a corner', () => {
  expect(clampPlacement({ centerX: 91, centerY: 404, scale: 4 })).toEqual({
    centerX: 176,
    centerY: 334,
    scale: 1,
  });
});

it('clamps the scale to its minimum', () => {
  expect(clampPlacement({ centerX: 180, centerY: 240, scale: 0 }).scale).toBe(0.36);
});
