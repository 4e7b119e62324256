import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, serve, tap } from '#test/app';

const at = (time) => new Date(`2027-01-07T${time}`).toISOString();

const offer = (sellerName, prices) => ({
  sellerId: sellerName.toLowerCase(),
  sellerName,
  sellerKind: 'shop',
  productKey: 'bar-1g',
  title: `${sellerName} bar`,
  url: 'https://shop.test/bar',
  at: at('13:50'),
  price: prices.transferPrice ?? prices.cardPrice,
  ...prices,
});

const gold = { instrumentId: 'gram-gold', bid: 6990, ask: 7000, last: 7000, prevClose: 7000 };
const replies = {
  '/quotes': [{ ...gold, at: at('14:00'), source: 'test' }],
  '/history': [],
  '/offers/board': {
    offers: [
      offer('Alpha', { transferPrice: 7140, cardPrice: 7350 }),
      offer('Counter', { transferPrice: 7200, buyBackPrice: 6984 }),
      offer('Market', { cardPrice: 7300 }),
      offer('Silent', { cardPrice: 7000, at: at('11:05') }),
      offer('Alpha', { productKey: 'bar-5g', cardPrice: 35_350.5 }),
    ],
    unreachable: [{ sellerName: 'Silent', products: ['bar-1g'] }],
  },
};

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const rows = () =>
  screen
    .getAllByLabelText(/ · ₺/)
    .map((row) => row.props.accessibilityLabel.replace(/ · Own shop.*/, ''));

test('sellers are ranked like with like, and an old offer is never the cheapest', async () => {
  await openApp({ url: '/compare', replies });
  await see('Cheapest 1 g, 24 carat · 3 sellers · 13:50');
  await see('₺7,140 a gram · 2% over the market');
  await see('1 seller could not be reached: Silent.');
  await see('Too little history to say');
  expect(rows()).toEqual([
    'Alpha · ₺7,140 · Cheapest',
    'Counter · ₺7,200 · +₺60',
    'Market · ₺7,300 · +₺160',
    'Silent · ₺7,000 · 11:05',
  ]);

  await tap('Card', 'radio');
  expect(rows()).toEqual([
    'Market · ₺7,300 · Cheapest',
    'Alpha · ₺7,350 · +₺50',
    'Counter · ₺7,200 · No card price',
    'Silent · ₺7,000 · 11:05',
  ]);

  await tap('Half', 'radio');
  await see('No offers yet');
});

test("a seller's sheet has the listing, its age, the loss on selling back and the link", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp({ url: '/compare', replies });
  await tap(/^Counter/);
  await see('Counter bar');
  await see('10 min ago');
  await see('−₺216.00 · −3%');
  await tap('Go to seller');
  expect(openURL).toHaveBeenCalledWith('https://shop.test/bar');
});

test('the weight that is cheapest a gram can be picked and recorded as bought', async () => {
  const app = await openApp({ url: '/compare', replies });
  await see('₺7,070 a gram');
  await tap(/Cheapest per gram/);
  await tap(/₺35,351 · Alpha/);
  await tap(/^Alpha · ₺35,351/);
  await tap('I bought this');
  expect(app.getPathname()).toBe('/holding/new');
  expect(app.getSearchParams()).toMatchObject({
    type: 'gold-physical',
    instrumentId: 'gram-gold',
    quantity: '5',
    total: '35350.5',
  });
});

test('a failed first load can be retried, and the list outlives the connection', async () => {
  await openApp({ url: '/compare' });
  await see(/could not be reached/);
  serve(replies);
  await tap('Retry');
  await see('Cheapest');

  serve({});
  jest.setSystemTime(new Date(at('15:00')));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await see('Prices from 13:50');
  await see('Alpha');
  expect(screen.queryByText(/Cheapest(?! price over time)/)).toBeNull();
});

test('offline, the headline by card is a card price, and never a frozen one', async () => {
  const frozen = offer('Frozen', { cardPrice: 6900, at: at('09:00'), frozen: true });
  const offers = [...replies['/offers/board'].offers.slice(0, 3), frozen];
  const board = { offers, unreachable: [] };
  await openApp({ url: '/compare', now: '2027-01-07T16:00', replies: { '/offers/board': board } });
  await tap('Card', 'radio');
  await see('₺7,300 a gram');
  await see('Own shop · not following gold');
  expect(rows().map((row) => row.split(' ')[0])).toEqual(['Market', 'Alpha', 'Counter', 'Frozen']);
});

test('a history that failed to load says so, and can be retried', async () => {
  await openApp({ url: '/compare', replies: { ...replies, '/history': undefined } });
  await see(/Past prices did not load/);
  expect(screen.queryByText('Too little history to say')).toBeNull();
  serve(replies);
  await tap(/Past prices did not load/);
  await see('Too little history to say');
});
