import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useAccountServices } from './useAccountServices';
import { useToday } from './useToday';
import type { AccountServices } from '@/services/appServices';

/**
 * Computes the preview of a write, again only when `key` or the date changes. A local query would
 * also run after the write itself, and the closing view would show that nothing changes.
 */
export function usePreviewQuery<Data>(
  key: QueryKey,
  preview: (services: AccountServices) => Data,
): Data {
  const services = useAccountServices();
  const today = useToday();
  const computePreview = (): Data => preview(services);
  const { data } = useQuery({
    queryKey: ['preview', services.accountId, today, ...key],
    queryFn: computePreview,
    initialData: computePreview,
    staleTime: Infinity,
  });
  return data as Data;
}
