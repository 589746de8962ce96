import { createContext, use } from 'react';

import type { AccountServices } from '@/services/appServices';

export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  const services = use(AccountServicesContext);
  if (!services) throw new Error('useAccountServices requires a signed-in account');
  return services;
}
