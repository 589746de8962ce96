/** `undetermined` means that the system prompt can still be shown; `denied` that it cannot. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  id: string;
  triggerAtMs: number;
  title: string;
  body: string;
}

/** `channelName` labels the notification channel in Android's system settings. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Cancels every pending notification and schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[], channelName: string): Promise<void>;
  cancelScheduled(): Promise<void>;
}
