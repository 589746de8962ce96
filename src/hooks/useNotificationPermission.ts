import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/types/notifications';

import { useAppServices } from './useAppServices';
import { LOCAL_QUERY_KEY } from './useLocalQuery';

/** Undefined until read. It is read again after each mutation and on returning to the app. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAppServices();
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'notificationPermission'],
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  return data;
}
