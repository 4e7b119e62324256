import { describe, expect, it } from 'vitest';
import { CURRENCIES } from '../../money';
import { explainProfit, gapsIn, planManualPrice } from '..';
import { bookOf, buy, entry, kurus, NOON, PENDING, saved, sell, THY, TODAY, valued } from './story';

describe('value and profit', () => {
  it('is zero, not unknown, for an empty portfolio', () => {
    expect(valued(bookOf(), { usd: null }).figures.USD).toMatchObject({
      value: '0',
      percent: null,
    });
  });

  it('converts cost at the rates of its day and value at the current ones', () => {
    const book = bookOf(buy('10', '3000', { usdTry: '30', eurTry: '40' }));
    expect(valued(book, { 'gram-gold': 4500, usd: 50, eur: 60 }).figures).toMatchObject({
      TRY: { value: '45000', unrealised: '15000', percent: '50' },
      USD: { value: '900', unrealised: '-100', percent: '-10' },
      EUR: { value: '750', unrealised: '0', percent: '0' },
    });
  });

  it('adds buying fees to cost and takes selling fees from proceeds', () => {
    const book = bookOf(buy('10', '100', { fee: '20' }), sell('5', '120', { fee: '6' }));
    const [gold] = valued(book, { 'gram-gold': 100 }).open;
    expect(gold.averageCost.TRY).toBe('102');
    expect(gold.figures.TRY).toMatchObject({ cost: '510', realised: '84', total: '74' });
  });

  it('shows no percentage for a gift, whose cost is known even before its rates', () => {
    const { figures } = valued(bookOf(buy('4', '0', PENDING)), { 'gram-gold': 100 });
    expect(figures.USD).toMatchObject({ cost: '0', unrealised: '10', percent: null });
  });

  it('lands exactly on a half kuruş that was reached through endless fractions', () => {
    const thirds = ['0.004', '0.004', '0.007'].map((total) =>
      buy('1', undefined, { total, usdTry: '3' })
    );
    const { cost } = valued(bookOf(...thirds), { 'gram-gold': 1 }).figures.USD;
    expect([cost, kurus(cost)]).toEqual(['0.005', '0.01']);
  });

  it('merges three shares into one without a remainder', () => {
    const book = bookOf(buy('3000', '1'), entry('split', { factor: '1', divisor: '3' }));
    expect(valued(book, {}).open[0]).toMatchObject({ quantity: '1000', averageCost: { TRY: '3' } });
  });

  it('counts as lost what reverse splits round down to nothing', () => {
    const reverse = entry('split', { factor: '0.0000001', divisor: '100000', date: TODAY });
    const book = bookOf(buy('1', '100'), reverse, reverse, reverse);
    const quotes = { 'gram-gold': { bid: 5, asOf: '2026-01-05T09:00:00.000Z' } };
    expect(valued(book, quotes).figures.TRY).toMatchObject({ value: '0', total: '-100' });
  });

  it('keeps the realised profit of a closed position, with or without a price', () => {
    const portfolio = valued(bookOf(buy('2', '100'), sell('2', '130')), {});
    expect(portfolio).toMatchObject({ open: [], groups: [] });
    expect(gapsIn(portfolio.holdings, 'TRY').unpriced).toEqual([]);
    expect(portfolio.closedFigures.TRY).toMatchObject({ value: '0', realised: '60' });
  });
});

describe('what is unknown', () => {
  it('leaves a holding without a price out of the total, and its cost too', () => {
    const book = bookOf(buy('10', '3000'), buy('5', '200', { holding: THY }));
    const portfolio = valued(book, { 'gram-gold': 3300 });
    expect(portfolio.figures.TRY).toMatchObject({ value: '33000', cost: '30000', percent: '10' });
    expect(gapsIn(portfolio.holdings, 'TRY').unpriced).toMatchObject([
      { holding: THY, figures: { TRY: { value: null } } },
    ]);
  });

  it('has no total when nothing has a price, and none in dollars without the rate', () => {
    const book = bookOf(buy('10', '3000'));
    expect(valued(book, {}).figures.TRY.value).toBeNull();
    expect(valued(book, { 'gram-gold': 3300, usd: null }).figures.USD.value).toBeNull();
  });

  it('knows only the paid currency while rates are pending', () => {
    const portfolio = valued(bookOf(buy('10', '70', { currency: 'USD', ...PENDING })), {
      'gram-gold': 3200,
    });
    expect(portfolio.figures.USD.unrealised).toBe('100');
    expect(portfolio.figures.TRY).toMatchObject({ value: '32000', cost: null, unrealised: null });
    const awaiting = CURRENCIES.filter((c) => gapsIn(portfolio.holdings, c).awaitingRates.length);
    expect(awaiting).toEqual(['TRY', 'EUR']);
  });

  it('explains a profit by only the holdings that count in it', () => {
    const book = bookOf(
      buy('10', '3000', { usdTry: '30' }),
      buy('5', '200', { holding: THY, ...PENDING })
    );
    const { holdings } = valued(book, { 'gram-gold': 3300, 'stock:THYAO': 300 });
    expect(explainProfit(holdings, 'USD')).toMatchObject({
      value: '825',
      cost: '1000',
      unrealised: '-175',
      averageRate: '30',
    });
  });
});

