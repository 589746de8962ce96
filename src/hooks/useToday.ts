import { createContext, use } from 'react';

import type { LocalDate } from '@/domain/calendar/localDate';

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the local date, and renders again when it changes. */
export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires a TodayContext provider');
  return today;
}
