import * as Notifications from 'expo-notifications';
import { beforeEach, expect, it, vi } from 'vitest';

import { createNotificationService } from './notifications';

const calls = vi.hoisted((): string[] => []);

vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: async () => calls.push('prompt'),
  setNotificationChannelAsync: async (id: string) => calls.push(`channel ${id}`),
  cancelAllScheduledNotificationsAsync: async () => calls.push('cancel'),
  scheduleNotificationAsync: vi.fn(async () => calls.push('schedule')),
}));

const REMINDER = { id: '2027-02-17', triggerAtMs: 1000, title: 'Tempo', body: 'Reason' };

beforeEach(() => {
  calls.length = 0;
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  // Android 13 and later, with the permission held and the app's notifications disabled.
  [{ status: 'denied', granted: true, canAskAgain: true }, 'undetermined'],
])('maps %o to %s', async (status, expected) => {
  vi.mocked(Notifications.getPermissionsAsync).mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );
  expect(await createNotificationService().getPermission()).toBe(expected);
});

it('creates the channel before the permission prompt', async () => {
  await createNotificationService().requestPermission('Morning reminder');
  expect(calls).toEqual(['channel morning-reminder', 'prompt']);
});

it('schedules a dated notification on the channel', async () => {
  await createNotificationService().replaceScheduled([REMINDER], 'Morning reminder');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: '2027-02-17',
    content: { title: 'Tempo', body: 'Reason' },
    trigger: { type: 'date', date: 1000, channelId: 'morning-reminder' },
  });
});

it('applies a cancellation after a replacement that is still in progress', async () => {
  const service = createNotificationService();
  await Promise.all([service.replaceScheduled([REMINDER], 'Reminder'), service.cancelScheduled()]);
  expect(calls).toEqual(['channel morning-reminder', 'cancel', 'schedule', 'cancel']);
});
