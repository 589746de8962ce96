import { describe, expect, it } from 'vitest';

import { addLocalDays, getMondayOfWeek, isLocalDate, listDates } from './localDate';
import { getDateInZone, getInstantInZone, getUtcOffsetMin } from './timeZone';

describe('local dates', () => {
  it('adds days across a leap day', () => {
    expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('lists four dates across the start of daylight saving', () => {
    expect(listDates('2027-03-27', '2027-03-30')).toHaveLength(4);
  });

  it('finds the Monday of a Sunday in the year before', () => {
    expect(getMondayOfWeek('2027-01-03')).toBe('2026-12-28');
  });

  it.each(['2027-02-30', '2027-2-3', '17.02.2027', ''])('rejects "%s"', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});

describe('time zones', () => {
  it('dates 21:30 UTC on the next day in Istanbul', () => {
    expect(getDateInZone(Date.parse('2027-01-31T21:30Z'), 'Europe/Istanbul')).toBe('2027-02-01');
  });

  it.each([
    ['2027-03-28T00:59Z', 0],
    ['2027-03-28T01:00Z', 60],
  ])('gives London at %s an offset of %d minutes', (instant, expectedOffsetMin) => {
    expect(getUtcOffsetMin(Date.parse(instant), 'Europe/London')).toBe(expectedOffsetMin);
  });

  it('finds local midnight after daylight saving starts', () => {
    expect(getInstantInZone('2027-03-29', 0, 'Europe/London')).toBe(
      Date.parse('2027-03-28T23:00Z'),
    );
  });
});
