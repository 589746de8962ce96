import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';
import { useAccountServices } from './useAccountServices';
import { refreshLocalQueries } from './useLocalQuery';
import type { AccountServices } from '@/services/appServices';

/** Runs a use case that writes to the account's database, then refreshes what is on screen. */
export function useLocalMutation<Input = void, Output = void>(
  write: (services: AccountServices, input: Input) => Output | Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (input: Input) => write(services, input),
    onSuccess: () => refreshLocalQueries(queryClient),
    onError: () => showToast({ message: t('common.saveFailed'), tone: 'error' }),
  });
}
