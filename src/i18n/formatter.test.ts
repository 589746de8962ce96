import { describe, expect, it } from 'vitest';

import { createFormatter } from './formatter';

const english = createFormatter('en', 'km');
const turkish = createFormatter('tr', 'km');
const miles = createFormatter('en', 'mi');

describe('createFormatter', () => {
  it('writes a decimal comma in Turkish', () => {
    expect(turkish.formatDistance(9.6)).toBe('9,6 km');
  });

  it('converts a distance to miles', () => {
    expect(miles.formatDistance(10)).toBe('6.2 mi');
  });

  it('converts a pace to miles', () => {
    expect(miles.formatPace(701 / 1.609344)).toBe('11:41');
  });

  it('carries a pace of 299.6 s into the next minute', () => {
    expect(english.formatPace(299.6)).toBe('5:00');
  });

  it.each([
    [1421, '23:41'],
    [3599.7, '1:00:00'],
    [3905, '1:05:05'],
  ])('formats an elapsed time of %d s as %s', (durationSec, expected) => {
    expect(english.formatElapsedTime(durationSec)).toBe(expected);
  });

  it.each([
    [3060, '51 dk'],
    [7200, '2 sa'],
    [4320, '1 sa 12 dk'],
  ])('formats a duration of %d s as %s in Turkish', (durationSec, expected) => {
    expect(turkish.formatDuration(durationSec)).toBe(expected);
  });

  it('abbreviates Saturday as Cmt in Turkish', () => {
    expect(turkish.formatDate('2027-02-20', 'weekdayDayMonth')).toBe('20 Şub Cmt');
  });

  it('upper-cases i as İ in Turkish', () => {
    expect(turkish.toUpperCase('gelişim')).toBe('GELİŞİM');
  });

  it('puts the percent sign first in Turkish', () => {
    expect(turkish.formatPercent(12)).toBe('%12');
  });

  it('names both months in a date range that spans two', () => {
    expect(turkish.formatDateRange('2027-02-28', '2027-03-06')).toBe('28 Şub – 6 Mar');
  });
});
