import type { UseMutationResult } from '@tanstack/react-query';

import { useAuthSession } from './useAuthSession';
import { useLocalMutation } from './useLocalMutation';
import { signOut } from '@/services/account/signOut';
import { useAuthSessionStore } from '@/stores/authSessionStore';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { token } = useAuthSession();
  return useLocalMutation(async (services) => {
    await signOut(services, token);
    useAuthSessionStore.setState({ authSession: null });
  });
}
