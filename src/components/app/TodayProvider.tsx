import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { LocalDate } from '@/domain/calendar/localDate';
import { useAppServices } from '@/hooks/useAppServices';
import { TodayContext } from '@/hooks/useToday';
import { getMsUntilMidnight, getToday } from '@/services/clock';

/** Provides the local date, read again at midnight and on each return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useAppServices();
  const readToday = (): LocalDate => getToday(clock);
  const { data: today } = useQuery({
    queryKey: ['today'],
    queryFn: readToday,
    initialData: readToday,
    refetchOnWindowFocus: 'always',
    refetchInterval: () => getMsUntilMidnight(clock),
  });
  return <TodayContext value={today}>{children}</TodayContext>;
}
