import { EMPTY_BOOK } from '@kesedar/core/book';
import { holdingIdOf, planTransactions } from '@kesedar/core/portfolio';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enter, openApp, pickDay, tap } from '#test/app';
import { quoting, tradeWrites } from '#test/records';
import { commit, loadDevice } from '~/shared/db';
import { Band } from '~/shared/ui';

const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold' };
const at = new Date('2027-01-07T14:00').toISOString();
const replies = {
  '/quotes': Object.entries({ 'gram-gold': 3300, usd: 40, eur: 45 }).map(([instrumentId, bid]) => ({
    instrumentId,
    bid,
    ask: bid,
    last: bid,
    prevClose: bid,
    at,
    source: 'constructed',
  })),
  '/rates': [{ date: '2026-01-07', rateDate: '2026-01-07', usdTry: 30, eurTry: 40 }],
};

const purchase = {
  side: 'buy',
  date: '2026-01-07',
  quantity: '5',
  unitPrice: '2200',
  currency: 'TRY',
};
const writes = planTransactions(EMPTY_BOOK, [{ id: 'first', holding: GOLD, terms: purchase }], 0);

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const stored = async () => (await loadDevice()).book.Transaction;

test("a first holding takes its day's rates and shows its profit in each currency", async () => {
  await openApp({ replies });
  await see('Add your first holding');
  await tap('Add');
  await tap(/^Gram gold/);
  await enter('Quantity', '10');
  await enter('Unit price', '3000');
  await pickDay('Date', '2026-01-07');
  await tap('More details');
  await screen.findByDisplayValue('30');
  await tap('Save');

  await see('Profit ₺3,000 · +10%');
  await tap('USD', 'radio');
  await see('Loss $175 · −17.5%');
});

test('selling more than is held saves nothing, and selling all closes the position', async () => {
  await openApp({ replies, writes });
  await tap(/Gram gold/);
  await tap('Sell');
  await enter('Quantity', '6');
  await tap('Save');
  await see('This is more than you held on that date');
  expect(await stored()).toHaveLength(1);

  await tap('Sell all');
  await tap('Save');
  await see('+₺5,500 realised');
});

test('with everything sold, Portfolio shows what was realised and no empty list', async () => {
  const sale = { ...purchase, side: 'sell', date: '2026-06-01', unitPrice: '3000' };
  const entries = [purchase, sale].map((terms) => ({ id: terms.side, holding: GOLD, terms }));
  await openApp({ replies, writes: planTransactions(EMPTY_BOOK, entries, 0) });
  await see('Closed positions');
  expect(screen.getAllByText('Realised +₺4,000')).toHaveLength(2);
  expect(screen.queryByText(/^(Profit|Loss) /)).toBeNull();
  expect(screen.UNSAFE_getAllByType(Band)).toHaveLength(1);
});

test('a fund sale names the rate and date of each rule that its withholding rests on', async () => {
  const holding = { type: 'fund', instrumentId: 'fund:AAL' };
  const entries = ['2025-01-06', '2025-01-07', '2026-01-07'].map((date) => ({
    id: date,
    holding,
    terms: { ...purchase, date, quantity: '1000', unitPrice: '2' },
  }));
  const url = `/holding/${holdingIdOf(holding)}`;
  await openApp({ replies, writes: planTransactions(EMPTY_BOOK, entries, 0), url });
  await tap('Sell');
  await enter('Quantity', '2,500');
  await enter('Unit price', '3');
  await screen.findByDisplayValue('287.50');
  await see(/: 10% from 1 Nov 2024; 17\.5% from 9 Jul 2025\. /);
});

test('pending rates fill in, and then the profit can be explained and measured', async () => {
  await openApp({ replies, writes, url: `/holding/${holdingIdOf(GOLD)}` });
  await see('USD rate 30.00');
  expect(await stored()).toMatchObject([{ usdTry: '30', eurTry: '40' }]);
  await tap(/P\/L in USD/);
  await see('+$45.83 · +12.5%');
  await tap('Close');
  await tap('Insights');
  await see('+33.3%');
});

test('insights draw what is held, and say what they cannot know offline', async () => {
  await openApp({ replies, writes, url: '/insights' });
  await see('Physical gold · 100%');
  await see('Inflation figures for these dates are not available.');
});

test("going back from choosing a holding's instrument returns to its form", async () => {
  await openApp({ replies, writes, url: `/holding/${holdingIdOf(GOLD)}/edit` });
  await tap('Change');
  act(() => router.back());
  await see('Save');
});

test("a gift whose day's value is unknown adds to the total but not to the return", async () => {
  const gift = { ...purchase, quantity: '100', unitPrice: '0' };
  const entries = [{ id: 'gift', holding: { ...GOLD, type: 'gold-digital' }, terms: gift }];
  await openApp({ replies, writes: [...writes, ...planTransactions(EMPTY_BOOK, entries, 1)] });
  await see('₺346,500.00');
  await tap('Insights');
  await see('+50%');
  await see('Left out until a price or rate is known: Gram gold');

  await tap('Back');
  await tap(/₺330,000/);
  await see('Gift 100 g');
});

test('a price keeps its kuruş, so that quantity times price gives the amount beside it', async () => {
  const entries = [{ id: 'first', holding: GOLD, terms: { ...purchase, unitPrice: '2450.4' } }];
  const url = `/holding/${holdingIdOf(GOLD)}`;
  await openApp({ replies, writes: planTransactions(EMPTY_BOOK, entries, 0), url });
  await see('7 Jan 2026 · ₺2,450.40 each');
  await see('₺12,252');
});

test('a name that has matches is offered as an unlisted code only on request', async () => {
  await openApp({ replies, url: '/holding/new?type=stock' });
  await see('To add one anyway, type its code above.');
  await enter('Search by name or code', 'ceyrek');
  await see('Quarter coin');
  expect(screen.queryByText('Add CEYREK as a stock')).toBeNull();
  await tap('Not in the list?');
  await see('Add CEYREK as a stock');
});

test('a code is not offered as a fund while the server may yet list it in the US', async () => {
  let answer;
  const search = () => new Promise((resolve) => (answer = resolve));
  await openApp({ replies: { ...replies, '/instruments/search': search }, url: '/holding/new' });
  await enter('Search by name or code', 'voo');
  await see('Not in the list?');
  expect(screen.queryByText('Add VOO as a fund')).toBeNull();
  await waitFor(() => answer([]));
  await see('Add VOO as a fund');
});

test('no total shows while the first price of a holding is on its way', async () => {
  const stock = { type: 'stock', instrumentId: 'stock:THYAO' };
  let sendStocks;
  const stocks = new Promise((resolve) => (sendStocks = resolve));
  await openApp({
    writes,
    replies: { ...replies, '/quotes': ({ params }) => (params.ids ? stocks : replies['/quotes']) },
  });
  await see('₺16,500.00');
  await act(() => commit(tradeWrites(stock, { quantity: '10', unitPrice: '250' })));
  await screen.findByRole('button', { name: /THYAO/ });
  expect(screen.queryByText('₺16,500.00')).toBeNull();
  expect(screen.queryByText(/^Profit/)).toBeNull();
  sendStocks(quoting({ 'gram-gold': 3300, 'stock:THYAO': 300 })['/quotes']);
  await see('₺19,500.00');
});
