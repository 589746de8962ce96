import { useQuery } from '@tanstack/react-query';

import { useAppServices } from './useAppServices';
import { useIsPro } from './useIsPro';
import { useLocalQuery } from './useLocalQuery';
import { getEntitlement } from '@/db/profileQueries';
import type { Offer } from '@/domain/entitlement/types';

export type PaywallOption = { id: 'trial'; period: 'trial' } | Offer;

export interface PaywallOptions {
  /** The trial first, where the runner is eligible, then the store's offers. */
  options: PaywallOption[];
  offers: Offer[];
  offersStatus: 'pending' | 'error' | 'success';
  reloadOffers: () => void;
}

const TRIAL_OPTION: PaywallOption = { id: 'trial', period: 'trial' };

export function usePaywallOptions(): PaywallOptions {
  const { billing } = useAppServices();
  const isPro = useIsPro();
  const isTrialUsed = useLocalQuery(['isTrialUsed'], ({ db }) => getEntitlement(db).trialUsed);
  const catalog = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });

  const offers = catalog.data?.offers ?? [];
  // The server grants the trial, so a store that is slow or failing does not hide it.
  const isTrialEligible = !isPro && !isTrialUsed && catalog.data?.isTrialEligible !== false;
  return {
    options: isTrialEligible ? [TRIAL_OPTION, ...offers] : offers,
    offers,
    offersStatus: catalog.status,
    reloadOffers: () => void catalog.refetch(),
  };
}
