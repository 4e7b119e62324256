import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { api } from '~/shared/api';
import { changeSettings, commit, transact } from '~/shared/db';
import { settingsRow } from '~/shared/db/tables';
import { queryClient } from '~/shared/lib';

/** Answers requests by path: a body, or a function of the request. Other paths are unreachable. */
export function serve(replies) {
  api.defaults.adapter = async (config) => {
    const reply = replies[config.url.split('?')[0]];
    if (reply === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const data = typeof reply === 'function' ? await reply(config) : reply;
    return { data, status: 200, headers: {}, config };
  };
}

export async function resetDevice() {
  await transact(async (transaction) => {
    await transaction.erase();
    await transaction.db.update(settingsRow).set({ data: {} });
  });
  queryClient.clear();
}

/** The whole app on a fresh device, at a local time that stands still unless the test moves it. */
export async function openApp({
  url = '/',
  now = '2027-01-07T14:00',
  writes = [],
  settings = {},
  replies = {},
} = {}) {
  await resetDevice();
  jest.useFakeTimers({ now: new Date(now) });
  serve(replies);
  await commit(writes);
  await changeSettings(settings);
  const app = renderRouter('./src/app', { initialUrl: url });
  await waitFor(() => expect(screen.queryAllByRole(/^(button|tab)$/)).not.toHaveLength(0));
  return app;
}

export const tap = async (name, role = 'button') =>
  void fireEvent.press(await screen.findByRole(role, { name }));

export const enter = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Picks a day the way each platform asks for one. */
export async function pickDay(label, day) {
  await tap(label);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(`${day}T12:00`)));
  if (Platform.OS === 'ios') await tap('Done');
}

afterEach(() => jest.useRealTimers());
