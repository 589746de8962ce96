import { getCalendars } from 'expo-localization';

import type { Clock } from '@/types/clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
