import { EMPTY_BOOK } from '@kesedar/core/book';
import { daysBetween } from '@kesedar/core/calendar';
import { planTransactions } from '@kesedar/core/portfolio';
import { act, screen } from '@testing-library/react-native';
import { openApp, serve, tap } from '#test/app';
import { loadDevice } from '~/shared/db';

const IDS = ['stock:ASELS', 'stock:THYAO'];
const terms = {
  side: 'buy',
  date: '2026-12-10',
  quantity: '10',
  unitPrice: '100',
  currency: 'TRY',
};
const entries = IDS.map((id) => ({ id, holding: { type: 'stock', instrumentId: id }, terms }));
const session = {
  userId: 'user',
  email: 'deniz@example.test',
  accessToken: 'a',
  refreshToken: 'r',
};

const quotes = () =>
  IDS.map((instrumentId) => ({
    ...{ instrumentId, bid: 300, ask: 300, last: 300, prevClose: 300 },
    ...{ at: new Date().toISOString(), source: 'constructed' },
  }));

/** Every close is 280, but THYAO's may be in another state. */
const closes = (state) =>
  jest.fn(({ data }) =>
    JSON.parse(data).series.map(({ instrumentId, from }) =>
      instrumentId === 'stock:THYAO' && state !== 'ready'
        ? { instrumentId, state, start: from, prices: [] }
        : {
            instrumentId,
            state: 'ready',
            start: from,
            prices: Array(daysBetween(from, '2027-01-07')).fill(280),
          }
    )
  );

const repliesWith = (answer) => ({ '/quotes': quotes, '/closes': answer });
const open = (answer) =>
  openApp({
    writes: planTransactions(EMPTY_BOOK, entries, 0),
    settings: { session },
    replies: repliesWith(answer),
  });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const WHOLE = /₺5,600 on 10 Dec 2026 and ₺6,000 now, against a cost of ₺2,000/;

test('one request draws the chart from the first trade, and the next day asks for a week', async () => {
  const answer = closes('ready');
  await open(answer);
  expect(await screen.findByLabelText(WHOLE)).toBeOnTheScreen();
  expect(answer).toHaveBeenCalledTimes(1);

  jest.setSystemTime(new Date('2027-01-08T09:00'));
  await pass(61_000);
  const { series } = JSON.parse(answer.mock.lastCall[0].data);
  expect(new Set(series.map(({ from }) => from))).toEqual(new Set(['2026-12-30']));
});

test('closes that failed draw no line and save no snapshot, until Retry brings them', async () => {
  await open(closes('failed'));
  expect(await screen.findByText('Past prices of THYAO could not be loaded.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Portfolio history/)).toBeNull();
  expect((await loadDevice()).book.PortfolioSnapshot).toEqual([]);

  serve(repliesWith(closes('ready')));
  await tap('Retry');
  expect(await screen.findByLabelText(WHOLE)).toBeOnTheScreen();
});

test('closes that the server is still fetching are waited for', async () => {
  await open(closes('pending'));
  expect(await screen.findByText('Fetching past prices of THYAO…')).toBeOnTheScreen();
  serve(repliesWith(closes('ready')));
  await pass(3000);
  expect(await screen.findByLabelText(WHOLE)).toBeOnTheScreen();
});

test("only an instrument that no source knows falls back on the user's prices", async () => {
  await open(closes('none'));
  expect(await screen.findByLabelText(/₺3,800 on 10 Dec 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/use your own prices/)).toBeOnTheScreen();
});

test('days later with no server, the kept days are drawn and the rest are said to be left out', async () => {
  await open(closes('ready'));
  await screen.findByLabelText(WHOLE);
  serve({});
  jest.setSystemTime(new Date('2027-01-12T09:00'));
  await pass(61_000);
  expect(await screen.findByText(/^Days are left out/)).toBeOnTheScreen();
  expect(screen.getByLabelText(WHOLE)).toBeOnTheScreen();
});
