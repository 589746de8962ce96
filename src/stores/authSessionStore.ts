import { create } from 'zustand';

import type { AuthSession } from '@/domain/account/types';
import { loadAuthSession } from '@/services/account/authSessionStorage';
import type { AppServices } from '@/services/appServices';

interface AuthSessionState {
  authSession: AuthSession | null;
}

export const useAuthSessionStore = create<AuthSessionState>(() => ({ authSession: null }));

/** Loads the cached sign-in. It makes no request, so the app opens offline. */
export async function restoreAuthSession(
  services: Pick<AppServices, 'secureStorage'>,
): Promise<void> {
  useAuthSessionStore.setState({ authSession: await loadAuthSession(services) });
}
