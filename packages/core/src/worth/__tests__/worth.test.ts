import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planAssetRemoval, planNewAsset, valuedAssets } from '../../asset';
import { EMPTY_BOOK } from '../../book';
import { debtOverview } from '../../debt';
import { planLoan } from '../../loan';
import { toKurus } from '../../money';
import { positionsOf, valuePortfolio } from '../../portfolio';
import { put } from '../../record';
import { netWorthOf } from '..';
import { bookOf, borrowedCoins, personalLoan, quotes, written } from '../../debt/__tests__/books';

const today = '2027-01-07';

function belongingsIn(book, prices = quotes) {
  const valuation = valuePortfolio(positionsOf(book), { quotes: prices, today });
  return { valuation, assets: valuedAssets(book), debts: debtOverview(book, today, prices) };
}
const worthOf = (...given) => netWorthOf(belongingsIn(...given));

const held = (type, instrumentId, quantity) => [
  put('Holding', { id: instrumentId, type, instrumentId, createdAt: '2026-01-05T09:00:00.000Z' }),
  put('Transaction', {
    id: instrumentId,
    holdingId: instrumentId,
    side: 'buy',
    quantity,
    unitPrice: '1',
    currency: 'TRY',
    date: '2026-01-05',
    entryOrder: 0,
  }),
];
const home = planNewAsset('home', { kind: 'home', value: 4_000_000_00, date: '2026-11-03' });
const owed = [...planLoan('loan', personalLoan, 2), put('PersonDebt', borrowedCoins)];
const lent = put('PersonDebt', {
  ...borrowedCoins,
  id: 'lent',
  direction: 'lent',
  unit: 'usd',
  amount: 1_000_00,
});

describe('net worth', () => {
  const book = bookOf(held('gold-physical', 'gram-gold', '30'), home, owed, lent);

  it('is the portfolio, other assets and what is lent, less all that is owed', () => {
    const { sheets, goldGrams, isWhole } = worthOf(book);
    expect(sheets.TRY.have.parts.map(({ amount }) => amount)).toEqual([
      210_000_00, 4_000_000_00, 48_000_00,
    ]);
    expect(sheets.TRY.owe.parts.map(({ amount }) => amount)).toEqual([86_352_00, 57_950_00]);
    expect([sheets.TRY.net, sheets.USD.net, goldGrams, isWhole]).toEqual([
      4_113_698_00,
      85_702_04,
      '587.7',
      true,
    ]);
  });

  it('says what it leaves out, and has no figure in a currency without a rate', () => {
    expect(worthOf(book, new Map())).toMatchObject({
      sheets: { TRY: { net: 3_913_648_00 }, USD: null },
      goldGrams: null,
      isWhole: false,
      unpricedSums: { length: 2 },
    });
  });

  it('has parts that add up to the portfolio’s own total and to the whole, in each currency', () => {
    const quantity = fc.integer({ min: 1, max: 1e9 }).map((units) => (units / 1e6).toFixed(6));
    fc.assert(
      fc.property(quantity, quantity, quantity, (grams, shares, dollars) => {
        const belongings = belongingsIn(
          bookOf(
            held('gold-physical', 'gram-gold', grams),
            held('stock', 'stock:THYAO', shares),
            held('cash', 'usd', dollars),
            home,
            owed,
            lent
          )
        );
        const { sheets } = netWorthOf(belongings);
        const sumOf = (parts) => sumBy(parts, ({ amount }) => amount);
        for (const [currency, { have, owe, net }] of Object.entries(sheets)) {
          expect(sumOf(have.parts.filter(({ of }) => of === 'holdings'))).toBe(
            toKurus(belongings.valuation.figures[currency].value)
          );
          expect(sumOf(have.parts) - sumOf(owe.parts)).toBe(net);
        }
        expect(sheets.TRY.owe.total).toBe(belongings.debts.totalOwed);
      })
    );
  });
});

describe('an asset valued by hand', () => {
  it('counts at its newest estimate, whatever the order of entry', () => {
    const older = put('AssetEstimate', {
      id: 'older',
      assetId: 'home',
      date: '2025-01-01',
      value: 3_000_000_00,
    });
    const book = written(bookOf(home), older);
    expect(valuedAssets(book)[0].value).toBe(4_000_000_00);
    expect(written(book, planAssetRemoval(valuedAssets(book)[0]))).toEqual(EMPTY_BOOK);
  });

  it('leaves out the state’s share of a pension until the user counts it', () => {
    const book = bookOf(
      planNewAsset('bes', {
        kind: 'pension',
        value: 200_000_00,
        stateShare: 50_000_00,
        date: today,
      })
    );
    expect(valuedAssets(book)[0]).toMatchObject({ value: 200_000_00, stateShare: 50_000_00 });
    const counted = written(book, put('Asset', { ...book.Asset[0], countsStateShare: true }));
    expect(valuedAssets(counted)[0].value).toBe(250_000_00);
  });
});
