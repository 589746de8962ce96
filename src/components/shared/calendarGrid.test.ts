import { describe, expect, it } from 'vitest';

import { addLocalMonths, clampMonth, listMonthRows } from './calendarGrid';

describe('listMonthRows', () => {
  it('puts a first day that is a Sunday in the last column', () => {
    expect(listMonthRows('2027-08-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      '2027-08-01',
    ]);
  });

  it('keeps the dates of a sixth week', () => {
    expect(listMonthRows('2027-08-01')[5]?.filter(Boolean)).toEqual(['2027-08-30', '2027-08-31']);
  });

  it('lists 29 dates for February of a leap year', () => {
    expect(listMonthRows('2028-02-01').flat().filter(Boolean)).toHaveLength(29);
  });
});

describe('addLocalMonths', () => {
  it('crosses a year boundary backwards', () => {
    expect(addLocalMonths('2027-01-01', -1)).toBe('2026-12-01');
  });
});

describe('clampMonth', () => {
  it('returns the month of minDate for an earlier date', () => {
    expect(clampMonth('2026-05-01', { minDate: '2027-03-17' })).toBe('2027-03-01');
  });

  it('returns the month of maxDate for a later date', () => {
    expect(clampMonth('2028-05-01', { maxDate: '2027-02-17' })).toBe('2027-02-01');
  });
});
