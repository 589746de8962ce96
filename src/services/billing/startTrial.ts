import { createAuthHeaders, unwrapResponse } from '../account/accountRequest';
import { storeServerAccount } from '../account/storeServerAccount';
import type { AccountServices } from '../appServices';

export async function startTrial(
  services: Pick<AccountServices, 'api' | 'db' | 'clock'>,
  token: string,
): Promise<void> {
  const request = services.api.POST('/me/trial', { headers: createAuthHeaders(token) });
  storeServerAccount(services, await unwrapResponse(request));
}
