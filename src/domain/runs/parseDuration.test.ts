import { expect, it } from 'vitest';

import { parseDuration } from './parseDuration';

it.each([
  ['45', 2700],
  ['45,5', 2730],
  ['45:30', 2730],
  ['45.30', 2730],
  [' 45 : 30 ', 2730],
  ['90:00', 5400],
  ['1:05:30', 3930],
  ['1.05.30', 3930],
  ['1 05 30', 3930],
  ['1h 5m', 3900],
  ['1H05', 3900],
  ['1,5 saat', 5400],
  ['1 sa 5 dk 30 sn', 3930],
  ['45 DAKİKA', 2700],
  ['45 min.', 2700],
  ['45’30”', 2730],
  ['45m30', 2730],
])('parses "%s" as %s s', (text, durationSec) => {
  expect(parseDuration(text)).toBe(durationSec);
});

it.each(['', 'abc', '-45', '45:75', '45:3', '1:2:3:4', '5 km', '4 5 min', '30s5', '1e3'])(
  'rejects "%s"',
  (text) => {
    expect(parseDuration(text)).toBeNull();
  },
);
