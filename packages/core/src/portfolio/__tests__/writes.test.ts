import { describe, expect, it } from 'vitest';
import { put, remove } from '../../record';
import {
  holdingIdOf,
  pendingRateDays,
  planHoldingChange,
  planHoldingRemoval,
  planRateFill,
  planTransactionEdit,
  planTransactions,
  positionsOf,
} from '..';
import {
  bookOf,
  buy,
  entered,
  GOLD,
  merged,
  NOON,
  PENDING,
  saved,
  sell,
  THY,
  valued,
} from './story';

const adding = (book, trade, now = NOON) =>
  planTransactions(book, [{ ...trade, id: `added-${book.Transaction.length}` }], now);

describe('holdings', () => {
  it('adds a transaction when the same type, instrument and bank is added again', () => {
    const atBank = { ...GOLD, bank: 'akbank' };
    const book = bookOf(buy('1', '1'), buy('1', '1'), buy('1', '1', { holding: atBank }));
    expect(book.Holding.map(({ id }) => id)).toEqual([holdingIdOf(GOLD), holdingIdOf(atBank)]);
  });

  it('puts a new entry last on its day even when the clock has gone back', () => {
    const book = bookOf(buy('1', '100'));
    expect(valued(saved(book, adding(book, sell('1', '110'), 0)), {}).closed).toHaveLength(1);
  });

  it('merges into the holding that an edit makes it equal to', () => {
    const book = bookOf(buy('1', '100'), buy('3', '200', { holding: THY }));
    const after = saved(book, planHoldingChange(book, book.Holding[1], GOLD));
    expect(after.Holding).toHaveLength(1);
    expect(valued(after, {}).open).toMatchObject([{ quantity: '4', averageCost: { TRY: '175' } }]);
  });

  it('keeps the import marks of an edited transaction, and none of its old terms', () => {
    const book = bookOf(buy('2', undefined, { total: '500', fee: '1', fingerprint: 'row' }));
    const after = saved(book, [planTransactionEdit(book.Transaction[0], buy('2', '100').terms)]);
    expect(after.Transaction).toMatchObject([{ fingerprint: 'row' }]);
    expect(valued(after, {}).open[0].averageCost.TRY).toBe('100');
  });

  it('deletes a holding with its transactions and no others', () => {
    const book = bookOf(buy('1', '1'), sell('1', '1'), buy('3', '1', { holding: THY }));
    const after = saved(book, planHoldingRemoval(book, holdingIdOf(GOLD)));
    expect(after).toMatchObject({ Holding: [THY], Transaction: [{ quantity: '3' }] });
  });

  it('forgets a price set by hand once its last transaction is gone', () => {
    const priced = bookOf({ ...buy('1', '100'), currentPrice: '120' });
    const priceAfter = (book) => saved(book, adding(book, buy('1', '100'))).Holding[0].manualPrice;
    expect(priceAfter(priced)).toMatchObject({ price: '120' });
    expect(
      priceAfter(saved(priced, [remove('Transaction', priced.Transaction[0].id)]))
    ).toBeUndefined();
  });

  it('sets no price by hand for a purchase saved without a quote', () => {
    const book = entered(bookOf(), { kind: 'buy', holding: THY, quantity: '1', price: '250' });
    const lastNight = { bid: 300, asOf: '2027-01-06T15:00:00Z' };
    expect(valued(book, { 'stock:THYAO': lastNight }).open[0].price).toMatchObject({
      amount: '300',
      source: 'quote',
    });
  });

  it('replays only the holding whose transactions changed', () => {
    const book = bookOf(buy('1', '1'), buy('1', '1', { holding: THY }));
    const [gold] = positionsOf(book);
    const after = positionsOf(saved(book, adding(book, buy('1', '1', { holding: THY }))));
    expect(after[0].steps).toBe(gold.steps);
    expect(after[1].steps).toHaveLength(2);
  });
});

describe('overselling', () => {
  const book = bookOf(
    buy('5', '100'),
    sell('4', '100', { date: '2026-03-01' }),
    buy('9', '100', { date: '2026-06-01' })
  );
  const [purchase, sale] = book.Transaction;
  const backDated = adding(book, sell('3', '100', { date: '2026-02-01' }));

  it.each([
    ['a back-dated sale that starves a later one', backDated],
    ['a smaller purchase', [put('Transaction', { ...purchase, quantity: '3.999999999' })]],
    ['a later purchase', [put('Transaction', { ...purchase, date: '2026-03-02' })]],
    ['a deleted purchase', [remove('Transaction', purchase.id)]],
  ])('refuses %s', (_, writes) => {
    expect(() => saved(book, writes)).toThrow('oversell');
  });

  it('flags what a sync oversold, and allows any change that makes it no worse', () => {
    const synced = merged(book, backDated);
    expect(valued(synced, {}).open).toMatchObject([{ oversold: true, quantity: '7' }]);
    const withSale = (quantity) => saved(synced, [put('Transaction', { ...sale, quantity })]);
    expect(() => withSale('5')).toThrow('oversell');
    expect(valued(withSale('3'), {}).open[0].oversold).toBe(true);
    expect(valued(withSale('2'), {}).open[0].oversold).toBe(false);
  });
});

describe('pending rates', () => {
  it('fills in the days that are known and keeps a rate that was typed', () => {
    const book = bookOf(
      buy('1', '1', { usdTry: '39', eurTry: undefined }),
      buy('1', '1', { date: '2026-02-01', ...PENDING })
    );
    expect(pendingRateDays(book.Transaction)).toEqual(['2026-01-05', '2026-02-01']);
    const rates = new Map([['2026-01-05', { usdTry: '41', eurTry: '46' }]]);
    const after = saved(book, planRateFill(book.Transaction, rates));
    expect(positionsOf(after)[0].steps[0].transaction).toMatchObject({
      usdTry: '39',
      eurTry: '46',
    });
    expect(pendingRateDays(after.Transaction)).toEqual(['2026-02-01']);
  });
});
