import type { AppServices } from '../appServices';
import { unwrapResponse } from './accountRequest';
import { startAuthSession, type SignInResult } from './startAuthSession';
import type { DistanceUnit } from '@/domain/units/distance';
import type { Language } from '@/i18n/language';

export async function signInWithEmailCode(
  services: AppServices,
  body: { email: string; code: string; locale: Language; unit: DistanceUnit },
): Promise<SignInResult> {
  const response = await unwrapResponse(services.api.POST('/auth/email/verify', { body }));
  return startAuthSession(services, response, body.locale);
}
