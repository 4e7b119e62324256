import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { CURRENCIES } from '../../money';
import { xirr } from '..';
import { bookOf, entry, valued } from './story';

const decimal = (max, decimals) =>
  fc.integer({ min: 1, max }).map((digits) => new Big(`${digits}e-${decimals}`).toFixed());

const events = fc.array(
  fc.record({
    side: fc.constantFrom('buy', 'buy', 'sell', 'sell', 'dividend', 'split'),
    daysLater: fc.nat(3),
    quantity: decimal(1e9, 6),
    soldShare: fc.constantFrom('0.001', '0.333', '0.5', '1'),
    unitPrice: decimal(1e9, 5),
    fee: decimal(1e4, 2),
    factor: fc.constantFrom('0.5', '1.15', '3'),
    currency: fc.constantFrom(...CURRENCIES),
    usdTry: decimal(6e5, 4),
    eurTry: decimal(6e5, 4),
  }),
  { maxLength: 30, size: 'max' }
);

/** Turns events into trades that never oversell, and works out with big.js what they come to. */
const histories = events.map((list) => {
  let [held, date] = [new Big(0), '2026-01-01'];
  const netCash = { TRY: new Big(0), USD: new Big(0), EUR: new Big(0) };
  const trades = list.map(({ side, daysLater, soldShare, ...terms }) => {
    // A split goes first on its day, so it begins a new one.
    date = addDays(date, daysLater + Number(side === 'split'));
    const quantity = side === 'sell' ? held.times(soldShare).round(9).toFixed() : terms.quantity;
    const gross = new Big(quantity).times(terms.unitPrice);
    const rates = { TRY: 1, USD: terms.usdTry, EUR: terms.eurTry };
    const lira = gross
      .times(side === 'buy' ? -1 : 1)
      .minus(terms.fee)
      .times(rates[terms.currency]);
    if (side === 'split') held = held.times(terms.factor).round(9);
    else for (const c of CURRENCIES) netCash[c] = netCash[c].plus(lira.div(rates[c]));
    held = held.plus({ buy: quantity, sell: `-${quantity}` }[side] ?? 0);
    return entry(side, { ...terms, date, quantity });
  });
  return { book: bookOf(...trades), held, netCash };
});

it('realised + unrealised = value + proceeds + dividends − purchases, in each currency', () => {
  fc.assert(
    fc.property(histories, ({ book, held, netCash }) => {
      const { figures } = valued(book, { 'gram-gold': 3300.25 });
      for (const [currency, rate] of Object.entries({ TRY: 1, USD: 40, EUR: 45 })) {
        const { realised, unrealised, cost } = figures[currency];
        const expected = held.times(3300.25).div(rate).plus(netCash[currency]);
        expect(expected.minus(realised).minus(unrealised).toNumber()).toBeCloseTo(0, 12);
        expect(new Big(cost).cmp(0)).toBe(held.cmp(0));
      }
    })
  );
});

it('gives the same figures in whatever order the records are stored', () => {
  fc.assert(
    fc.property(histories, ({ book }) => {
      const reversed = { ...book, Transaction: [...book.Transaction].reverse() };
      const quotes = { 'gram-gold': 3300 };
      const figuresOf = (records) => JSON.stringify(valued(records, quotes).figures);
      expect(figuresOf(reversed)).toBe(figuresOf(book));
    })
  );
});

it('finds the yearly rate at which any savings plan grew', () => {
  const payments = fc.array(
    fc.record({
      daysAgo: fc.integer({ min: 30, max: 4000 }),
      paid: fc.integer({ min: 1, max: 1e7 }),
    }),
    { minLength: 1 }
  );
  fc.assert(
    fc.property(payments, fc.integer({ min: -95, max: 900 }), (plan, percent) => {
      const end = '2027-01-07';
      const grown = plan.reduce(
        (sum, p) => sum + p.paid * (1 + percent / 100) ** (p.daysAgo / 365),
        0
      );
      const flows = plan.map(({ daysAgo, paid }) => ({
        date: addDays(end, -daysAgo),
        amount: -paid,
      }));
      expect(xirr([...flows, { date: end, amount: grown }])).toBeCloseTo(percent / 100, 7);
    })
  );
});
