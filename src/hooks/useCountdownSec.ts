import { useCallback, useSyncExternalStore } from 'react';

import { useAppServices } from './useAppServices';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';

/** Whole seconds until `endsAt`, read from the clock so that time in the background counts. */
export function useCountdownSec(endsAt: number): number {
  const { clock } = useAppServices();
  const subscribe = useCallback((onTick: () => void) => {
    const interval = setInterval(onTick, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, []);
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((endsAt - clock.now()) / MS_PER_SECOND)),
  );
}
