import { put } from '@kesedar/core/record';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Background from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { enter, openApp, resetDevice, serve, tap } from '#test/app';
import '~/entity/alert/api/background';
import { changeSettings, commit, loadDevice } from '~/shared/db';

const { phone, scheduleNotificationAsync } = Notifications;
const { registered, BackgroundTaskResult } = Background;
const { tasks } = TaskManager;

const rung = () => scheduleNotificationAsync.mock.calls.map(([request]) => request);
const pass = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const alert = (fields) => put('PriceAlert', { id: 'alert', subject: 'gram-gold', ...fields });

/** Gold, any stock asked for, and a seller's 5 g bar, all at one price. */
const marketAt = (price) => ({
  '/quotes': ({ params }) =>
    ['gram-gold', ...(params.ids?.split(',') ?? [])].map((instrumentId) => ({
      ...{ instrumentId, bid: price - 10, ask: price, last: price, prevClose: 3200 },
      ...{ at: new Date().toISOString(), source: 'constructed' },
    })),
  '/offers/board': () => ({
    offers: [
      {
        ...{
          sellerId: 'alpha',
          sellerName: 'Alpha',
          sellerKind: 'shop',
          productKey: 'bar-5g',
          title: 'Bar',
        },
        ...{ price: price * 5, url: 'https://shop.test/', at: new Date().toISOString() },
      },
    ],
    unreachable: [],
  }),
});

const allow = () => (phone.permission = { status: 'granted', canAskAgain: true });

beforeEach(() => {
  phone.reset();
  registered.clear();
  jest.clearAllMocks();
});

test('an alert set on an instrument rings once, and its notification opens the instrument', async () => {
  const app = await openApp({ url: '/instrument/gram-gold', replies: marketAt(3300) });
  await tap('Set a price alert');
  await enter('To this price or above', '3000');
  await tap('Save');
  await see(/The price is there already/);
  await enter('To this price or above', '3400');
  await tap('Save');
  await see('Sell price · 3% to go');
  await waitFor(() => expect(registered.size).toBe(1));
  expect(rung()).toEqual([]);

  await tap('Back');
  serve(marketAt(3424));
  await pass(3);
  await waitFor(() => expect(registered.size).toBe(0));
  expect(rung()).toMatchObject([
    {
      content: {
        title: 'Gram gold rose to ₺3,400.00',
        body: 'Sell price · ₺3,424.00 · +7.00% today',
      },
      trigger: { channelId: 'prices' },
    },
  ]);
  await act(async () => phone.tap(rung()[0]));
  expect(app.getPathname()).toBe('/instrument/gram-gold');
});

test('an alert from Compare rings with the seller, and opens that weight', async () => {
  await openApp({ url: '/compare?product=bar-5g', replies: marketAt(3300) });
  await tap('Tell me when it is cheaper');
  await enter('The cheapest offer is this or less', '16000');
  await tap('Save');
  await see('Cheapest falls to ₺16,000');
  await tap('Half', 'radio');
  await see('No offers yet');
  await tap('Markets', 'tab');

  serve(marketAt(3100));
  await pass(6);
  await waitFor(() => expect(rung()).toHaveLength(1));
  expect(rung()[0].content.body).toBe('By transfer · ₺15,500 · Alpha');
  await act(async () => phone.tap(rung()[0]));
  await see(/^Cheapest 5 g/);
});

test('with notifications refused it rings inside the app, and can be set again, deleted and undone', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  phone.answer = 'denied';
  await openApp({
    url: '/alerts',
    writes: [alert({ kind: 'below', level: '3350' })],
    replies: marketAt(3300),
  });
  await see('Gram gold fell to ₺3,350.00');
  await see('Notifications are off');
  await tap(/Reached 14:00/);
  await enter('To this price or below', '3100');
  await tap('Set again');
  await tap(/Falls to ₺3,100/);
  await tap('Delete');
  await see('No alerts yet');
  await tap('Undo');
  await see('6.1% to go');
  await act(() => changeSettings({ amountsHidden: true }));
  await see(/^Falls to ₺••••/);
  expect(rung()).toEqual([]);
});

test('the background task rings with no screen, in the chosen language, once', async () => {
  const run = tasks.get('price-alerts');
  await resetDevice();
  await commit([alert({ subject: 'stock:THYAO', kind: 'move', level: '3' })]);
  await changeSettings({ language: 'tr' });
  serve(marketAt(3300));
  await run();
  expect((await loadDevice()).book.PriceAlert[0].rang).toBeUndefined();

  allow();
  serve({});
  expect(await run()).toBe(BackgroundTaskResult.Failed);
  const actions = (state) => ({
    '/actions': [{ instrumentId: 'stock:THYAO', state, actions: [] }],
  });
  serve({ ...marketAt(3300), ...actions('failed') });
  await run();
  expect(rung()).toEqual([]);
  serve({ ...marketAt(3300), ...actions('none') });
  await Promise.all([run(), run()]);
  expect(rung()).toMatchObject([{ content: { title: 'THYAO bugün %3 değişti' } }]);
});

describe('after a stock splits in three', () => {
  const onStock = (kind, level) =>
    alert({ subject: 'stock:THYAO', kind, level, sharesOf: '2026-01-02' });
  const split = { kind: 'split', date: '2026-01-05', isExDate: true, factor: 3, divisor: 1 };
  const stockAt = (price, actions) => ({
    ...marketAt(price),
    '/actions': () => [{ instrumentId: 'stock:THYAO', state: 'ready', actions }],
  });

  test('the level follows, though the price is heard before the split', async () => {
    allow();
    await openApp({ url: '/alerts', writes: [onStock('below', '270')], replies: stockAt(300, []) });
    await see('10% to go');
    serve(stockAt(100, [split]));
    await pass(2);
    await see('Falls to ₺90.00 · ₺270.00 before the new shares');
    expect(rung()).toEqual([]);
    await tap(/Falls to ₺90/);
    expect(await screen.findByDisplayValue('90')).toBeOnTheScreen();

    serve(stockAt(89, [split]));
    await pass(2);
    await waitFor(() => expect(rung()).toHaveLength(1));
    expect(rung()[0].content.title).toBe('THYAO fell to ₺90.00');
  });

  test('the background task goes by the new level', async () => {
    await resetDevice();
    await commit([onStock('above', '330')]);
    allow();
    serve(stockAt(111, [split]));
    await tasks.get('price-alerts')();
    expect(rung()).toMatchObject([{ content: { title: 'THYAO rose to ₺110.00' } }]);
  });
});
