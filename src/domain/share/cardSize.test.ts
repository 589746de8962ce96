import { expect, it } from 'vitest';

import { getExportWidthPt, getPreviewWidth } from './cardSize';

it.each([
  [2, 540],
  [2.625, 412],
  [3, 360],
  [3.5, 309],
])('lays out at least 1080 px at pixel ratio %d', (pixelRatio, expectedWidthPt) => {
  expect(getExportWidthPt(pixelRatio)).toBe(expectedWidthPt);
});

it.each([
  [{ width: 358, height: 560 }, 358],
  [{ width: 288, height: 300 }, 225],
])('fits the preview in %o', (area, expectedWidth) => {
  expect(getPreviewWidth(area)).toBe(expectedWidth);
});
