import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../calendar';
import {
  againstRecentDays,
  cheapestPerGram,
  contenders,
  marketPremium,
  offerAsHolding,
  offerSeriesId,
  parseOfferSeriesId,
  pricePerGram,
  rankOffers,
  sellBackResult,
} from '..';

const NOW = Date.parse('2027-01-07T11:20:00Z');

const offer = (sellerId, { card, transfer, minutesOld = 0, ...rest }) => ({
  sellerId,
  productKey: 'bar-1g',
  price: transfer ?? card,
  cardPrice: card,
  transferPrice: transfer,
  at: new Date(NOW - minutesOld * MINUTE_MS).toISOString(),
  ...rest,
});

const table = (offers, method) =>
  rankOffers(offers, 'bar-1g', method, NOW).map(({ offer, price, basis, rank }) =>
    [rank?.place ?? '-', offer.sellerId, price, basis, rank?.gap ?? '-'].join(' ')
  );

describe('ranking', () => {
  const offers = [
    offer('shop', { card: 7300, transfer: 7050.1 }),
    offer('market', { card: 7200.3 }),
    offer('counter', { transfer: 7100 }),
    offer('silent', { card: 6900, minutesOld: 31 }),
  ];

  test('by transfer, a lone listed price competes and an old one does not', () => {
    expect(table(offers, 'transfer')).toEqual([
      '1 shop 7050.1 transfer 0',
      '2 counter 7100 transfer 49.9',
      '3 market 7200.3 listed 150.2',
      '- silent 6900 listed -',
    ]);
  });

  test('by card, no transfer price competes', () => {
    expect(table(offers, 'card')).toEqual([
      '1 market 7200.3 listed 0',
      '2 shop 7300 card 99.7',
      '- counter 7100 transfer -',
      '- silent 6900 listed -',
    ]);
  });

  test('equal prices share a place', () => {
    const tied = [
      offer('b', { card: 7000 }),
      offer('a', { card: 7000 }),
      offer('c', { card: 7001 }),
    ];
    expect(table(tied, 'card')).toEqual([
      '1 a 7000 listed 0',
      '1 b 7000 listed 0',
      '3 c 7001 listed 1',
    ]);
  });

  test("a seller's cheapest listing is chosen for each way of paying", () => {
    const byTransfer = offer('shop', { card: 7300, transfer: 7000 });
    const byCard = offer('shop', { card: 7200 });
    const dearer = offer('shop', { card: 7400, transfer: 7100 });
    expect(contenders([dearer, byCard, byTransfer], NOW)).toEqual([byTransfer, byCard]);
  });

  test('each seller shows once, and first place is the lowest current price', () => {
    const anyOffer = fc
      .tuple(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 7000, max: 7020 }), fc.nat(60))
      .map(([seller, card, minutesOld]) => offer(seller, { card, minutesOld }));
    fc.assert(
      fc.property(fc.array(anyOffer), (given) => {
        const rows = rankOffers(given, 'bar-1g', 'card', NOW);
        const current = given.filter(({ at }) => NOW - Date.parse(at) <= 30 * MINUTE_MS);
        expect(rows).toHaveLength(new Set(given.map(({ sellerId }) => sellerId)).size);
        expect(rows.find((row) => row.rank)?.price ?? Infinity).toBe(
          Math.min(...current.map(({ price }) => price))
        );
      })
    );
  });
});

test('a coin is priced by the 995 gold that it equals', () => {
  expect(pricePerGram('bar-5g', 35_690)).toBe('7138');
  expect(Number(pricePerGram('quarter-coin', 11_500))).toBeCloseTo(7121.9, 2);
});

test('the cheapest weight a gram leaves old offers out', () => {
  const offers = [
    offer('a', { card: 7300 }),
    offer('a', { card: 71_000, productKey: 'bar-10g' }),
    offer('a', { card: 700_000, productKey: 'bar-100g', minutesOld: 90 }),
  ];
  expect(cheapestPerGram(offers, 'card', NOW).map((row) => row.perGram)).toEqual(['7100', '7300']);
});

test('the premium is over the market price of the same thing, and unknown without one', () => {
  const asks = { 'gram-gold': 7000, 'quarter-gold-old': 11_000 };
  const premium = (offer, price) => marketPremium({ offer, price }, (id) => asks[id]);
  expect(premium({ productKey: 'bar-2.5g' }, 17_850)).toBe('2');
  expect(premium({ productKey: 'quarter-coin', variant: 'old' }, 10_945)).toBe('-0.5');
  expect(premium({ productKey: 'half-coin' }, 23_000)).toBeUndefined();
});

test('a bar is held in grams and a coin by the piece', () => {
  expect(offerAsHolding({ productKey: 'bar-2.5g' })).toEqual({
    instrumentId: 'gram-gold',
    quantity: '2.5',
  });
  expect(offerAsHolding({ productKey: 'full-coin' })).toEqual({
    instrumentId: 'full-gold',
    quantity: '1',
  });
});

test('selling straight back loses the spread', () => {
  expect(sellBackResult({ price: 8000, offer: { buyBackPrice: 7799.9 } })).toEqual({
    proceeds: 7799.9,
    amount: '-200.1',
    percent: '-2.50125',
  });
});

test("today's price is judged against earlier days' closes, once there are five", () => {
  const point = (daysAgo, price) => ({ at: new Date(NOW - daysAgo * DAY_MS).toISOString(), price });
  const history = [
    point(5.1, 1),
    ...[5, 4, 3, 2, 1].map((day) => point(day, 97 + day)),
    point(0, 1),
  ];
  expect(againstRecentDays(98, history, NOW)).toEqual({ days: 5, percent: '-2' });
  expect(againstRecentDays(98, history.slice(2), NOW)).toBeUndefined();
});

test('series ids read back, and other ids are not series', () => {
  expect(parseOfferSeriesId(offerSeriesId('bar-2.5g', 'card', 'n11'))).toBe('bar-2.5g:card:n11');
  expect(parseOfferSeriesId('bar-5g')).toBe('bar-5g:transfer');
  expect(['gram-gold', 'bar-5g:cash', 'bar-5g:card:\0'].filter(parseOfferSeriesId)).toEqual([]);
});
