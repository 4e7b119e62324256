import { Mutex } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { i18n } from '~/shared/i18n';
import type { Notifier } from './types';

const CHANNEL_ID = 'payments';

// Without a handler, a reminder that rings while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (process.env.EXPO_OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const turn = new Mutex();

export const notifier: Notifier | undefined = {
  readPermission: () => Notifications.getPermissionsAsync(),

  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannel();
    return Notifications.requestPermissionsAsync();
  },

  async reconcile(wanted) {
    await turn.acquire();
    try {
      const kept = new Set(wanted.map(({ id }) => id));
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!kept.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (wanted.length > 0) await ensureChannel();
      // Listed ones are set again: on Android a force stop clears the alarms but not the list.
      for (const { id, title, body, path, at } of wanted) {
        // iOS throws on a moment that has just passed.
        if (at <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { path } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(at),
            channelId: CHANNEL_ID,
          },
        });
      }
    } finally {
      turn.release();
    }
  },

  onTap(open) {
    function respond(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    }
    respond(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(respond);
    return () => listener.remove();
  },
};
