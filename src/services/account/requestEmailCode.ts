import type { AppServices } from '../appServices';
import { unwrapResponse } from './accountRequest';
import type { Language } from '@/i18n/language';

export function requestEmailCode(
  { api }: Pick<AppServices, 'api'>,
  body: { email: string; locale: Language },
): Promise<{ expiresInSec: number; resendAfterSec: number }> {
  return unwrapResponse(api.POST('/auth/email/request', { body }));
}
