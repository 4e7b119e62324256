// One phone deletes or moves something while the other adds what only makes sense with its past.
import { planFamilyRemoval } from '@kesedar/core/book';
import { loanRepayments, planInstalment, planLoan } from '@kesedar/core/loan';
import { holdingIdOf, planHoldingChange, positionsOf } from '@kesedar/core/portfolio';
import { fixedToDecimal } from '@kesedar/core/money';
import { put, remove } from '@kesedar/core/record';
import { describe, expect, test } from 'vitest';
import { aSpend, cardWrites } from '../../../../../dev/card-records';
import { LOAN_TERMS } from '../../../../../dev/loan-records';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { GRAMS, newPair, syncAll } from './phones';

const world = setUpAccountServer();
const AT_BANK = { ...GRAMS, bank: 'akbank' };

const takeOut = (terms) =>
  put('Transaction', {
    id: 'out',
    holdingId: holdingIdOf(GRAMS),
    date: '2027-01-06',
    entryOrder: 1,
    quantity: '2',
    currency: 'TRY',
    ...terms,
  });
const SALE = takeOut({ side: 'sell', unitPrice: '6' });
const TRANSFER = takeOut({ side: 'transfer', toHoldingId: holdingIdOf(AT_BANK) });

const gramsByPlace = (book) =>
  Object.fromEntries(
    positionsOf(book).map(({ holding, quantity }) => [
      holding.bank ?? 'none',
      Number(fixedToDecimal(quantity)),
    ])
  );
const deleteGrams = (book) => planFamilyRemoval(book, 'Holding', holdingIdOf(GRAMS));
const mergeGrams = (book) =>
  planHoldingChange(
    book,
    book.Holding.find(({ bank }) => !bank),
    AT_BANK
  );

describe.each(['ab', 'ba'])('syncing in the order %s', (order) => {
  async function booksAfterSync(pair) {
    await syncAll(...[...order].map((name) => pair[name]));
    return [await pair.a.book(), await pair.b.book()];
  }

  test.each([
    ['a sale brings back the purchases', deleteGrams, SALE, { none: 3, akbank: 10 }],
    ['a transfer brings back the purchases', deleteGrams, TRANSFER, { none: 3, akbank: 12 }],
    ['a sale follows the purchases to their new place', mergeGrams, SALE, { akbank: 13 }],
    ['a transfer within what was merged moves nothing', mergeGrams, TRANSFER, { akbank: 15 }],
  ])('%s', async (_, onA, onB, expected) => {
    const { a, b } = await newPair(world);
    await a.buy('here', '5', GRAMS);
    await a.buy('there', '10', AT_BANK);
    await syncAll(a, b);
    await a.act(onA);
    await b.act([onB]);
    for (const book of await booksAfterSync({ a, b })) expect(gramsByPlace(book)).toEqual(expected);
  });

  test('a loan comes back with what was paid on it, and can be deleted again', async () => {
    const { a, b } = await newPair(world);
    await a.act(planLoan('loan', LOAN_TERMS, 2));
    await syncAll(a, b);
    await a.act((book) => planFamilyRemoval(book, 'Loan', 'loan'));
    await b.act([planInstalment('loan', { no: 3 }, { paid: true })]);
    for (const book of await booksAfterSync({ a, b }))
      expect(loanRepayments(book)[0].rows.filter(({ paid }) => paid)).toHaveLength(3);

    const told = order === 'ab' ? b : a;
    const reports = await told.reports();
    expect(reports).toMatchObject([{ change: { id: 'loan', after: null } }]);
    await told.app.putBack(reports[0]);
    for (const book of await booksAfterSync({ a, b }))
      expect([book.Loan, book.Instalment]).toEqual([[], []]);
  });

  test('a card comes back with its plans, but not with a spend deleted before it', async () => {
    const { a, b } = await newPair(world);
    const [plan, mistake] = [aSpend('2026-12-10', 9000, 9), aSpend('2026-12-11', 1)];
    await a.act(cardWrites({ spends: [plan, mistake] }));
    await syncAll(a, b);
    await a.act([remove('CardSpend', mistake.id)]);
    await a.act((book) => planFamilyRemoval(book, 'Card', 'card'));
    await b.act([put('CardSpend', aSpend('2027-01-06', 24_000))]);
    for (const book of await booksAfterSync({ a, b }))
      expect(book.CardSpend.map(({ amount }) => amount).sort()).toEqual([24_000_00, 9000_00]);
  });
});
