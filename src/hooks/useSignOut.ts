import type { UseMutationResult } from '@tanstack/react-query';

import { clearAuthSession } from './authSessionActions';
import { useAuthSession } from './useAuthSession';
import { useLocalMutation } from './useLocalMutation';
import { signOut } from '@/services/account/signOut';

export function useSignOut(reason: 'requested' | 'revoked'): UseMutationResult<void, Error, void> {
  const { token } = useAuthSession();
  return useLocalMutation(async (services) => {
    await signOut(services, token);
    clearAuthSession(reason);
  });
}
