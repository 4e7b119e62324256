import { EMPTY_BOOK } from '@kesedar/core/book';
import { planTransactions } from '@kesedar/core/portfolio';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { enter, openApp, serve, tap } from '#test/app';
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
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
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

test('a signed-in portfolio is charted from its first trade', async () => {
  const holding = { type: 'stock', instrumentId: 'stock:THYAO' };
  const terms = {
    side: 'buy',
    date: '2026-12-10',
    quantity: '10',
    unitPrice: '250',
    currency: 'TRY',
  };
  const session = {
    userId: 'user',
    email: 'deniz@example.test',
    accessToken: 'a',
    refreshToken: 'r',
  };
  const writes = planTransactions(EMPTY_BOOK, [{ id: 'buy', holding, terms }], 0);
  await openApp({ replies, writes, settings: { session } });

  const summary = /₺2,800 on 10 Dec 2026 and ₺3,000 now, against a cost of ₺2,500/;
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
});
