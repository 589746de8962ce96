import { expect, it } from 'vitest';

import type { DistanceUnit } from '../units/distance';
import { parseManualRun, type ManualRunFields } from './parseManualRun';

function parseFields(fields: Partial<ManualRunFields>, unit: DistanceUnit = 'km') {
  return parseManualRun(
    { date: '2027-02-17', startTime: '', distance: '10', duration: '50:00', avgHr: '', ...fields },
    { now: Date.parse('2027-02-17T09:00:00+03:00'), timeZone: 'Europe/Istanbul', unit },
  );
}

it('parses fields typed with spaces and a decimal comma', () => {
  expect(parseFields({ startTime: '7.30', distance: ' 10,5 ', avgHr: ' 150' })).toEqual({
    ok: true,
    run: { date: '2027-02-17', startMinute: 450, distanceKm: 10.5, durationSec: 3000, avgHr: 150 },
  });
});

it('converts 1 mi in 11:41 to kilometres', () => {
  expect(parseFields({ distance: '1', duration: '11:41' }, 'mi')).toMatchObject({
    run: { distanceKm: 1.609344, durationSec: 701 },
  });
});

it('reads 1:45 for 21.1 km as hours and minutes', () => {
  expect(parseFields({ distance: '21.1', duration: '1:45' })).toMatchObject({
    run: { durationSec: 6300 },
  });
});

it.each([
  ['date', '2027-02-18', 'future'],
  ['date', '2027-02-30', 'invalid'],
  ['date', '1027-02-17', 'tooOld'],
  ['startTime', '9:01', 'future'],
  ['startTime', '25:00', 'invalid'],
  ['distance', ' ', 'required'],
  ['distance', '-5', 'invalid'],
  ['distance', '0', 'tooShort'],
  ['distance', '5000', 'tooLong'],
  ['duration', '', 'required'],
  ['duration', 'long', 'invalid'],
  ['duration', '0:00', 'tooShort'],
  ['duration', '99999', 'tooLong'],
  ['duration', '20:00', 'tooFast'],
  ['duration', '9:00:00', 'tooSlow'],
  ['avgHr', 'high', 'invalid'],
  ['avgHr', '300', 'outOfRange'],
])('rejects %s "%s" as %s', (field, text, code) => {
  expect(parseFields({ [field]: text })).toEqual({ ok: false, errors: { [field]: code } });
});

it('reports every invalid field at once', () => {
  expect(parseFields({ distance: '', avgHr: '10' })).toEqual({
    ok: false,
    errors: { distance: 'required', avgHr: 'outOfRange' },
  });
});
