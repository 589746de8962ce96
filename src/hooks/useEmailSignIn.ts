import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { activateAuthSession } from './authSessionActions';
import { useFlushDeletions } from './useAccountDeletion';
import { useAppServices } from './useAppServices';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import { requestEmailCode } from '@/services/account/requestEmailCode';
import { signInWithEmailCode } from '@/services/account/signInWithEmailCode';
import { usePreferencesStore } from '@/stores/preferencesStore';

export interface SentCode {
  email: string;
  lifetimeSec: number;
  /** Epoch milliseconds from which the server sends another code. */
  resendAt: number;
}

export function useRequestEmailCode(): UseMutationResult<SentCode, Error, string> {
  const services = useAppServices();
  const flushDeletions = useFlushDeletions();
  const { language } = usePreferencesStore();
  return useMutation({
    mutationFn: async (email: string) => {
      await flushDeletions();
      const response = await requestEmailCode(services, { email, locale: language });
      const resendAt = services.clock.now() + response.resendAfterSec * MS_PER_SECOND;
      return { email, lifetimeSec: response.expiresInSec, resendAt };
    },
  });
}

export function useVerifyEmailCode(email: string): UseMutationResult<void, Error, string> {
  const services = useAppServices();
  const { language, unit } = usePreferencesStore();
  return useMutation({
    mutationFn: async (code: string) => {
      const result = await signInWithEmailCode(services, { email, code, locale: language, unit });
      activateAuthSession(result);
    },
  });
}
