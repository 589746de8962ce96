import { afterEach, expect, it, vi } from 'vitest';

import { systemClock } from './systemClock';
import { getDateInZone } from '@/domain/calendar/timeZone';

const calendar = vi.hoisted(() => ({ timeZone: '' }));
vi.mock('expo-localization', () => ({ getCalendars: () => [calendar] }));

afterEach(() => vi.unstubAllEnvs());

it('returns the zone name of the system', () => {
  calendar.timeZone = 'Europe/Istanbul';
  expect(systemClock.getTimeZone()).toBe('Europe/Istanbul');
});

it('dates an instant by the system offset when Intl rejects the zone name', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  calendar.timeZone = 'Asia/Unknown';
  expect(getDateInZone(Date.parse('2027-02-17T18:30Z'), systemClock.getTimeZone())).toBe(
    '2027-02-18',
  );
});
