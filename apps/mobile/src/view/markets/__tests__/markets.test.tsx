import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { enter, openApp, serve, tap } from '#test/app';
import { api } from '~/shared/api';
import { loadDevice } from '~/shared/db';

const AT = new Date('2027-01-07T13:58').toISOString();

const quote = (instrumentId, bid, ask, prevClose = ask) => ({
  instrumentId,
  bid,
  ask,
  last: ask,
  prevClose,
  at: AT,
  source: 'constructed',
});

const replies = {
  '/quotes': ({ params }) => [
    quote('gram-gold', 3300, 3312, 3290),
    quote('bank:akbank:gold', 3250, 3400),
    quote('bank:isbankasi:gold', 3200, 3350),
    ...(params.ids?.includes('stock:THYAO') ? [quote('stock:THYAO', 300, 300)] : []),
  ],
  '/instruments': [
    {
      id: 'stock:THYAO',
      kind: 'stock',
      symbol: 'THYAO',
      name: 'Türk Hava Yolları',
      currency: 'TRY',
    },
  ],
  '/history': ({ params: { instrumentId } }) => [
    { instrumentId, at: '2026-12-08T15:00:00Z', price: 280 },
    { instrumentId, at: '2027-01-06T15:00:00Z', price: 310 },
  ],
};

test('prices show their trend, and turn into old prices when the server stops answering', async () => {
  await openApp({ url: '/markets', replies });
  expect(await screen.findByText('Updated 13:58')).toBeOnTheScreen();
  expect(screen.getByText('↑ 0.67%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /İş Bankası/ })).toHaveTextContent(/3,356\.70Best$/);

  serve({});
  await act(() => jest.advanceTimersByTimeAsync(15 * 60_000));
  expect(await screen.findByText('Prices from 13:58')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Gram gold/ })).toHaveTextContent(
    /Price from 13:583,300\.00/
  );
  expect(screen.queryByText('Best')).toBeNull();
});

test('prices rest in the background, and refresh on return and on pull', async () => {
  const quotes = jest.fn(replies['/quotes']);
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  await openApp({ url: '/markets', replies: { '/quotes': quotes } });
  await screen.findByText('Updated 13:58');

  focusManager.setFocused(false);
  await pass(3 * 60_000);
  expect(quotes).toHaveBeenCalledTimes(1);
  focusManager.setFocused(true);
  await pass(100);
  expect(quotes).toHaveBeenCalledTimes(2);
  const pull = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((one) => !isHiddenFromAccessibility(one));
  fireEvent(pull, 'refresh');
  await pass(100);
  expect(quotes).toHaveBeenCalledTimes(3);
});

test('a searched stock is priced, charted, converted and kept as a favourite', async () => {
  await openApp({ url: '/search', replies });
  await enter('Search by name or code', 'turk hava');
  expect(await screen.findByText('₺300.00')).toBeOnTheScreen();
  await tap(/THYAO/);

  const chart = await screen.findByLabelText(
    'Price chart from ₺280.00 to ₺300.00. Low ₺280.00, high ₺310.00.'
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342 } } });
  expect(screen.UNSAFE_getAllByType('RNSVGPath')).not.toHaveLength(0);

  await enter('Quantity', '12');
  expect(await screen.findByDisplayValue('3,600.00')).toBeOnTheScreen();

  await tap('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  expect((await loadDevice()).settings.favourites).toEqual(['stock:THYAO']);
});

test("a stock's chart has no step at a split, and names its dates, high and low", async () => {
  const split = { kind: 'split', date: '2027-01-04', isExDate: true, factor: 2, divisor: 1 };
  const actions = [{ instrumentId: 'stock:THYAO', state: 'ready', actions: [split] }];
  await openApp({ url: '/instrument/stock:THYAO', replies: { ...replies, '/actions': actions } });

  const chart = await screen.findByLabelText(/^Price chart from ₺140\.00 to ₺300\.00/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342 } } });
  expect(chart).toHaveTextContent('8 DecToday6 Jan₺310.00₺140.00');
  expect(
    screen.getByText('Prices before a split or rights issue are in today’s shares.')
  ).toBeOnTheScreen();
});

test('a chart that ends before today names its last day', async () => {
  const history = ['2026-01-06', '2027-01-06'].map((day, nth) => ({
    instrumentId: 'usd',
    at: `${day}T15:00:00Z`,
    price: 40 + nth,
  }));
  await openApp({ url: '/instrument/usd', replies: { ...replies, '/history': history } });
  const chart = await screen.findByLabelText(/^Price chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342 } } });
  expect(chart).toHaveTextContent(/^Jan 20266 Jan/);
});

test("Stocks lists favourites and the day's movers, with one request for their small charts", async () => {
  const none = { gainers: [], losers: [] };
  const stocks = {
    gainers: [quote('stock:ASELS', 110, 110, 100)],
    losers: [quote('stock:SASA', 9, 9, 10)],
  };
  const dayLines = jest.fn(({ params }) =>
    params.ids.split(',').map((instrumentId) => ({ instrumentId, prices: [1, 2] }))
  );
  await openApp({ url: '/markets', settings: { favourites: ['stock:THYAO', 'usd'] }, replies });
  await tap('Stocks', 'radio');
  expect(await screen.findByText('The day’s movers could not be loaded.')).toBeOnTheScreen();

  serve({ ...replies, '/movers': { stocks, funds: none }, '/day-lines': dayLines });
  await tap('Retry');
  expect(await screen.findByRole('button', { name: /ASELS/ })).toHaveTextContent(
    /110\.00↑ 10\.00%/
  );
  expect(await screen.findByRole('button', { name: /300\.00/ })).toHaveTextContent(
    /^THYAOTürk Hava/
  );
  expect(await screen.findAllByTestId('day-line', { includeHiddenElements: true })).toHaveLength(3);
  expect(dayLines).toHaveBeenCalledTimes(1);
});

test("search finds a bank's gold, and a bank out of hours says so", async () => {
  const valuation = { bid: 3270, ask: 3340, at: AT, asOf: AT };
  const night = { ...quote('bank:garanti-bbva:gold', 3000, 3600), outOfHours: true, valuation };
  const quotes = (request) => [night, ...replies['/quotes'](request)];
  await openApp({ url: '/markets', replies: { ...replies, '/quotes': quotes } });
  expect(await screen.findByRole('button', { name: /Garanti/ })).toHaveTextContent(/Out of hours/);
  expect(screen.getByRole('button', { name: /Akbank/ })).not.toHaveTextContent(/Out of hours/);

  await tap('Search');
  await enter('Search by name or code', 'altın');
  await screen.findByText('Gram gold');
  expect(screen.queryByText('Garanti BBVA')).toBeNull();
  await enter('Search by name or code', 'garanti altın');
  expect(await screen.findByRole('button', { name: /Garanti/ })).toHaveTextContent(
    /₺3,600\.00.*Out of hours$/
  );
  await tap(/Garanti BBVA/);
  expect(await screen.findByText(/buy ₺3,270\.00, sell ₺3,340\.00/)).toBeOnTheScreen();
  expect(screen.queryByText(/0\.00%/)).toBeNull();
});

test('on a guest’s phone that is hours fast, prices are as old as the server says', async () => {
  await openApp({ url: '/markets', now: '2027-01-07T17:00', replies });
  await screen.findByText('Prices from 13:58');
  const { adapter } = api.defaults;
  const headers = { date: new Date(AT).toUTCString(), 'cache-control': 'no-cache' };
  api.defaults.adapter = async (config) => ({ ...(await adapter(config)), headers });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('Updated 13:58')).toBeOnTheScreen();
});
