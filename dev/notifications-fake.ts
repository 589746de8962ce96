import type { LocalNotification, NotificationService } from '@/types/notifications';
import type { PermissionState } from '@/types/permission';

export interface FakeNotificationState {
  permission: PermissionState;
  /** The runner's answer to the system prompt. */
  promptResponse: 'granted' | 'denied';
  scheduled: LocalNotification[];
}

export interface FakeNotificationService extends NotificationService {
  state: FakeNotificationState;
}

export function createFakeNotificationService(): FakeNotificationService {
  const state: FakeNotificationState = {
    permission: 'undetermined',
    promptResponse: 'granted',
    scheduled: [],
  };
  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptResponse;
      return state.permission;
    },
    async replaceScheduled(notifications) {
      state.scheduled = notifications;
    },
    async cancelScheduled() {
      state.scheduled = [];
    },
  };
}
