import { useSubscription } from './useSubscription';

/**
 * A lapsed runner's race and plan are kept and hidden. A runner who has never had Pro still sees
 * the race that they set and its outline, which is what the paywall offers.
 */
export function useIsRaceHidden(): boolean {
  return useSubscription().status === 'lapsed';
}
