import { useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { useAccountServices } from './useAccountServices';
import { useQueryScope, type QueryScope } from './useQueryScope';
import { useToday } from './useToday';
import type { AccountServices } from '@/services/appServices';

/** The first element of the key of every query on the account's database. */
export const LOCAL_QUERY_KEY = 'local';

/**
 * Reads from the account's database. The read is synchronous, so there is no loading state. It runs
 * again when `key` or the date changes, and after each local mutation once its `QueryScope` is
 * active. `read` returns null, not undefined, for missing data.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (services: AccountServices) => Data,
): Data {
  const services = useAccountServices();
  const today = useToday();
  const scope = useQueryScope();
  const readData = (): Data => read(services);
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, scope.name, services.accountId, today, ...key],
    enabled: scope.isActive,
    queryFn: readData,
    initialData: readData,
    staleTime: Infinity,
    throwOnError: true,
  });
  return data as Data;
}

export function refreshLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

/** Runs the queries of `scope` that a write invalidated while the scope was inactive. */
export function refreshInvalidQueries(queryClient: QueryClient, scope: QueryScope): Promise<void> {
  return queryClient.refetchQueries({
    queryKey: [LOCAL_QUERY_KEY, scope.name],
    predicate: (query) => query.state.isInvalidated,
  });
}
