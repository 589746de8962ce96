import type { AppServices } from '../appServices';
import { unwrapResponse } from './accountRequest';
import { startAuthSession, type SignInResult } from './startAuthSession';
import type { DistanceUnit } from '@/domain/units/distance';
import type { Language } from '@/i18n/language';
import type { AppleCredential } from '@/types/appleSignIn';

export async function signInWithApple(
  services: AppServices,
  body: AppleCredential & { locale: Language; unit: DistanceUnit },
): Promise<SignInResult> {
  const response = await unwrapResponse(services.api.POST('/auth/apple', { body }));
  return startAuthSession(services, response, body.locale);
}
