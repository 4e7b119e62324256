import { stampWrites } from '@kesedar/core/book';
import { planLoan } from '@kesedar/core/loan';
import { planOverdraft } from '@kesedar/core/overdraft';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { enter, openApp, pickDay, tap } from '#test/app';
import { changeSettings, commit, transact } from '~/shared/db';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));

const { phone } = Notifications;
const scheduled = () => [...phone.scheduled.values()];
const firstReminders = () =>
  scheduled().filter(({ identifier }) => !identifier.endsWith('/last-day'));
const untilScheduled = (count) => waitFor(() => expect(firstReminders()).toHaveLength(count));

const loan = (terms = {}) =>
  planLoan('loan', {
    kind: 'personal',
    principal: 30_000_00,
    monthlyRate: '0',
    termMonths: 3,
    startDate: '2026-12-20',
    reminderDay: 20,
    kkdf: '15',
    bsmv: '15',
    ...terms,
  });

async function openAllowed(options) {
  phone.permission = { status: 'granted', canAskAgain: true };
  return openApp({ writes: loan(), ...options });
}

beforeEach(() => {
  phone.reset();
  jest.clearAllMocks();
});

test('acceptance 11: a loan due in 2 days, with notifications allowed, rings at 10:00', async () => {
  await openApp({ url: '/loan/new', now: '2027-01-12T08:30' });
  await enter('Principal', '100000');
  await enter('Monthly rate', '3');
  await enter('Term', '12');
  await pickDay('Start date', '2026-12-14');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await tap('Save');

  await untilScheduled(12);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenNthCalledWith(1, {
    identifier: expect.stringMatching(/^loan\/.+\/1$/),
    content: {
      title: 'Personal loan: payment due in 2 days',
      body: 'Instalment 1 of 12 · ₺10,593.48 · Thu 14 Jan',
      sound: true,
      data: { path: expect.stringMatching(/^\/loan\//) },
    },
    trigger: { type: 'date', date: new Date(2027, 0, 12, 10, 0, 0), channelId: 'payments' },
  });
  expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
    Platform.select({ android: ['payments', { name: 'Payment reminders', importance: 6 }] })
  );
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('paying cancels the reminder, and Undo brings it back', async () => {
  await openAllowed({ url: '/debts' });
  await untilScheduled(3);
  await tap('Payment calendar');
  await tap(/Instalment 1 of 3/);
  await tap(/^Mark as paid/);
  await untilScheduled(2);
  expect(phone.scheduled.has('loan/loan/1')).toBe(false);
  await tap('Undo');
  await untilScheduled(3);
});

test('closing a loan early cancels all of its reminders, a Monday’s for Saturday too', async () => {
  await openAllowed({ url: '/loan/loan' });
  await untilScheduled(3);
  await waitFor(() =>
    expect(phone.scheduled.get('loan/loan/2/last-day')).toMatchObject({
      content: { title: 'Personal loan: payment due today' },
      trigger: { date: new Date(2027, 1, 22, 10) },
    })
  );
  await tap(/If I close it today/);
  await tap('Close the loan');
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('reminders follow records that arrive by sync, stay under 64, and go with all data', async () => {
  await openAllowed();
  await untilScheduled(3);
  const { versions } = stampWrites(loan({ termMonths: 120 }), [], Date.now());
  await act(() => transact((device) => device.store(versions)));
  await waitFor(() => expect(scheduled()).toHaveLength(60));
  await act(() => transact((device) => device.erase()));
  await untilScheduled(0);
});

test('the time follows the lead days, and the text the language and hidden amounts', async () => {
  await openAllowed({ url: '/settings' });
  await tap(/^Remind me/);
  await tap('On the day, at 10:00');
  await act(() => changeSettings({ language: 'tr', amountsHidden: true }));
  await waitFor(() =>
    expect(scheduled()[0]).toMatchObject({
      content: { title: 'İhtiyaç kredisi: son ödeme bugün', body: 'Taksit 1/3 · 20 Oca Çar' },
      trigger: { date: new Date(2027, 0, 20, 10) },
    })
  );
});

test('a tap opens the debt, from a cold start too', async () => {
  const overdraft = {
    id: 'kmh',
    bank: 'Bank',
    limit: 9e6,
    used: 2e6,
    monthlyRate: '5',
    statementDay: 10,
  };
  phone.tap({ content: { data: { path: '/loan/loan' } } });
  await openAllowed({
    writes: [...loan(), ...planOverdraft(overdraft, [], { id: 'draw', date: '2027-01-01' })],
  });
  await screen.findByText('Remaining principal');
  expect(phone.lastResponse).toBeNull();

  await untilScheduled(15);
  expect(scheduled()[0].content.title).toBe('Bank: interest due in 2 days');
  act(() => phone.tap(scheduled()[0]));
  await screen.findByText('₺43.33');
});

test('a refusal shows the banner, and allowing in system settings starts the reminders', async () => {
  phone.answer = 'denied';
  await openApp({ url: '/settings' });
  await act(() => commit(loan()));
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await waitFor(() => expect(phone.permission.canAskAgain).toBe(false));
  expect(scheduled()).toEqual([]);

  act(() => focusManager.setFocused(false));
  phone.permission = { status: 'granted', canAskAgain: true };
  act(() => focusManager.setFocused(true));
  await untilScheduled(3);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('says so when the system refuses a reminder', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('refused'));
  await openAllowed();
  await screen.findByText(/^Reminders could not be set/);
});

if (Platform.OS === 'android') {
  test('from Android 12, Settings leads to the permission for exact alarms', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await openAllowed({ url: '/settings' });
    await tap(/^Ring exactly on time/);
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'
    );
  });
}

test('reminders are set even when their channel cannot be made', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No channels here'));
  await openAllowed();
  await waitFor(() => expect(scheduled()).not.toHaveLength(0));
  Notifications.setNotificationChannelAsync.mockResolvedValue(null);
});

test('a phone that has not been asked yet is not called refusing', async () => {
  await openApp({ url: '/settings' });
  expect(await screen.findByText('Tap to allow')).toBeOnTheScreen();
});
