import { create } from 'zustand';

import type { AuthSession } from '@/domain/account/types';
import { resumeAuthSession } from '@/services/account/resumeAuthSession';
import type { AppServices } from '@/services/appServices';

export type SignOutReason = 'requested' | 'revoked' | 'deleted';

interface AuthSessionState {
  authSession: AuthSession | null;
  /** Why the last sign-in ended, where it ended during this launch. */
  signOutReason: SignOutReason | null;
}

export const useAuthSessionStore = create<AuthSessionState>(() => ({
  authSession: null,
  signOutReason: null,
}));

/** Loads the cached sign-in. It makes no request, so the app opens offline. */
export async function restoreAuthSession(
  services: Pick<AppServices, 'secureStorage'>,
): Promise<void> {
  useAuthSessionStore.setState({
    authSession: await resumeAuthSession(services),
    signOutReason: null,
  });
}
