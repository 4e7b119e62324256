import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isEquityHeavy, saleProceedsOf } from '..';
import { bookOf, buy, move, sell, submitted, TODAY, valued } from './story';

const FUND = { type: 'fund', instrumentId: 'fund:AAL' };
const lot = (quantity, price, date) => buy(quantity, price, { holding: FUND, date });

// At ₺3 the lots gain ₺2,000 at 0%, ₺1,000 at 10%, ₺500 at 17.5%, and the last one loses.
const lots = [
  lot('1000', '1', '2024-04-30'),
  lot('1000', '2', '2024-11-01'),
  lot('1000', '2.5', '2025-07-09'),
  lot('1000', '4', '2026-01-05'),
];
const proceeds = (book, name = 'Para Piyasası Fonu') =>
  saleProceedsOf(valued(book, { 'fund:AAL': 3, 'gram-gold': 1000 }).open, () => name, TODAY);

it('taxes each lot’s gain at the rate of its day, beside the profit and not in it', () => {
  const book = bookOf(...lots);
  expect(proceeds(book)).toMatchObject({
    withholding: '187.5',
    net: '11812.5',
    rates: [{ rate: '0' }, { rate: '10' }, { rate: '17.5', from: '2025-07-09' }],
  });
  expect(valued(book, { 'fund:AAL': 3 }).figures.TRY.unrealised).toBe('2500');
});

it('sells the oldest units first, and keeps the dates through a transfer and a split', () => {
  const later = { holding: FUND, date: '2026-02-01' };
  expect(proceeds(bookOf(...lots, sell('1500', '3', later))).withholding).toBe('137.5');
  const moved = move('2500', FUND, { ...FUND, bank: 'akbank' }, later);
  expect(proceeds(bookOf(...lots, moved)).withholding).toBe('187.5');
  const split = {
    holding: FUND,
    terms: { side: 'split', factor: '2', currency: 'TRY', date: later.date },
  };
  expect(proceeds(bookOf(lots[1], split)).withholding).toBe('400');
});

it('adds other holdings at their value, and says nothing without a fund', () => {
  expect(proceeds(bookOf(...lots, buy('1', '1'))).net).toBe('12812.5');
  expect(proceeds(bookOf(buy('1', '1')))).toBeUndefined();
});

it('exempts a fund named equity-heavy, unless the user says otherwise', () => {
  const name = 'İŞ PORTFÖY HİSSE SENEDİ (TL) FONU (HİSSE SENEDİ YOĞUN FON)';
  expect(proceeds(bookOf(...lots), name).withholding).toBe('0');
  expect(isEquityHeavy({ ...FUND, equityHeavy: false }, () => name)).toBe(false);
  expect(isEquityHeavy(FUND, () => 'Yabancı Hisse Senedi Fonu')).toBe(false);
});

it('is proposed on a sale, for the units sold', () => {
  const sale = { kind: 'sell', holding: FUND, quantity: '2400', price: '3' };
  expect(submitted(bookOf(...lots), sale).data).toMatchObject({
    terms: { fee: '135' },
    outcome: { net: '7065' },
  });
});

it('equals a queue of single units, through any buys, sales and transfers', () => {
  const RATES = {
    '2024-03-01': 0,
    '2024-06-01': 7.5,
    '2024-12-01': 10,
    '2025-03-01': 15,
    '2025-09-01': 17.5,
  };
  const places = [FUND, { ...FUND, bank: 'akbank' }];
  const events = fc.array(
    fc.record({
      what: fc.constantFrom('buy', 'buy', 'sell', 'move'),
      date: fc.constantFrom(...Object.keys(RATES)),
      place: fc.nat(1),
      count: fc.integer({ min: 1, max: 30 }),
      price: fc.constantFrom(1, 2.6, 4),
    }),
    { maxLength: 20, size: 'max' }
  );
  fc.assert(
    fc.property(events, (list) => {
      const queues = [[], []];
      const trades = sortBy(list, ['date']).flatMap(({ what, date, place, count, price }) => {
        const where = { holding: places[place], date };
        if (what === 'buy') {
          queues[place].push(...Array(count).fill({ date, price }));
          return buy(String(count), String(price), where);
        }
        const units = queues[place].splice(0, count);
        if (units.length === 0) return [];
        if (what === 'sell') return sell(String(units.length), '3', where);
        queues[1 - place] = sortBy([...queues[1 - place], ...units], ['date']);
        return move(String(units.length), places[place], places[1 - place], { date });
      });
      const tax = sumBy(
        queues.flat(),
        ({ date, price }) => (Math.max(0, 3 - price) * RATES[date]) / 100
      );
      expect(Number(proceeds(bookOf(...trades))?.withholding ?? 0)).toBeCloseTo(tax, 6);
    })
  );
});
