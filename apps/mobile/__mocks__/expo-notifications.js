/* global jest */
// Stands in for the phone's notification centre. Tests look at it, and set it, through `phone`.
const { Platform } = require('react-native');

const phone = {
  reset() {
    // Android 13 reports a refusal even before the first request.
    const status = Platform.OS === 'android' ? 'denied' : 'undetermined';
    Object.assign(phone, {
      permission: { status, canAskAgain: true },
      answer: 'granted',
      scheduled: new Map(),
      lastResponse: null,
      onResponse: undefined,
    });
  },
  tap(request) {
    phone.lastResponse = { notification: { request } };
    phone.onResponse?.(phone.lastResponse);
  },
};
phone.reset();

module.exports = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  phone,
  setNotificationHandler: (handler) => void (phone.handler = handler),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: jest.fn(
    async () => (phone.permission = { status: phone.answer, canAskAgain: false })
  ),
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  scheduleNotificationAsync: jest.fn(
    async (request) => void phone.scheduled.set(request.identifier, request)
  ),
  cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.onResponse = listener;
    return { remove: () => void (phone.onResponse = undefined) };
  },
};
