import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppServices } from './useAppServices';

/** Whole seconds until `endsAt`, read from the clock so that time in the background counts. */
export function useCountdownSec(endsAt: number): number {
  const { clock } = useAppServices();
  const subscribe = useCallback((onTick: () => void) => {
    const interval = setInterval(onTick, millisecondsInSecond);
    return () => clearInterval(interval);
  }, []);
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((endsAt - clock.now()) / millisecondsInSecond)),
  );
}
