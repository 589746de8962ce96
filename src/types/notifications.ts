import type { PermissionState } from './permission';

export interface LocalNotification {
  id: string;
  triggerAtMs: number;
  title: string;
  body: string;
}

/** `channelName` labels the notification channel in Android's system settings. */
export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(channelName: string): Promise<PermissionState>;
  /** Cancels every pending notification and schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[], channelName: string): Promise<void>;
  cancelScheduled(): Promise<void>;
}
