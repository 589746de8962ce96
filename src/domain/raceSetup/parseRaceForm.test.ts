import { describe, expect, it } from 'vitest';

import { createNewRaceValues, createSavedRaceValues, type RaceFormValues } from './formValues';
import { parseRaceForm, type RaceFormContext } from './parseRaceForm';
import { createFormatter } from '@/i18n/formatter';
import { createDefaultSetup } from '@dev/plan/createDefaultSetup';

const base = { source: 'imported', weeklyKm: 52.437, longestRunKm: 18.06 } as const;

function parseChangedForm(
  changes: Partial<RaceFormValues>,
  contextChanges: Partial<RaceFormContext> = {},
) {
  const context: RaceFormContext = {
    today: '2027-02-17',
    unit: 'km',
    base,
    savedRace: null,
    ...contextChanges,
  };
  const values = createNewRaceValues({ base, longRunDay: 0 }, createFormatter('en', context.unit));
  return parseRaceForm(
    { ...values, distance: 'marathon', date: '2027-06-06', ...changes },
    context,
  );
}

describe('parseRaceForm', () => {
  it.each(['km', 'mi'] as const)(
    'keeps the imported base exactly when the %s fields are unchanged',
    (unit) => {
      expect(parseChangedForm({}, { unit }).setup?.base).toEqual({
        source: 'imported',
        weeklyKm: 52.437,
        longestRunKm: 18.06,
      });
    },
  );

  it('marks an edited base as self-reported', () => {
    expect(parseChangedForm({ weeklyDistance: ' 60,5 ' }).setup?.base).toEqual({
      source: 'selfReported',
      weeklyKm: 60.5,
      longestRunKm: 18.06,
    });
  });

  it('converts typed miles to km', () => {
    expect(parseChangedForm({ weeklyMax: '50' }, { unit: 'mi' }).setup?.weeklyMaxKm).toBeCloseTo(
      80.47,
      2,
    );
  });

  it.each([
    ['marathon', '3:45', 13_500],
    ['marathon', '3h 45m', 13_500],
    ['5k', '24:30', 1470],
  ] as const)('reads the %s goal "%s" as %i s', (distance, goalTime, expectedSec) => {
    expect(parseChangedForm({ distance, goalTime }).setup?.goalTimeSec).toBe(expectedSec);
  });

  it('stores a blank name as null', () => {
    expect(parseChangedForm({ name: '   ' }).setup?.name).toBeNull();
  });

  it.each(['2027-03-17', '2029-02-14'])('accepts the boundary date %s', (date) => {
    expect(parseChangedForm({ date }).setup?.date).toBe(date);
  });

  it.each<[Partial<RaceFormValues>, string, string]>([
    [{ distance: null }, 'distance', 'distanceRequired'],
    [{ date: null }, 'date', 'dateRequired'],
    [{ date: '2027-03-16' }, 'date', 'tooSoon'],
    [{ date: '2029-02-15' }, 'date', 'tooLate'],
    [{ weeklyDistance: '' }, 'weeklyDistance', 'notANumber'],
    [{ weeklyDistance: '251' }, 'weeklyDistance', 'outOfRange'],
    [{ longestRun: '-5' }, 'longestRun', 'notANumber'],
    [{ weeklyMax: '9' }, 'weeklyMax', 'outOfRange'],
    [{ runDays: [0, 2] }, 'runDays', 'tooFewRunDays'],
    [{ runDays: [0, 1, 2, 3, 4, 5, 6] }, 'runDays', 'tooManyRunDays'],
    [{ runDays: [1, 3, 5] }, 'runDays', 'longRunDayNotRunDay'],
    [{ name: 'x'.repeat(41) }, 'name', 'nameTooLong'],
    [{ goalTime: 'fast' }, 'goalTime', 'notATime'],
    [{ goalTime: '1:45:00' }, 'goalTime', 'timeTooFast'],
    [{ goalTime: '12:00:00' }, 'goalTime', 'timeTooSlow'],
    [{ resultTime: '50:00' }, 'resultDate', 'resultDateRequired'],
  ])('rejects %j at %s with %s', (changes, field, code) => {
    expect(parseChangedForm(changes)).toEqual({ setup: null, errors: { [field]: code } });
  });

  it('returns a saved race unchanged, even in its last four weeks', () => {
    const savedRace = {
      ...createDefaultSetup({ distance: 'half', date: '2027-02-21', base }),
      name: 'Harbour Half',
      goalTimeSec: 6300,
      weeklyMaxKm: 55,
      recentResult: { date: '2026-11-01', distanceKm: 5, durationSec: 1375 },
    };
    const values = createSavedRaceValues(savedRace, createFormatter('tr', 'mi'));
    expect(parseChangedForm(values, { savedRace, unit: 'mi' }).setup).toEqual(savedRace);
  });
});