describe('the price used', () => {
  const account = { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'akbank' };
  const priceOf = (book, quotes) => valued(book, quotes).open[0].price;

  it("is the bank's own bid for account gold when there is one", () => {
    const book = bookOf(buy('1', '1', { holding: account }));
    expect(priceOf(book, { 'gram-gold': 3300, 'bank:akbank:gold': 3250 }).amount).toBe('3250');
    expect(priceOf(book, { 'gram-gold': 3300 }).amount).toBe('3300');
  });

  it('is one for lira and in dollars for an ounce', () => {
    const lira = bookOf(buy('400', '1', { holding: { type: 'cash', instrumentId: 'try' } }));
    expect(valued(lira, { usd: 50 }).figures.USD).toMatchObject({ value: '8', unrealised: '-2' });
    const ounces = bookOf(
      buy('2', '1', { holding: { type: 'gold-physical', instrumentId: 'ounce-gold' } })
    );
    expect(valued(ounces, { 'ounce-gold': 2500 }).figures.TRY.value).toBe('200000');
  });

  it('is the one set by hand until a newer quote comes', () => {
    const bought = bookOf(buy('1', '3000'));
    const book = saved(bought, [planManualPrice(bought.Holding[0], '3100', NOON - 1000)]);
    const lastNight = { bid: 3300, asOf: '2027-01-06T15:00:00Z' };
    expect(priceOf(book, {})).toMatchObject({ amount: '3100', source: 'manual' });
    expect(priceOf(book, { 'gram-gold': lastNight }).source).toBe('manual');
    expect(priceOf(book, { 'gram-gold': 3300 })).toMatchObject({ amount: '3300', source: 'quote' });
  });
});

describe("today's change", () => {
  const risen = { 'gram-gold': { bid: 3300, last: 3305, prevClose: 3290 } };
  const change = (book, quotes, currency = 'TRY') =>
    kurus(valued(book, quotes).figures[currency].today);

  it('is the move since the close on what was held overnight', () => {
    expect(change(bookOf(buy('10', '3000')), risen)).toBe('150');
  });

  it('starts from the price paid for units bought today, and ends at the price of a sale', () => {
    expect(change(bookOf(buy('2', '3312', { date: TODAY })), risen)).toBe('-24');
    expect(change(bookOf(buy('10', '3000'), sell('10', '3295', { date: TODAY })), risen)).toBe(
      '100'
    );
  });

  it("follows the dollar's own move", () => {
    const quotes = { 'gram-gold': 4000, usd: { bid: 50, last: 50, prevClose: 40 } };
    expect(change(bookOf(buy('1', '3000')), quotes, 'USD')).toBe('-20');
  });

  it("does not count an earlier day's move", () => {
    const closed = { 'gram-gold': { ...risen['gram-gold'], asOf: '2027-01-06T15:00:00Z' } };
    expect(change(bookOf(buy('10', '3000')), closed)).toBe('0');
  });

  it.each([
    ['the source restated the close', { bid: 21, prevClose: 20 }, '6300', '300'],
    ['the source kept the old close', { bid: 21, prevClose: 60 }, '6300', '300'],
    [
      'the market has not opened',
      { bid: 60, prevClose: 59, asOf: '2027-01-06T15:00:00Z' },
      '6000',
      '0',
    ],
  ])('shows no false jump on a bonus-issue day when %s', (_, quote, value, today) => {
    const book = bookOf(
      buy('100', '50', { holding: THY }),
      entry('split', { holding: THY, factor: '3', date: TODAY })
    );
    expect(valued(book, { 'stock:THYAO': quote }).figures.TRY).toMatchObject({ value, today });
  });

  it.each([
    ['as traded, and the price rises', 105, 104, '420'],
    ['restated, and the price falls', 100, 96, '-420'],
    ['as traded, and the price comes back to it', 105, 105, '525'],
  ])('tells a 5%% bonus issue from a move when the close is %s', (_, prevClose, bid, today) => {
    const book = bookOf(
      buy('100', '50', { holding: THY }),
      entry('split', { holding: THY, factor: '1.05', date: TODAY })
    );
    const quote = { bid, prevClose, seenClose: 105 };
    expect(valued(book, { 'stock:THYAO': quote }).figures.TRY.today).toBe(today);
  });

  it('leaves what is withheld from a fund out of today, and in the realised profit', () => {
    const holding = { type: 'fund', instrumentId: 'fund:AAA' };
    const book = bookOf(
      buy('1000', '10', { holding }),
      sell('1000', '20', { holding, date: TODAY, fee: '1750' })
    );
    expect(valued(book, { 'fund:AAA': { bid: 20, prevClose: 19.9 } }).figures).toMatchObject({
      TRY: { today: '100', realised: '8250' },
      USD: { today: '2.5' },
    });
  });
});
