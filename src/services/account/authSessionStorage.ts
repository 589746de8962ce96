import type { AuthSession } from '@/domain/account/types';

import type { AppServices } from '../appServices';

type Services = Pick<AppServices, 'secureStorage'>;

const AUTH_SESSION_KEY = 'authSession';

export async function loadAuthSession({ secureStorage }: Services): Promise<AuthSession | null> {
  const json = await secureStorage.getItem(AUTH_SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as AuthSession);
}

export function saveAuthSession(
  { secureStorage }: Services,
  authSession: AuthSession,
): Promise<void> {
  return secureStorage.setItem(AUTH_SESSION_KEY, JSON.stringify(authSession));
}

export function deleteAuthSession({ secureStorage }: Services): Promise<void> {
  return secureStorage.deleteItem(AUTH_SESSION_KEY);
}
