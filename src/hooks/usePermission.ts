import { useQuery } from '@tanstack/react-query';

import { useAppServices } from './useAppServices';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import type { PermissionState } from '@/types/permission';

/** Undefined until read. It is read again after each mutation and on returning to the app. */
export function usePermission(
  serviceName: 'camera' | 'notifications',
): PermissionState | undefined {
  const service = useAppServices()[serviceName];
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'permission', serviceName],
    queryFn: () => service.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  return data;
}
