import * as Notifications from 'expo-notifications';

import type { LocalNotification, NotificationService } from '@/types/notifications';

import { toPermissionState } from './toPermissionState';

const CHANNEL_ID = 'morning-reminder';

export function createNotificationService(): NotificationService {
  // Updates run in order, so that an earlier one cannot schedule after a later one has cancelled.
  let lastUpdate = Promise.resolve();
  const enqueueUpdate = (update: () => Promise<void>): Promise<void> => {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  };

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 and later show the prompt only after a channel exists.
      await upsertChannel(channelName);
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    replaceScheduled: (notifications, channelName) =>
      enqueueUpdate(async () => {
        await upsertChannel(channelName);
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const notification of notifications) await scheduleNotification(notification);
      }),

    cancelScheduled: () => enqueueUpdate(Notifications.cancelAllScheduledNotificationsAsync),
  };
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, triggerAtMs, title, body } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** The library ignores this call on iOS, which has no channels. */
async function upsertChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
