import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/types/permission';

/** Reads `status`, because Android 13 and later keep `granted` true for disabled notifications. */
export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
