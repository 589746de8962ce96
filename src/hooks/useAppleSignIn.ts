import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { activateAuthSession } from './authSessionActions';
import { useFlushDeletions } from './useAccountDeletion';
import { useAppServices } from './useAppServices';
import { signInWithApple } from '@/services/account/signInWithApple';
import { usePreferencesStore } from '@/stores/preferencesStore';
import type { AppleSignInService } from '@/types/appleSignIn';

/** A cancelled sheet succeeds without signing in. */
export function useAppleSignIn(
  appleSignIn: AppleSignInService,
): UseMutationResult<void, Error, void> {
  const services = useAppServices();
  const flushDeletions = useFlushDeletions();
  const { language, unit } = usePreferencesStore();
  return useMutation({
    mutationFn: async () => {
      // A deletion revokes Apple's grant, so it goes before the new credential is issued.
      await flushDeletions();
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      const body = { ...credential, locale: language, unit };
      activateAuthSession(await signInWithApple(services, body));
    },
  });
}
