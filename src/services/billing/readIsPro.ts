import { grantsPro } from '@/domain/entitlement/subscription';

import type { AccountServices } from '../appServices';
import { readSubscription } from './readSubscription';

/** The only check that decides access to a Pro feature. */
export function readIsPro(services: Pick<AccountServices, 'db' | 'clock'>): boolean {
  return grantsPro(readSubscription(services));
}
