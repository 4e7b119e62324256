import { Mutex, noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import type { Message, Notifier } from './types';

/** On Android the user can silence each on its own. */
const CHANNEL_NAMES = { payments: 'reminders:channel', prices: 'alerts:title' } as const;

// Without a handler, a reminder that rings while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Where a channel cannot be made, the library rings on a general one. */
async function ensureChannel(id: keyof typeof CHANNEL_NAMES) {
  if (process.env.EXPO_OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name: i18n.t(CHANNEL_NAMES[id]),
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(noop);
}

const requestOf = ({ id, title, body, path }: Message) => ({
  identifier: id,
  content: { title, body, sound: true, data: { path } },
});

const turn = new Mutex();

export const notifier: Notifier | undefined = {
  async readPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // From Android 13 the system says "denied" before it has ever asked.
    return { status: status === 'denied' && canAskAgain ? 'undetermined' : status, canAskAgain };
  },

  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannel('payments');
    return Notifications.requestPermissionsAsync();
  },

  async reconcile(wanted) {
    await turn.acquire();
    try {
      const kept = new Set(wanted.map(({ id }) => id));
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!kept.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (wanted.length > 0) await ensureChannel('payments');
      // Listed ones are set again: on Android a force stop clears the alarms but not the list.
      for (const { at, ...message } of wanted) {
        // iOS throws on a moment that has just passed.
        if (at <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
          ...requestOf(message),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(at),
            channelId: 'payments',
          },
        });
      }
    } finally {
      turn.release();
    }
  },

  async ringAlert(message) {
    await ensureChannel('prices');
    await Notifications.scheduleNotificationAsync({
      ...requestOf(message),
      trigger: { channelId: 'prices' },
    });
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
