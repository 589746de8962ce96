import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { FailureNotice } from './FailureNotice';
import { AccountServicesContext } from '@/hooks/useAccountServices';
import { useAppServices } from '@/hooks/useAppServices';
import { openAccountServices } from '@/services/appServices';

interface AccountProviderProps {
  accountId: string;
  children: ReactNode;
}

/** Opens the account's database. A failure offers a retry and never resets the file. */
export function AccountProvider({
  accountId,
  children,
}: AccountProviderProps): ReactElement | null {
  const services = useAppServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['accountServices', accountId],
    queryFn: () => openAccountServices(services, accountId),
    staleTime: Infinity,
    structuralSharing: false,
  });
  if (isError) return <FailureNotice cause="storage" onRetry={() => void refetch()} />;
  return data ? <AccountServicesContext value={data}>{children}</AccountServicesContext> : null;
}
