import { expect, it } from 'vitest';

import { parseTimeOfDay } from './parseTimeOfDay';

it.each([
  ['7', 420],
  ['19', 1140],
  ['730', 450],
  ['07.30', 450],
  [' 19 : 30 ', 1170],
  ['7:30 PM', 1170],
  ['12am', 0],
])('parses "%s" as minute %s', (text, minuteOfDay) => {
  expect(parseTimeOfDay(text)).toBe(minuteOfDay);
});

it.each(['', '24:00', '7:60', '7:5', '13 pm', 'noon'])('rejects "%s"', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
