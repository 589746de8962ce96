import type { AccountServices } from '../appServices';
import { readIsPro } from './readIsPro';
import { submitPurchase } from './submitPurchase';

/** Unlocks nothing before the server answers, since the receipt may belong to another account. */
export async function restorePurchase(
  services: Pick<AccountServices, 'api' | 'billing' | 'db' | 'clock'>,
  token: string,
): Promise<'restored' | 'notFound'> {
  const purchase = await services.billing.restore();
  if (!purchase) return 'notFound';
  await submitPurchase(services, token, purchase);
  return readIsPro(services) ? 'restored' : 'notFound';
}
