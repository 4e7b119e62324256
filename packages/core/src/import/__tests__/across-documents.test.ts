import { describe, expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { fixedToDecimal } from '../../money';
import { planTransactions, positionsOf } from '../../portfolio';
import { undoOf } from '..';
import { importTrades, trade } from './importing';

const asels = (date, side, quantity, price) => trade(date, side, quantity, price, 'ASELS');
const bookFrom = (...files) =>
  files.reduce((book, rows) => importTrades(book, rows).book, EMPTY_BOOK);
const openingIn = (book) => book.Transaction.find(({ fingerprint }) => fingerprint === 'opening');

describe('the printed cost of 220 × 164.37', () => {
  const list = [{ ...asels('2027-01-05', 'held', 220, 164.37), amount: undefined, chosen: true }];
  const bought = [asels('2026-03-02', 'buy', 50, 121.1)];
  const more = [asels('2026-04-02', 'buy', 20, 150)];
  const traded = [asels('2026-05-04', 'buy', 50, 200), asels('2026-05-05', 'sell', 50, 210)];

  test.each([
    ['list, purchase', [list, bought], '170', '30106.4'],
    ['purchase, list', [bought, list], '170', '30106.4'],
    ['list, two purchases', [list, more, bought], '150', '27106.4'],
    ['list between purchases', [bought, list, more], '150', '27106.4'],
    ['list, then trades that move only the average', [bought, list, traded], '170', '28133.9'],
    ['those trades, then list', [bought, traded, list], '170', '28133.9'],
  ])('is kept: %s', (_, files, quantity, total) => {
    const book = bookFrom(...files);
    expect(openingIn(book)).toMatchObject({ quantity, total });
    expect(fixedToDecimal(positionsOf(book)[0].cost.TRY)).toBe('36161.4');
  });

  test('is kept through a sale on the day of the list', () => {
    const book = bookFrom(list, [...bought, asels('2027-01-05', 'sell', 20, 170)]);
    expect(openingIn(book).quantity).toBe('190');
    expect(fixedToDecimal(positionsOf(book)[0].cost.TRY)).toBe('36161.4');
  });

  test('goes back to the opening on Undo', () => {
    const before = bookFrom(list);
    const { book, batch } = importTrades(before, bought);
    const opening = openingIn(bookAfter(book, undoOf(book, batch)));
    expect(opening).toMatchObject({ quantity: '220', unitPrice: '164.37' });
    expect(opening.total).toBeUndefined();
  });

  const dear = [asels('2026-03-02', 'buy', 50, 800)];
  const forSale = [{ ...list[0], side: 'opening' }, asels('2027-01-06', 'sell', 220, 170)];
  test.each([
    ['no cost is left', [list, dear], '164.37'],
    ['no cost is left, list last', [dear, list], '164.37'],
    ['it was typed for a sale', [forSale, bought], '164.37'],
    ['the list gave none', [[{ ...list[0], unitPrice: undefined }], bought], undefined],
  ])('is not shared out when %s', (_, files, price) => {
    const { quantity, unitPrice, total } = openingIn(bookFrom(...files));
    expect([quantity, unitPrice, total]).toEqual(['170', price, undefined]);
  });
});

describe('a Midas file beside 10 units with no account', () => {
  const first = asels('2026-03-02', 'buy', 10, 100);
  const bought = asels('2026-06-01', 'buy', 3, 120);
  const sold = (quantity) => asels('2026-07-01', 'sell', quantity, 130);
  const dividend = { ...asels('2026-08-03', 'dividend'), amount: 9 };
  const listed = (quantity) => asels('2026-08-03', 'held', quantity, 100);
  const heldWith = (book, rows) =>
    positionsOf(importTrades(book, rows, 'Midas').book)
      .map(({ holding, quantity }) => `${holding.bank ?? 'none'} ${fixedToDecimal(quantity)}`)
      .sort();

  test.each([
    ['a purchase', [bought], ['Midas 3', 'none 10']],
    ['a sale of its own units', [dividend, sold(3), bought], ['Midas 0', 'none 10']],
    ['a list of fewer', [listed(3)], ['Midas 3', 'none 10']],
    ['a recorded row', [first, bought], ['none 13']],
    ['a sale that needs them', [bought, sold(5)], ['none 8']],
    ['a dividend on them', [dividend], ['none 10']],
    ['a list of as many', [listed(10)], ['none 10']],
  ])('that another document brought, with %s', (_, rows, held) => {
    expect(heldWith(bookFrom([first]), rows)).toEqual(held);
  });

  test('that the user typed joins them', () => {
    const holding = { type: 'stock', instrumentId: 'stock:ASELS' };
    const terms = { ...first, quantity: '10', unitPrice: '100' };
    const typed = planTransactions(EMPTY_BOOK, [{ id: 'typed', holding, terms }], 0);
    expect(heldWith(bookAfter(EMPTY_BOOK, typed), [bought])).toEqual(['none 13']);
  });
});
