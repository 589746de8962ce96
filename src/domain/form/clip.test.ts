import { expect, it } from 'vitest';

import { isCompleteClip } from './clip';

it.each([
  [19.49, false],
  [19.5, true],
  [20.3, true],
  [NaN, false],
])('isCompleteClip(%d) is %s', (durationSec, expected) => {
  expect(isCompleteClip(durationSec)).toBe(expected);
});
