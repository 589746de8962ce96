import { useLocalQuery } from './useLocalQuery';
import type { Subscription } from '@/domain/entitlement/subscription';
import { readSubscription } from '@/services/billing/readSubscription';

/** For describing the subscription. `useIsPro` decides access. */
export function useSubscription(): Subscription {
  return useLocalQuery(['subscription'], readSubscription);
}
